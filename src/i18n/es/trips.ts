export const budget = {
  total: 'Total',
  limit: 'Límite',
  remaining: 'Restante',
  balance: 'Saldo',
  saved: 'Ahorro',
  indicator: 'Parte del límite gastada',
  styles: {
    bar: 'Barra',
    gradient: 'Degradado',
  },
  percent: '{{percent}}\u00a0%',
  left: 'Quedan {{amount}}',
  overBy: '{{amount}} de más',
  totalOfLimit: '{{total}} de {{limit}}',
  announcement: 'Total {{total}}. {{balance}}.',
  nearLimit: 'Has llegado al 90\u00a0% de tu límite. Quedan {{amount}}.',
  atLimit: 'Has llegado justo a tu límite.',
  overLimit: 'Superas tu límite en {{amount}}.',
};

export const tripForm = {
  newTitle: 'Nueva compra',
  editTitle: 'Editar compra',
  budget: 'Límite de gasto',
  store: 'Tienda (opcional)',
  storePlaceholder: 'Nombre de la tienda',
  pastStores: 'Tiendas anteriores',
  indicator: 'Indicador',
  useLastLimit: 'Último límite: {{amount}}',
  tax: 'Impuesto (opcional)',
  cardPrices: 'Usar precios con tarjeta',
  cardPricesHint:
    'En esta tienda se preselecciona el precio con tarjeta de cliente.',
};

export const trip = {
  untitled: 'Compra',
  unknownStore: 'Tienda desconocida',
  limitOf: 'límite {{amount}}',
  menu: 'Menú de la compra',
  adjustments: 'Cupones, cargos e impuesto',
  finish: 'Terminar',
  finishTitle: '¿Terminar esta compra?',
  finishBody_one:
    'Se guardará {{count}} artículo por {{total}} en el historial.',
  finishBody_other:
    'Se guardarán {{count}} artículos por {{total}} en el historial.',
  paidTotalNote:
    'El total pagado, {{amount}}, sigue contando como gasto. Puedes quitarlo en la compra terminada.',
  finishAction: 'Terminar compra',
  keepShopping: 'Seguir comprando',
  unpricedWarning_one: '{{count}} artículo no tiene precio y cuenta como cero.',
  unpricedWarning_other:
    '{{count}} artículos no tienen precio y cuentan como cero.',
  emptyFinishTitle: 'Aún no hay nada que terminar',
  emptyFinishBody:
    'Una compra necesita al menos un artículo. Añade uno o descarta la compra.',
  discard: 'Descartar compra',
  discardTitle: '¿Descartar esta compra?',
  discardBody: 'Sus artículos y fotos se eliminarán. No se puede deshacer.',
  discardReopenedBody:
    'Esta compra también saldrá del historial, con sus artículos y fotos. No se puede deshacer.',
  emptyTitle: 'Tu carrito está vacío',
  emptyHint: 'Escanea una etiqueta o un código para añadir el primer artículo.',
  scanPrice: 'Leer precio',
  scanCode: 'Leer código',
  addManually: 'Añadir a mano',
};

export const tripDetail = {
  title: 'Compra',
  paid: 'Pagado',
  edit: 'Cambiar fecha o tienda',
  date: 'Fecha',
  reopen: 'Reabrir',
  reopenBlockedTitle: 'Hay otra compra en curso',
  reopenBlockedBody:
    'Termina o descarta tu compra actual antes de reabrir esta.',
  delete: 'Eliminar',
  deleteTitle: '¿Eliminar esta compra?',
  deleteBody:
    'Saldrá del historial y del análisis, con sus artículos y fotos. No se puede deshacer.',
  deleted: 'Compra eliminada',
  missingTitle: 'Esta compra se eliminó',
  missingHint: 'Vuelve atrás para ver tus otras compras.',
};

export const item = {
  fallbackName: 'Artículo {{numberOrCode}}',
  quantityOf: 'Cantidad {{quantity}}',
  needsPrice: 'Falta el precio',
  added: 'Añadido: {{description}}',
  quantityRaised: 'Ahora {{quantity}} × {{name}}',
  removed: 'Quitado: {{name}}',
  remove: 'Quitar {{name}}',
  oneMore: 'Uno más: {{name}}',
  oneFewer: 'Uno menos: {{name}}',
  plusDeposit: '+ {{amount}} de envase',
  priceHistory: 'Historial de precios',
  unitPrice: 'Precio unitario',
  name: 'Nombre',
  quantity: 'Cantidad',
  increaseQuantity: 'Aumentar cantidad',
  decreaseQuantity: 'Reducir cantidad',
  discount: 'Descuento',
  netPrice: 'Precio final',
  notes: 'Notas',
  code: 'Código',
  photo: 'Foto',
  itemPhoto: 'Foto del artículo',
  photoMissing: 'Foto no disponible',
};

export const breakdown = {
  title: 'Tu total',
  details: 'Detalles',
  includes: 'Con {{extras}}',
  extras: {
    tax: 'impuesto',
    deposits: 'envases',
    voucher: 'cupones',
    bottleReturn: 'envases devueltos',
    fee: 'cargos',
  },
  discounts: 'Ofertas y descuentos',
  percentCoupon: 'Cupón del {{percent}}\u00a0%',
  tax: 'Impuesto, {{rate}}\u00a0% de {{base}}',
  deposits: 'Depósitos de envases',
  partlyUsed: '{{name}} por valor de {{amount}}',
  toPay: 'A pagar',
};

export const adjustment = {
  title: 'Cupón o cargo',
  kinds: {
    voucher: 'Cupón',
    percentCoupon: 'Cupón en\u00a0%',
    bottleReturn: 'Vale de envases',
    fee: 'Cargo',
  },
  hints: {
    voucher: 'Un importe que se resta del total, tras el impuesto.',
    percentCoupon: 'Un porcentaje en todos los artículos, antes del impuesto.',
    bottleReturn: 'El vale por las botellas y latas devueltas.',
    fee: 'Bolsas, envío u otro importe que se suma al total.',
  },
  amount: 'Importe',
  percent: 'Descuento',
  limitReached: 'Una compra admite como máximo {{maximum}} cupones y cargos.',
};

export const tax = {
  title: 'Impuesto',
  hint: 'Solo para el impuesto que se suma al precio marcado. Se recuerda para esta tienda.',
  rate: 'Tasa',
  secondRate: 'Segunda tasa',
  addSecondRate: 'Añadir otra tasa',
  taxedByDefault: 'Aplicar a los artículos',
  taxedByDefaultHint: 'Abre un artículo para hacer una excepción.',
};

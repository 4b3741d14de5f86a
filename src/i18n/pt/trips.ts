export const budget = {
  total: 'Total',
  limit: 'Limite',
  remaining: 'Restante',
  balance: 'Saldo',
  saved: 'Economia',
  indicator: 'Parte do limite gasta',
  styles: {
    bar: 'Barra',
    gradient: 'Gradiente',
  },
  percent: '{{percent}}%',
  left: 'Restam {{amount}}',
  overBy: '{{amount}} acima',
  totalOfLimit: '{{total}} de {{limit}}',
  announcement: 'Total {{total}}. {{balance}}.',
  nearLimit: 'Você chegou a 90% do limite. Restam {{amount}}.',
  atLimit: 'Você chegou exatamente ao limite.',
  overLimit: 'Você está {{amount}} acima do limite.',
};

export const tripForm = {
  newTitle: 'Nova compra',
  editTitle: 'Editar compra',
  budget: 'Limite de gasto',
  store: 'Loja (opcional)',
  storePlaceholder: 'Nome da loja',
  pastStores: 'Lojas anteriores',
  indicator: 'Indicador',
  useLastLimit: 'Último limite: {{amount}}',
  tax: 'Imposto (opcional)',
  cardPrices: 'Usar preços do clube',
  cardPricesHint: 'Nesta loja, o preço do clube já vem selecionado.',
};

export const trip = {
  untitled: 'Compra',
  unknownStore: 'Loja desconhecida',
  limitOf: 'limite {{amount}}',
  menu: 'Menu da compra',
  adjustments: 'Cupons, taxas e imposto',
  finish: 'Finalizar',
  finishTitle: 'Finalizar esta compra?',
  finishBody_one: '{{count}} item por {{total}} será salvo no histórico.',
  finishBody_other: '{{count}} itens por {{total}} serão salvos no histórico.',
  paidTotalNote:
    'O total pago, {{amount}}, continua contando como gasto. Você pode removê-lo na compra finalizada.',
  finishAction: 'Finalizar compra',
  keepShopping: 'Continuar comprando',
  unpricedWarning_one: '{{count}} item está sem preço e conta como zero.',
  unpricedWarning_other: '{{count}} itens estão sem preço e contam como zero.',
  emptyFinishTitle: 'Ainda não há o que finalizar',
  emptyFinishBody:
    'Uma compra precisa de pelo menos um item. Adicione um ou descarte a compra.',
  discard: 'Descartar compra',
  discardTitle: 'Descartar esta compra?',
  discardBody: 'Os itens e as fotos serão excluídos. Não é possível desfazer.',
  discardReopenedBody:
    'Esta compra também sairá do histórico, com itens e fotos. Não é possível desfazer.',
  emptyTitle: 'Seu carrinho está vazio',
  emptyHint:
    'Escaneie uma etiqueta ou um código para adicionar o primeiro item.',
  scanPrice: 'Ler preço',
  scanCode: 'Ler código',
  addManually: 'Digitar item',
};

export const tripDetail = {
  title: 'Compra',
  paid: 'Pago',
  edit: 'Alterar data ou loja',
  date: 'Data',
  reopen: 'Reabrir',
  reopenBlockedTitle: 'Há outra compra em andamento',
  reopenBlockedBody:
    'Finalize ou descarte a compra atual antes de reabrir esta.',
  delete: 'Excluir',
  deleteTitle: 'Excluir esta compra?',
  deleteBody:
    'Ela sairá do histórico e da análise, com itens e fotos. Não é possível desfazer.',
  deleted: 'Compra excluída',
  missingTitle: 'Esta compra foi excluída',
  missingHint: 'Volte para ver suas outras compras.',
};

export const item = {
  fallbackName: 'Item {{numberOrCode}}',
  quantityOf: 'Quantidade {{quantity}}',
  needsPrice: 'Sem preço',
  added: 'Adicionado: {{description}}',
  quantityRaised: 'Agora {{quantity}} × {{name}}',
  removed: 'Removido: {{name}}',
  remove: 'Remover {{name}}',
  oneMore: 'Mais um: {{name}}',
  oneFewer: 'Menos um: {{name}}',
  plusDeposit: '+ {{amount}} de vasilhame',
  priceHistory: 'Histórico de preços',
  unitPrice: 'Preço unitário',
  name: 'Nome',
  quantity: 'Quantidade',
  increaseQuantity: 'Aumentar quantidade',
  decreaseQuantity: 'Diminuir quantidade',
  discount: 'Desconto',
  netPrice: 'Preço final',
  notes: 'Observações',
  code: 'Código',
  photo: 'Foto',
  itemPhoto: 'Foto do item',
  photoMissing: 'Foto indisponível',
};

export const breakdown = {
  title: 'Seu total',
  details: 'Detalhes',
  includes: 'Com {{extras}}',
  extras: {
    tax: 'imposto',
    deposits: 'vasilhames',
    voucher: 'cupons',
    bottleReturn: 'vasilhames devolvidos',
    fee: 'taxas',
  },
  discounts: 'Ofertas e descontos',
  percentCoupon: 'Cupom de {{percent}}%',
  tax: 'Imposto, {{rate}}% de {{base}}',
  deposits: 'Vasilhames',
  partlyUsed: '{{name}} no valor de {{amount}}',
  toPay: 'A pagar',
};

export const adjustment = {
  title: 'Cupom ou taxa',
  kinds: {
    voucher: 'Cupom',
    percentCoupon: 'Cupom em\u00a0%',
    bottleReturn: 'Vale-vasilhame',
    fee: 'Taxa',
  },
  hints: {
    voucher: 'Um valor descontado do total, após o imposto.',
    percentCoupon: 'Uma porcentagem em todos os itens, antes do imposto.',
    bottleReturn: 'O vale pelas garrafas e latas devolvidas.',
    fee: 'Sacolas, entrega ou outro valor somado ao total.',
  },
  amount: 'Valor',
  percent: 'Desconto',
  limitReached: 'Uma compra aceita no máximo {{maximum}} cupons e taxas.',
};

export const tax = {
  title: 'Imposto',
  hint: 'Só para imposto somado ao preço da etiqueta. Ele fica guardado para esta loja.',
  rate: 'Alíquota',
  secondRate: 'Segunda alíquota',
  addSecondRate: 'Adicionar outra alíquota',
  taxedByDefault: 'Aplicar aos itens',
  taxedByDefaultHint: 'Abra um item para fazer uma exceção.',
};

export const onboarding = {
  step: 'Paso {{step}} de {{stepCount}}',
  next: 'Siguiente',
  skip: 'Omitir',
  scanning: {
    title: 'Apunta a la etiqueta',
    body: 'TagTally lee el precio y lo suma a tu total. Sin teclear y con una mano en el carrito.',
  },
  budget: {
    title: 'No te pases de tu límite',
    body: 'Fija un límite antes de comprar. Siempre ves cuánto queda, y el teléfono vibra al 90\u00a0%.',
  },
  privacy: {
    title: 'Todo se queda contigo',
    body: 'Sin cuenta, sin rastreo y sin conexión. Tus compras y fotos nunca salen de este teléfono.',
  },
  prices: {
    title: '¿Cómo se escriben tus precios?',
    body: 'Igual que en las etiquetas de tus tiendas. Puedes cambiarlo después en Ajustes.',
  },
  sampleProduct: 'Yogur griego 1 kg',
  sampleUnitPrice: '{{amount}} / 100 g',
  privacyFacts: {
    account: 'Sin cuenta',
    offline: 'Sin conexión',
    tracking: 'Sin rastreo',
  },
};

export const settings = {
  subtitle: 'Todo se queda en este teléfono',
  appearance: 'Apariencia',
  theme: 'Tema',
  themes: {
    light: 'Claro',
    dark: 'Oscuro',
    auto: 'Auto',
  },
  defaultIndicator: 'Indicador por defecto',
  language: 'Idioma',
  automaticLanguage: 'El del teléfono',
  scanning: 'Escaneo',
  liveReading: 'Lectura en vivo',
  liveReadingHint:
    'Lee la etiqueta en cuanto la cámara la ve. Desactívala para leer solo al capturar.',
  prices: 'Precios',
  currencySymbol: 'Símbolo de moneda',
  symbolPosition: 'Posición',
  symbolPositions: {
    before: 'Antes',
    after: 'Después',
  },
  decimalDelimiter: 'Signo decimal',
  cents: 'Con céntimos',
  centsOptions: {
    '0': 'No',
    '2': 'Sí',
  },
};

export const about = {
  title: 'Acerca de',
  summary: 'Versión, privacidad y licencias',
  version: 'Versión {{version}}',
  privacy: 'Privacidad',
  privacyStatement: {
    network:
      'TagTally no tiene cuenta, anuncios ni rastreo, y no se conecta a ninguna red.',
    pictures:
      'Las etiquetas, los códigos y los tickets se leen en este teléfono. La imagen de una etiqueta se guarda 14 días para revisar el ticket. Los demás escaneos se borran enseguida.',
    backups:
      'Tus compras y fotos quedan fuera de las copias en la nube. Solo salen de este teléfono en un archivo que tú guardes.',
  },
  licences: 'Licencias de código abierto',
};

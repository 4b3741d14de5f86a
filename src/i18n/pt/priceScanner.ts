export const scanner = {
  torch: 'Lanterna',
  deniedTitle: 'O acesso à câmera está desativado',
  deniedBody:
    'O TagTally precisa da câmera para ler etiquetas, códigos e notas. As imagens são lidas neste telefone e nunca saem dele.',
  openSettings: 'Abrir ajustes',
  unavailableTitle: 'A câmera não está disponível',
  unavailableBody:
    'Este aparelho não tem câmera ou outro app está usando-a. Você pode digitar o valor.',
  typePrice: 'Digitar preço',
};

export const priceScanner = {
  hint: 'Enquadre uma só etiqueta',
  capture: 'Capturar',
  reading: 'Lendo a etiqueta…',
  retake: 'Repetir',
  prices: 'Preços encontrados',
  namePlaceholder: 'Adicione um nome',
  outline: 'Escolher {{price}} na etiqueta',
  labels: {
    regular: 'Normal',
    loyalty: 'Preço clube',
    quantityTier: 'Atacado',
    multiBuy: 'Combo',
    mealDeal: 'No menu',
    beforeTax: 'Sem imposto',
    previous: 'Preço anterior',
  },
  checkPrice: 'Confira este preço',
  price: 'Preço',
  scanAgain: 'Escanear de novo',
  paused: 'Leitura ao vivo em pausa',
  resume: 'Retomar',
  moreCosts_one: 'Mais {{count}} custa {{amount}}',
  moreCosts_other: 'Mais {{count}} custam {{amount}}',
  moreIsFree_one: 'Mais {{count}} sai grátis',
  moreIsFree_other: 'Mais {{count}} saem grátis',
  offerSaving: 'Você economiza {{amount}}',
  makeIt: 'Levar {{quantity}}',
  cheaperAt: 'Há pouco, {{amount}} em {{storeName}}',
  addAndScanNext: 'Adicionar e seguir',
  usePrice: 'Usar este preço',
  noPrice: 'Nenhum preço encontrado – repita ou digite',
  noPriceHint: 'Aproxime-se, segure firme e evite reflexos.',
  failures: {
    diskFull:
      'O armazenamento está cheio e a imagem não pôde ser lida. Libere espaço para escanear de novo.',
    camera: 'A câmera não conseguiu tirar a foto.',
    recognition:
      'O reconhecimento de texto falhou neste telefone. O problema não é a etiqueta.',
  },
};

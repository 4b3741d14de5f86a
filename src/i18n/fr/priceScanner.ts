export const scanner = {
  torch: 'Lampe',
  deniedTitle: 'L’accès à l’appareil photo est désactivé',
  deniedBody:
    'TagTally a besoin de l’appareil photo pour lire les étiquettes, les codes et les tickets. Les images sont lues sur ce téléphone et ne le quittent jamais.',
  openSettings: 'Ouvrir les réglages',
  unavailableTitle: 'L’appareil photo est indisponible',
  unavailableBody:
    'Cet appareil n’a pas d’appareil photo, ou une autre application l’utilise. Vous pouvez saisir le montant.',
  typePrice: 'Saisir le prix',
};

export const priceScanner = {
  hint: 'Cadrez une seule étiquette',
  capture: 'Photo',
  reading: 'Lecture de l’étiquette…',
  retake: 'Reprendre',
  prices: 'Prix trouvés',
  namePlaceholder: 'Ajouter un nom',
  outline: 'Choisir {{price}} sur l’étiquette',
  labels: {
    regular: 'Prix normal',
    loyalty: 'Prix carte',
    quantityTier: 'Prix dégressif',
    multiBuy: 'Lot',
    mealDeal: 'Formule',
    beforeTax: 'Hors taxes',
    previous: 'Ancien prix',
  },
  checkPrice: 'Vérifiez ce prix',
  price: 'Prix',
  scanAgain: 'Scanner à nouveau',
  paused: 'Lecture en direct en pause',
  resume: 'Continuer',
  moreCosts_one: '{{count}} de plus coûte {{amount}}',
  moreCosts_other: '{{count}} de plus coûtent {{amount}}',
  moreIsFree_one: '{{count}} de plus est offert',
  moreIsFree_other: '{{count}} de plus sont offerts',
  offerSaving: 'Vous économisez {{amount}}',
  makeIt: 'Passer à {{quantity}}',
  cheaperAt: 'Récemment {{amount}} chez {{storeName}}',
  addAndScanNext: 'Ajouter et continuer',
  usePrice: 'Utiliser ce prix',
  noPrice: 'Aucun prix trouvé – reprenez ou saisissez',
  noPriceHint: 'Rapprochez-vous, restez immobile et évitez les reflets.',
  failures: {
    diskFull:
      'Le stockage est plein, l’image n’a pas pu être lue. Libérez de l’espace pour scanner à nouveau.',
    camera: 'L’appareil n’a pas pu prendre la photo.',
    recognition:
      'La reconnaissance de texte a échoué sur ce téléphone. L’étiquette n’est pas en cause.',
  },
};

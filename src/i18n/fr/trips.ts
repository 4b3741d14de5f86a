export const budget = {
  total: 'Total',
  limit: 'Limite',
  remaining: 'Reste',
  balance: 'Solde',
  saved: 'Économisé',
  indicator: 'Part de la limite dépensée',
  styles: {
    bar: 'Barre',
    gradient: 'Dégradé',
  },
  percent: '{{percent}}\u00a0%',
  left: 'Reste {{amount}}',
  overBy: '{{amount}} de trop',
  totalOfLimit: '{{total}} sur {{limit}}',
  announcement: 'Total {{total}}. {{balance}}.',
  nearLimit:
    'Vous avez atteint 90\u00a0% de votre limite. Il reste {{amount}}.',
  atLimit: 'Vous avez atteint exactement votre limite.',
  overLimit: 'Vous dépassez votre limite de {{amount}}.',
};

export const tripForm = {
  newTitle: 'Nouvelles courses',
  editTitle: 'Modifier les courses',
  budget: 'Limite de budget',
  store: 'Magasin (facultatif)',
  storePlaceholder: 'Nom du magasin',
  pastStores: 'Magasins précédents',
  indicator: 'Indicateur',
  useLastLimit: 'Dernière limite\u00a0: {{amount}}',
  tax: 'Taxe (facultatif)',
  cardPrices: 'Utiliser les prix carte',
  cardPricesHint:
    'Dans ce magasin, le prix avec la carte de fidélité est présélectionné.',
};

export const trip = {
  untitled: 'Courses',
  unknownStore: 'Magasin inconnu',
  limitOf: 'limite {{amount}}',
  menu: 'Menu des courses',
  adjustments: 'Coupons, frais et taxe',
  finish: 'Terminer',
  finishTitle: 'Terminer ces courses\u00a0?',
  finishBody_one:
    '{{count}} article pour {{total}} sera enregistré dans l’historique.',
  finishBody_other:
    '{{count}} articles pour {{total}} seront enregistrés dans l’historique.',
  paidTotalNote:
    'Le montant payé, {{amount}}, compte toujours comme dépense. Vous pourrez le retirer une fois les courses terminées.',
  finishAction: 'Terminer les courses',
  keepShopping: 'Continuer les courses',
  unpricedWarning_one: '{{count}} article n’a pas de prix et compte pour zéro.',
  unpricedWarning_other:
    '{{count}} articles n’ont pas de prix et comptent pour zéro.',
  emptyFinishTitle: 'Rien à terminer pour l’instant',
  emptyFinishBody:
    'Il faut au moins un article. Ajoutez-en un ou abandonnez ces courses.',
  discard: 'Abandonner les courses',
  discardTitle: 'Abandonner ces courses\u00a0?',
  discardBody: 'Leurs articles et photos seront supprimés définitivement.',
  discardReopenedBody:
    'Ces courses quitteront aussi l’historique, avec leurs articles et photos. C’est définitif.',
  emptyTitle: 'Votre panier est vide',
  emptyHint:
    'Scannez une étiquette ou un code pour ajouter votre premier article.',
  scanPrice: 'Lire un prix',
  scanCode: 'Lire un code',
  addManually: 'Saisir',
};

export const tripDetail = {
  title: 'Courses',
  paid: 'Payé',
  edit: 'Changer la date ou le magasin',
  date: 'Date',
  reopen: 'Rouvrir',
  reopenBlockedTitle: 'D’autres courses sont en cours',
  reopenBlockedBody:
    'Terminez ou abandonnez vos courses en cours avant de rouvrir celles-ci.',
  delete: 'Supprimer',
  deleteTitle: 'Supprimer ces courses\u00a0?',
  deleteBody:
    'Elles quitteront l’historique et l’analyse, avec leurs articles et photos. C’est définitif.',
  deleted: 'Courses supprimées',
  missingTitle: 'Ces courses ont été supprimées',
  missingHint: 'Revenez en arrière pour voir vos autres courses.',
};

export const item = {
  fallbackName: 'Article {{numberOrCode}}',
  quantityOf: 'Quantité {{quantity}}',
  needsPrice: 'Prix manquant',
  added: 'Ajouté\u00a0: {{description}}',
  quantityRaised: 'Maintenant {{quantity}} × {{name}}',
  removed: 'Retiré\u00a0: {{name}}',
  remove: 'Retirer {{name}}',
  oneMore: 'Un de plus\u00a0: {{name}}',
  oneFewer: 'Un de moins\u00a0: {{name}}',
  plusDeposit: '+ {{amount}} de consigne',
  priceHistory: 'Historique des prix',
  unitPrice: 'Prix unitaire',
  name: 'Nom',
  quantity: 'Quantité',
  increaseQuantity: 'Augmenter la quantité',
  decreaseQuantity: 'Diminuer la quantité',
  discount: 'Remise',
  netPrice: 'Prix final',
  notes: 'Notes',
  code: 'Code',
  photo: 'Photo',
  itemPhoto: 'Photo de l’article',
  photoMissing: 'Photo indisponible',
};

export const breakdown = {
  title: 'Votre total',
  details: 'Détails',
  includes: 'Avec {{extras}}',
  extras: {
    tax: 'taxe',
    deposits: 'consignes',
    voucher: 'coupons',
    bottleReturn: 'bouteilles rendues',
    fee: 'frais',
  },
  discounts: 'Promos et remises',
  percentCoupon: 'Coupon de {{percent}}\u00a0%',
  tax: 'Taxe, {{rate}}\u00a0% de {{base}}',
  deposits: 'Consignes',
  partlyUsed: '{{name}} d’une valeur de {{amount}}',
  toPay: 'À payer',
};

export const adjustment = {
  title: 'Coupon ou frais',
  kinds: {
    voucher: 'Bon d’achat',
    percentCoupon: 'Coupon en\u00a0%',
    bottleReturn: 'Bon de consigne',
    fee: 'Frais',
  },
  hints: {
    voucher: 'Un montant déduit du total, après la taxe.',
    percentCoupon: 'Un pourcentage sur tous les articles, avant la taxe.',
    bottleReturn: 'Le bon pour les bouteilles et canettes rendues.',
    fee: 'Sacs, livraison ou tout autre ajout au total.',
  },
  amount: 'Montant',
  percent: 'Remise',
  limitReached: 'Vous pouvez ajouter au plus {{maximum}} coupons et frais.',
};

export const tax = {
  title: 'Taxe',
  hint: 'Seulement pour une taxe qui s’ajoute au prix affiché. Elle est retenue pour ce magasin.',
  rate: 'Taux de taxe',
  secondRate: 'Second taux',
  addSecondRate: 'Ajouter un second taux',
  taxedByDefault: 'Articles taxés par défaut',
  taxedByDefaultHint: 'Ouvrez un article pour faire une exception.',
};

export const budget = {
  total: 'Summe',
  limit: 'Limit',
  remaining: 'Übrig',
  balance: 'Stand',
  saved: 'Gespart',
  indicator: 'Ausgegebener Anteil des Limits',
  styles: {
    bar: 'Balken',
    gradient: 'Farbverlauf',
  },
  percent: '{{percent}}\u00a0%',
  left: '{{amount}} übrig',
  overBy: '{{amount}} zu viel',
  totalOfLimit: '{{total}} von {{limit}}',
  announcement: 'Summe {{total}}. {{balance}}.',
  nearLimit: 'Du hast 90\u00a0% deines Limits erreicht. {{amount}} übrig.',
  atLimit: 'Du hast dein Limit genau erreicht.',
  overLimit: 'Du liegst {{amount}} über deinem Limit.',
};

export const tripForm = {
  newTitle: 'Neuer Einkauf',
  editTitle: 'Einkauf bearbeiten',
  budget: 'Dein Limit',
  store: 'Geschäft (optional)',
  storePlaceholder: 'Name',
  pastStores: 'Frühere Geschäfte',
  indicator: 'Anzeige',
  useLastLimit: 'Letztes Limit: {{amount}}',
  tax: 'Steuer (optional)',
  cardPrices: 'Kartenpreise nutzen',
  cardPricesHint:
    'Scans in diesem Geschäft wählen den Preis mit Kundenkarte vor.',
};

export const trip = {
  untitled: 'Einkauf',
  unknownStore: 'Unbekanntes Geschäft',
  limitOf: 'Limit {{amount}}',
  menu: 'Einkaufsmenü',
  adjustments: 'Coupons, Gebühren und Steuer',
  finish: 'Beenden',
  finishTitle: 'Einkauf beenden?',
  finishBody_one:
    '{{count}} Artikel für {{total}} wird im Verlauf gespeichert.',
  finishBody_other:
    '{{count}} Artikel für {{total}} werden im Verlauf gespeichert.',
  paidTotalNote:
    'Als Ausgabe zählt weiter der bezahlte Betrag, {{amount}}. Du kannst ihn im beendeten Einkauf entfernen.',
  finishAction: 'Einkauf beenden',
  keepShopping: 'Weiter einkaufen',
  unpricedWarning_one: '{{count}} Artikel hat keinen Preis und zählt als null.',
  unpricedWarning_other:
    '{{count}} Artikel haben keinen Preis und zählen als null.',
  emptyFinishTitle: 'Noch nichts zu beenden',
  emptyFinishBody:
    'Ein Einkauf braucht mindestens einen Artikel. Füge einen hinzu oder verwirf den Einkauf.',
  discard: 'Einkauf verwerfen',
  discardTitle: 'Einkauf verwerfen?',
  discardBody: 'Seine Artikel und Fotos werden endgültig gelöscht.',
  discardReopenedBody:
    'Dieser Einkauf wird samt Artikeln und Fotos auch endgültig aus dem Verlauf gelöscht.',
  emptyTitle: 'Dein Wagen ist leer',
  emptyHint:
    'Scanne ein Preisschild oder einen Code für deinen ersten Artikel.',
  scanPrice: 'Preis lesen',
  scanCode: 'Code lesen',
  addManually: 'Eintippen',
};

export const tripDetail = {
  title: 'Einkauf',
  paid: 'Bezahlt',
  edit: 'Datum oder Geschäft ändern',
  date: 'Datum',
  reopen: 'Fortsetzen',
  reopenBlockedTitle: 'Ein anderer Einkauf läuft',
  reopenBlockedBody:
    'Beende oder verwirf deinen laufenden Einkauf, bevor du diesen fortsetzt.',
  delete: 'Löschen',
  deleteTitle: 'Einkauf löschen?',
  deleteBody:
    'Er wird samt Artikeln und Fotos endgültig aus Verlauf und Statistik gelöscht.',
  deleted: 'Einkauf gelöscht',
  missingTitle: 'Dieser Einkauf wurde gelöscht',
  missingHint: 'Geh zurück zu deinen anderen Einkäufen.',
};

export const item = {
  fallbackName: 'Artikel {{numberOrCode}}',
  quantityOf: 'Menge {{quantity}}',
  needsPrice: 'Preis fehlt',
  added: '{{description}} hinzugefügt',
  quantityRaised: 'Jetzt {{quantity}} × {{name}}',
  removed: 'Entfernt: {{name}}',
  remove: '{{name}} entfernen',
  oneMore: 'Eins mehr: {{name}}',
  oneFewer: 'Eins weniger: {{name}}',
  plusDeposit: '+ {{amount}} Pfand',
  priceHistory: 'Preisverlauf',
  unitPrice: 'Einzelpreis',
  name: 'Name',
  quantity: 'Menge',
  increaseQuantity: 'Menge erhöhen',
  decreaseQuantity: 'Menge verringern',
  discount: 'Rabatt',
  netPrice: 'Endpreis',
  notes: 'Notizen',
  code: 'Code',
  photo: 'Foto',
  itemPhoto: 'Foto des Artikels',
  photoMissing: 'Foto nicht verfügbar',
};

export const breakdown = {
  title: 'Deine Summe',
  details: 'Details',
  includes: 'Mit {{extras}}',
  extras: {
    tax: 'Steuer',
    deposits: 'Pfand',
    voucher: 'Coupons',
    bottleReturn: 'Leergut',
    fee: 'Gebühren',
  },
  discounts: 'Angebote und Rabatte',
  percentCoupon: 'Coupon, {{percent}}\u00a0% Rabatt',
  tax: 'Steuer, {{rate}}\u00a0% von {{base}}',
  deposits: 'Pfand',
  partlyUsed: '{{name}} im Wert von {{amount}}',
  toPay: 'Zu zahlen',
};

export const adjustment = {
  title: 'Coupon oder Gebühr',
  kinds: {
    voucher: 'Coupon',
    percentCoupon: 'Prozent-Coupon',
    bottleReturn: 'Leergutbon',
    fee: 'Gebühr',
  },
  hints: {
    voucher: 'Ein Betrag, der am Ende von der Summe abgeht.',
    percentCoupon: 'Prozente auf alle Artikel, vor einer Steuer.',
    bottleReturn: 'Der Bon für abgegebene Flaschen und Dosen.',
    fee: 'Tüten, Lieferung oder was sonst zur Summe kommt.',
  },
  amount: 'Betrag',
  percent: 'Rabatt',
  limitReached: 'Ein Einkauf fasst höchstens {{maximum}} Coupons und Gebühren.',
};

export const tax = {
  title: 'Steuer',
  hint: 'Nur für Steuern, die zum Preis am Regal dazukommen. Der Satz wird für dieses Geschäft gemerkt.',
  rate: 'Steuersatz',
  secondRate: 'Zweiter Satz',
  addSecondRate: 'Zweiten Satz hinzufügen',
  taxedByDefault: 'Artikel besteuern',
  taxedByDefaultHint: 'Für einzelne Artikel änderst du das im Artikel.',
};

export const scanner = {
  torch: 'Taschenlampe',
  deniedTitle: 'Kein Zugriff auf die Kamera',
  deniedBody:
    'TagTally braucht die Kamera, um Preisschilder, Codes und Bons zu lesen. Bilder werden auf diesem Handy gelesen und verlassen es nie.',
  openSettings: 'Einstellungen öffnen',
  unavailableTitle: 'Die Kamera ist nicht verfügbar',
  unavailableBody:
    'Dieses Gerät hat keine Kamera, oder eine andere App nutzt sie. Du kannst den Betrag eintippen.',
  typePrice: 'Preis eintippen',
};

export const priceScanner = {
  hint: 'Halte ein Preisschild in den Rahmen',
  capture: 'Foto',
  reading: 'Schild wird gelesen …',
  retake: 'Neues Foto',
  prices: 'Erkannte Preise',
  namePlaceholder: 'Name eingeben',
  outline: '{{price}} auf dem Schild wählen',
  labels: {
    regular: 'Normalpreis',
    loyalty: 'Mit Karte',
    quantityTier: 'Staffelpreis',
    multiBuy: 'Mehrkauf',
    mealDeal: 'Menüpreis',
    beforeTax: 'Ohne Steuer',
    previous: 'Alter Preis',
  },
  checkPrice: 'Prüfe diesen Preis',
  price: 'Preis',
  scanAgain: 'Neu scannen',
  paused: 'Live lesen ist pausiert',
  resume: 'Fortsetzen',
  moreCosts_one: '{{count}} mehr kostet {{amount}}',
  moreCosts_other: '{{count}} mehr kosten {{amount}}',
  moreIsFree_one: '{{count}} mehr ist gratis',
  moreIsFree_other: '{{count}} mehr sind gratis',
  offerSaving: 'Du sparst {{amount}}',
  makeIt: 'Nimm {{quantity}}',
  cheaperAt: 'Zuletzt {{amount}} bei {{storeName}}',
  addAndScanNext: 'Hinzufügen & weiter',
  usePrice: 'Preis übernehmen',
  noPrice: 'Kein Preis erkannt – neues Foto oder eintippen',
  noPriceHint: 'Geh näher heran, halte still und vermeide Spiegelungen.',
  failures: {
    diskFull:
      'Der Speicher ist voll, daher konnte das Bild nicht gelesen werden. Gib Speicher frei, um wieder zu scannen.',
    camera: 'Die Kamera konnte kein Bild aufnehmen.',
    recognition:
      'Die Texterkennung ist auf diesem Handy fehlgeschlagen. Am Schild liegt es nicht.',
  },
};

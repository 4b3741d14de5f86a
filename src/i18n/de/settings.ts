export const onboarding = {
  step: 'Schritt {{step}} von {{stepCount}}',
  next: 'Weiter',
  skip: 'Überspringen',
  scanning: {
    title: 'Halte aufs Preisschild',
    body: 'TagTally liest den Preis und zählt ihn zur Summe. Kein Tippen, und eine Hand bleibt am Wagen.',
  },
  budget: {
    title: 'Bleib in deinem Limit',
    body: 'Lege vor dem Einkauf ein Limit fest. Du siehst immer, was übrig ist, und bei 90\u00a0% vibriert das Handy.',
  },
  privacy: {
    title: 'Alles bleibt bei dir',
    body: 'Kein Konto, kein Tracking, kein Empfang nötig. Deine Einkäufe und Fotos verlassen dieses Handy nie.',
  },
  prices: {
    title: 'Wie sehen deine Preise aus?',
    body: 'So wie auf den Schildern in deinen Geschäften. Du kannst das später in den Optionen ändern.',
  },
  sampleProduct: 'Naturjoghurt 1 kg',
  sampleUnitPrice: '{{amount}} / 100 g',
  privacyFacts: {
    account: 'Kein Konto',
    offline: 'Läuft offline',
    tracking: 'Kein Tracking',
  },
};

export const settings = {
  subtitle: 'Alles bleibt auf diesem Handy',
  appearance: 'Darstellung',
  theme: 'Design',
  themes: {
    light: 'Hell',
    dark: 'Dunkel',
    auto: 'Auto',
  },
  defaultIndicator: 'Anzeige für neue Einkäufe',
  language: 'Sprache',
  automaticLanguage: 'Wie auf dem Handy',
  scanning: 'Scannen',
  liveReading: 'Live lesen',
  liveReadingHint:
    'Liest ein Preisschild, sobald die Kamera es sieht. Ausgeschaltet wird erst beim Auslösen gelesen.',
  prices: 'Preise',
  currencySymbol: 'Währungszeichen',
  symbolPosition: 'Position',
  symbolPositions: {
    before: 'Davor',
    after: 'Danach',
  },
  decimalDelimiter: 'Dezimalzeichen',
  cents: 'Preise mit Cent',
  centsOptions: {
    '0': 'Nein',
    '2': 'Ja',
  },
};

export const about = {
  title: 'Über die App',
  summary: 'Version, Datenschutz und Lizenzen',
  version: 'Version {{version}}',
  privacy: 'Datenschutz',
  privacyStatement: {
    network:
      'TagTally hat kein Konto, keine Werbung und kein Tracking und geht nie ins Netz.',
    pictures:
      'Preisschilder, Codes und Bons werden auf diesem Handy gelesen. Das Bild eines Preisschilds bleibt 14 Tage für die Prüfung des Bons. Andere Scans werden sofort gelöscht.',
    backups:
      'Deine Einkäufe und Fotos kommen in keine Cloud-Sicherung. Sie verlassen dieses Handy nur in einer Datei, die du selbst speicherst.',
  },
  licences: 'Open-Source-Lizenzen',
};

export const onboarding = {
  step: 'Step {{step}} of {{stepCount}}',
  next: 'Next',
  skip: 'Skip',
  scanning: {
    title: 'Point at the price tag',
    body: 'TagTally reads the price and adds it to your total. No typing, and one hand stays on the trolley.',
  },
  budget: {
    title: 'Stay within your limit',
    body: 'Set a limit before you shop. You always see what is left, and you feel a nudge at 90%.',
  },
  privacy: {
    title: 'It all stays with you',
    body: 'No account, no tracking and no signal needed. Your trips and photos never leave this phone.',
  },
  prices: {
    title: 'How do your prices look?',
    body: 'Match the tags in your shops. You can change this later in Settings.',
  },
  sampleProduct: 'Greek yogurt 1 kg',
  sampleUnitPrice: '{{amount}} / 100 g',
  privacyFacts: {
    account: 'No account',
    offline: 'Works offline',
    tracking: 'No tracking',
  },
} as const;

export const settings = {
  subtitle: 'Everything stays on this phone',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: {
    light: 'Light',
    dark: 'Dark',
    auto: 'Auto',
  },
  defaultIndicator: 'Default indicator',
  language: 'Language',
  automaticLanguage: 'Same as the phone',
  scanning: 'Scanning',
  liveReading: 'Live reading',
  liveReadingHint:
    'Reads a price tag as soon as the camera sees it. Turn off to read only when you tap Capture.',
  prices: 'Prices',
  currencySymbol: 'Currency symbol',
  symbolPosition: 'Position',
  symbolPositions: {
    before: 'Before',
    after: 'After',
  },
  decimalDelimiter: 'Decimal delimiter',
  cents: 'Prices have cents',
  centsOptions: {
    '0': 'No',
    '2': 'Yes',
  },
} as const;

export const about = {
  title: 'About',
  summary: 'Version, privacy and licences',
  version: 'Version {{version}}',
  privacy: 'Privacy',
  privacyStatement: {
    network:
      'TagTally has no account, no adverts and no tracking, and it makes no network connections.',
    pictures:
      'Price tags, codes and receipts are read on this phone. A tag’s picture is kept for 14 days, for checking the receipt. Other scans are deleted straight away.',
    backups:
      'Your trips and photos are left out of cloud backups. They leave this phone only in a file that you save yourself.',
  },
  licences: 'Open-source licences',
} as const;

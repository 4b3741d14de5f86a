export const onboarding = {
  step: 'Étape {{step}} sur {{stepCount}}',
  next: 'Suivant',
  skip: 'Passer',
  scanning: {
    title: 'Visez l’étiquette',
    body: 'TagTally lit le prix et l’ajoute à votre total. Rien à taper, et une main reste sur le chariot.',
  },
  budget: {
    title: 'Respectez votre limite',
    body: 'Fixez une limite avant vos courses. Vous voyez toujours ce qu’il reste, et le téléphone vibre à 90\u00a0%.',
  },
  privacy: {
    title: 'Tout reste chez vous',
    body: 'Ni compte, ni suivi, ni réseau. Vos courses et vos photos ne quittent jamais ce téléphone.',
  },
  prices: {
    title: 'Comment s’écrivent vos prix\u00a0?',
    body: 'Suivez les étiquettes de vos magasins. Vous pourrez changer cela dans les Réglages.',
  },
  sampleProduct: 'Yaourt grec 1 kg',
  sampleUnitPrice: '{{amount}} / 100 g',
  privacyFacts: {
    account: 'Sans compte',
    offline: 'Hors ligne',
    tracking: 'Sans suivi',
  },
};

export const settings = {
  subtitle: 'Tout reste sur ce téléphone',
  appearance: 'Apparence',
  theme: 'Thème',
  themes: {
    light: 'Clair',
    dark: 'Sombre',
    auto: 'Auto',
  },
  defaultIndicator: 'Indicateur par défaut',
  language: 'Langue',
  automaticLanguage: 'Celle du téléphone',
  scanning: 'Scan',
  liveReading: 'Lecture en direct',
  liveReadingHint:
    'Lit l’étiquette dès que la caméra la voit. Désactivez pour ne lire qu’au déclenchement.',
  prices: 'Prix',
  currencySymbol: 'Symbole monétaire',
  symbolPosition: 'Position',
  symbolPositions: {
    before: 'Avant',
    after: 'Après',
  },
  decimalDelimiter: 'Séparateur',
  cents: 'Centimes',
  centsOptions: {
    '0': 'Non',
    '2': 'Oui',
  },
};

export const about = {
  title: 'À propos',
  summary: 'Version, confidentialité et licences',
  version: 'Version {{version}}',
  privacy: 'Confidentialité',
  privacyStatement: {
    network:
      'TagTally n’a ni compte, ni publicité, ni suivi, et ne se connecte à aucun réseau.',
    pictures:
      'Étiquettes, codes et tickets sont lus sur ce téléphone. L’image d’une étiquette est gardée 14 jours pour vérifier le ticket. Les autres scans sont supprimés aussitôt.',
    backups:
      'Vos courses et vos photos sont exclues des sauvegardes en ligne. Elles ne quittent ce téléphone que dans un fichier que vous enregistrez vous-même.',
  },
  licences: 'Licences open source',
};

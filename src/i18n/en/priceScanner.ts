export const scanner = {
  torch: 'Torch',
  deniedTitle: 'Camera access is off',
  deniedBody:
    'TagTally needs the camera to read price tags and codes. Pictures are read on this phone and never leave it.',
  openSettings: 'Open settings',
  unavailableTitle: 'The camera is not available',
  unavailableBody:
    'This device has no camera, or another app is using it. You can still type the price.',
  typePrice: 'Type price',
} as const;

export const priceScanner = {
  hint: 'Fit one price tag in the frame',
  capture: 'Capture',
  reading: 'Reading the tag…',
  retake: 'Retake',
  prices: 'Prices found',
  namePlaceholder: 'Add a name',
  outline: 'Select {{price}} on the tag',
  multiBuy: '{{quantity}} for {{amount}}',
  labels: {
    regular: 'Regular',
    loyalty: 'With card',
    quantityTier: 'Bulk price',
    multiBuy: 'Multi-buy',
    mealDeal: 'Meal deal',
    beforeTax: 'Before tax',
    previous: 'Old price',
  },
  leftAfter: '{{amount}} left after this',
  overAfter: '{{amount}} over after this',
  addAndScanNext: 'Add & scan next',
  usePrice: 'Use this price',
  noPrice: 'No price found – retake or type',
  noPriceHint: 'Move closer, hold steady and avoid glare.',
  diskFullHint:
    'Storage is full, so the picture could not be read. Free some space to scan again.',
  weightPriceHint: 'This tag shows {{amount}} per {{unit}}.',
  soldByWeight: 'Sold by weight',
} as const;

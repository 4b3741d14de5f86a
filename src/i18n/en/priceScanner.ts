export const scanner = {
  torch: 'Torch',
  deniedTitle: 'Camera access is off',
  deniedBody:
    'TagTally needs the camera to read price tags, codes and receipts. Pictures are read on this phone and never leave it.',
  openSettings: 'Open settings',
  unavailableTitle: 'The camera is not available',
  unavailableBody:
    'This device has no camera, or another app is using it. You can still type the amount.',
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
  labels: {
    regular: 'Regular',
    loyalty: 'With card',
    quantityTier: 'Bulk price',
    multiBuy: 'Multi-buy',
    mealDeal: 'Meal deal',
    beforeTax: 'Before tax',
    previous: 'Old price',
  },
  checkPrice: 'Check this price',
  price: 'Price',
  scanAgain: 'Scan again',
  paused: 'Live reading is paused',
  resume: 'Resume',
  moreCosts_one: '{{count}} more costs {{amount}}',
  moreCosts_other: '{{count}} more cost {{amount}}',
  moreIsFree_one: '{{count}} more is free',
  moreIsFree_other: '{{count}} more are free',
  offerSaving: 'You save {{amount}}',
  makeIt: 'Make it {{quantity}}',
  cheaperAt: '{{amount}} at {{storeName}} recently',
  addAndScanNext: 'Add & scan next',
  usePrice: 'Use this price',
  noPrice: 'No price found – retake or type',
  noPriceHint: 'Move closer, hold steady and avoid glare.',
  failures: {
    diskFull:
      'Storage is full, so the picture could not be read. Free some space to scan again.',
    camera: 'The camera could not take the picture.',
    recognition:
      'Text recognition failed on this phone. The tag is not the cause.',
  },
} as const;

export const itemEditor = {
  newTitle: 'New item',
  editTitle: 'Edit item',
  namePlaceholder: 'Optional',
  notesPlaceholder: 'Anything to remember',
  discountTypes: {
    none: 'None',
    percent: 'Percent',
    fixed: 'Fixed',
  },
  discountValue: 'Discount value',
  weightHint: 'The price is per {{unit}}.',
  useLabelPrice: 'Use {{amount}} from the label',
  lastPrice: 'Last time {{amount}}',
  samePrice: 'Same as last time',
  priceUp: '{{amount}} more than last time',
  priceDown: '{{amount}} less than last time',
  photoSources: {
    camera: 'Camera',
    gallery: 'Gallery',
  },
  removePhoto: 'Remove photo',
  photoErrors: {
    denied: {
      camera:
        'Camera access is off. Allow it in your phone’s settings to take a photo.',
      gallery:
        'Photo library access is off, so only the camera can add a photo.',
    },
    unavailable: {
      camera: 'The camera is not available.',
      gallery: 'That photo could not be opened.',
    },
  },
} as const;

export const validation = {
  priceRequired: 'Enter a price.',
  budgetRequired: 'Enter a limit greater than 0.',
  quantityRequired: 'Enter a quantity.',
  discountRequired: 'Enter the discount, or choose None.',
  unreadable: 'That is not a number. Type it like {{example}}.',
  negative: 'This cannot be negative.',
  tooManyDecimals: 'Use at most {{maxDecimals}} decimals.',
  amountTooLarge: 'The most you can enter is {{maximum}}.',
  lineTotalTooLarge: 'Price × quantity can be at most {{maximum}}.',
  range: 'Enter a number from {{minimum}} to {{maximum}}.',
  discountTooLarge: 'The discount cannot be more than the price, {{gross}}.',
  textTooLong: 'Use at most {{maximum}} characters. This has {{length}}.',
  symbolLength: 'Use 1 to {{maximum}} characters, such as € or kr.',
  symbolCharacters: 'A symbol cannot contain digits or be only punctuation.',
  amountRequired: 'Enter an amount greater than 0.',
  percentRequired: 'Enter a percentage greater than 0.',
} as const;

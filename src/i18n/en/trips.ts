export const budget = {
  total: 'Total',
  limit: 'Limit',
  remaining: 'Remaining',
  balance: 'Balance',
  saved: 'Saved',
  indicator: 'Share of the limit spent',
  styles: {
    bar: 'Bar',
    gradient: 'Gradient',
  },
  percent: '{{percent}}%',
  left: '{{amount}} left',
  overBy: 'Over by {{amount}}',
  totalOfLimit: '{{total}} of {{limit}}',
  announcement: 'Total {{total}}. {{balance}}.',
  nearLimit: 'You have reached 90% of your limit. {{amount}} left.',
  atLimit: 'You have reached your limit exactly.',
  overLimit: 'You are {{amount}} over your limit.',
} as const;

export const tripForm = {
  newTitle: 'New trip',
  editTitle: 'Edit trip',
  budget: 'Budget limit',
  store: 'Store (optional)',
  storePlaceholder: 'Store name',
  pastStores: 'Past stores',
  indicator: 'Indicator',
  useLastLimit: 'Use last limit, {{amount}}',
  tax: 'Sales tax (optional)',
  cardPrices: 'Use card prices',
  cardPricesHint: 'Scans at this store start with the loyalty card’s price.',
} as const;

export const trip = {
  untitled: 'Shopping trip',
  unknownStore: 'Unknown store',
  limitOf: 'limit {{amount}}',
  menu: 'Trip menu',
  adjustments: 'Coupons, fees and tax',
  finish: 'Finish',
  finishTitle: 'Finish this trip?',
  finishBody_one: '{{count}} item for {{total}} will be saved to History.',
  finishBody_other: '{{count}} items for {{total}} will be saved to History.',
  paidTotalNote:
    'The paid total, {{amount}}, still counts as spent. You can remove it on the finished trip.',
  finishAction: 'Finish trip',
  keepShopping: 'Keep shopping',
  unpricedWarning_one: '{{count}} item needs a price and counts as zero.',
  unpricedWarning_other: '{{count}} items need a price and count as zero.',
  emptyFinishTitle: 'Nothing to finish yet',
  emptyFinishBody:
    'A trip needs at least one item. Add one, or discard the trip.',
  discard: 'Discard trip',
  discardTitle: 'Discard this trip?',
  discardBody: 'Its items and photos will be deleted. This cannot be undone.',
  discardReopenedBody:
    'This trip will also leave History, with its items and photos. This cannot be undone.',
  emptyTitle: 'Your basket is empty',
  emptyHint: 'Scan a price tag or a code to add your first item.',
  scanPrice: 'Scan price',
  scanCode: 'Scan code',
  addManually: 'Add manually',
} as const;

export const tripDetail = {
  title: 'Trip',
  paid: 'Paid',
  edit: 'Change date or store',
  date: 'Date',
  reopen: 'Reopen',
  reopenBlockedTitle: 'Another trip is in progress',
  reopenBlockedBody:
    'Finish or discard your current trip before you reopen this one.',
  delete: 'Delete trip',
  deleteTitle: 'Delete this trip?',
  deleteBody:
    'It will leave History and Analytics, with its items and photos. This cannot be undone.',
  deleted: 'Trip deleted',
  missingTitle: 'This trip was deleted',
  missingHint: 'Go back to see your other trips.',
} as const;

export const item = {
  fallbackName: 'Item {{numberOrCode}}',
  quantityOf: 'Quantity {{quantity}}',
  needsPrice: 'Needs price',
  added: '{{description}} added',
  quantityRaised: 'Now {{quantity}} × {{name}}',
  removed: 'Removed {{name}}',
  remove: 'Remove {{name}}',
  oneMore: 'One more {{name}}',
  oneFewer: 'One fewer {{name}}',
  plusDeposit: '+ {{amount}} deposit',
  priceHistory: 'Price history',
  unitPrice: 'Unit price',
  name: 'Name',
  quantity: 'Quantity',
  increaseQuantity: 'Increase quantity',
  decreaseQuantity: 'Decrease quantity',
  discount: 'Discount',
  netPrice: 'Net price',
  notes: 'Notes',
  code: 'Code',
  photo: 'Photo',
  itemPhoto: 'Item photo',
  photoMissing: 'Photo unavailable',
} as const;

export const breakdown = {
  title: 'Your total',
  details: 'Details',
  includes: 'With {{extras}}',
  extras: {
    tax: 'tax',
    deposits: 'deposits',
    voucher: 'coupons',
    bottleReturn: 'returned bottles',
    fee: 'fees',
  },
  discounts: 'Offers and discounts',
  percentCoupon: 'Coupon, {{percent}}% off',
  tax: 'Sales tax, {{rate}}% of {{base}}',
  deposits: 'Deposits',
  partlyUsed: '{{name}}, worth {{amount}}',
  toPay: 'To pay',
} as const;

export const adjustment = {
  title: 'Coupon or fee',
  kinds: {
    voucher: 'Coupon',
    percentCoupon: 'Percent coupon',
    bottleReturn: 'Bottle voucher',
    fee: 'Fee',
  },
  hints: {
    voucher: 'An amount off the total, after any tax.',
    percentCoupon: 'A percentage off every item, before any tax.',
    bottleReturn: 'The slip for bottles and cans that you returned.',
    fee: 'Bags, delivery or anything else added to the total.',
  },
  amount: 'Amount',
  percent: 'Percent off',
  limitReached: 'A trip can hold at most {{maximum}} coupons and fees.',
} as const;

export const tax = {
  title: 'Sales tax',
  hint: 'Only for tax that is added to the shelf price. It is remembered for this store.',
  rate: 'Tax rate',
  secondRate: 'Second rate',
  addSecondRate: 'Add a second rate',
  taxedByDefault: 'Items start as taxed',
  taxedByDefaultHint: 'Open an item to change it for that item.',
} as const;

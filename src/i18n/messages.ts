function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Every text that the app displays or announces. */
export const messages = {
  app: { name: 'TagTally', tagline: 'Know the total before the till' },
  common: {
    add: 'Add',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    discard: 'Discard',
    loading: 'Loading',
    ok: 'OK',
    retry: 'Retry',
    save: 'Save',
    start: 'Start',
    undo: 'Undo',
    loadFailed: 'This could not be loaded',
    loadFailedHint: 'Nothing was changed. Try again.',
    items: (count: number) => formatCount(count, 'item'),
    trips: (count: number) => formatCount(count, 'trip'),
  },
  tabs: {
    Shop: 'Shop',
    History: 'History',
    Analytics: 'Analytics',
    Settings: 'Settings',
  },
  onboarding: {
    step: (step: number, stepCount: number) => `Step ${step} of ${stepCount}`,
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
    sampleUnitPrice: (amount: string) => `${amount} / 100 g`,
    privacyFacts: {
      account: 'No account',
      offline: 'Works offline',
      tracking: 'No tracking',
    },
  },
  home: {
    spentIn: (month: string) => `Spent in ${month}`,
    noTripsThisMonth: 'Set a limit, then scan as you shop',
    savedWithDiscounts: (amount: string) => `${amount} saved with discounts`,
    startTrip: 'Start trip',
    tripInProgress: 'Trip in progress',
    continueTrip: 'Continue trip',
    recentTrips: 'Recent trips',
    seeAll: 'See all',
    emptyTitle: 'No trips yet',
    emptyHint: 'Your last three trips will show here.',
  },
  budget: {
    total: 'Total',
    limit: 'Limit',
    remaining: 'Remaining',
    indicator: 'Share of the limit spent',
    styles: { bar: 'Bar', gradient: 'Gradient' },
    percent: (percent: number | string) => `${percent}%`,
    left: (amount: string) => `${amount} left`,
    overBy: (amount: string) => `Over by ${amount}`,
    totalOfLimit: (total: string, limit: string) => `${total} of ${limit}`,
    announcement: (total: string, balance: string) =>
      `Total ${total}. ${balance}.`,
    nearLimit: (amount: string) =>
      `You have reached 90% of your limit. ${amount} left.`,
    overLimit: (amount: string) => `You are ${amount} over your limit.`,
  },
  tripForm: {
    newTitle: 'New trip',
    editTitle: 'Edit trip',
    budget: 'Budget limit',
    store: 'Store (optional)',
    storePlaceholder: 'Store name',
    indicator: 'Indicator',
  },
  trip: {
    untitled: 'Shopping trip',
    unknownStore: 'Unknown store',
    limitOf: (amount: string) => `limit ${amount}`,
    menu: 'Trip menu',
    finish: 'Finish',
    finishTitle: 'Finish this trip?',
    finishBody: (itemCount: number, total: string) =>
      `${formatCount(itemCount, 'item')} for ${total} will be saved to History.`,
    finishAction: 'Finish trip',
    keepShopping: 'Keep shopping',
    unpricedWarning: (count: number) =>
      count === 1
        ? '1 item needs a price and counts as zero.'
        : `${count} items need a price and count as zero.`,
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
  },
  tripDetail: {
    title: 'Trip',
    saved: 'Saved',
    items: 'Items',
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
  },
  item: {
    fallbackName: (numberOrCode: number | string) => `Item ${numberOrCode}`,
    quantityOf: (quantity: string) => `Quantity ${quantity}`,
    needsPrice: 'Needs price',
    added: (description: string) => `${description} added`,
    quantityRaised: (name: string, quantity: string) =>
      `Now ${quantity} × ${name}`,
    removed: (name: string) => `Removed ${name}`,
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
  },
  itemEditor: {
    newTitle: 'New item',
    editTitle: 'Edit item',
    namePlaceholder: 'Optional',
    notesPlaceholder: 'Anything to remember',
    discountTypes: { none: 'None', percent: 'Percent', fixed: 'Fixed' },
    discountValue: 'Discount value',
    weightHint: (unit: string) =>
      `The price is per ${unit}, so a quantity of 1 is ${/^\d/.test(unit) ? unit : `1 ${unit}`}.`,
    useLabelPrice: (amount: string) => `Use ${amount} from the label`,
    lastPrice: (amount: string) => `Last time ${amount}`,
    samePrice: 'Same as last time',
    priceUp: (amount: string) => `${amount} more than last time`,
    priceDown: (amount: string) => `${amount} less than last time`,
    photoSources: { camera: 'Camera', gallery: 'Gallery' },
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
  },
  unsavedChanges: {
    title: 'Discard your changes?',
    body: 'What you changed has not been saved.',
    dismissLabel: 'Keep editing',
  },
  validation: {
    priceRequired: 'Enter a price.',
    budgetRequired: 'Enter a limit greater than 0.',
    quantityRequired: 'Enter a quantity.',
    discountRequired: 'Enter the discount, or choose None.',
    unreadable: (example: string) =>
      `That is not a number. Type it like ${example}.`,
    negative: 'This cannot be negative.',
    tooManyDecimals: (count: number) => `Use at most ${count} decimals.`,
    amountTooLarge: (maximum: string) =>
      `The most you can enter is ${maximum}.`,
    lineTotalTooLarge: (maximum: string) =>
      `Price × quantity can be at most ${maximum}.`,
    range: (minimum: string, maximum: number) =>
      `Enter a number from ${minimum} to ${maximum}.`,
    discountTooLarge: (gross: string) =>
      `The discount cannot be more than the price, ${gross}.`,
    textTooLong: (maximum: number, length: number) =>
      `Use at most ${maximum} characters. This has ${length}.`,
    symbolLength: (maximum: number) =>
      `Use 1 to ${maximum} characters, such as € or kr.`,
    symbolCharacters: 'A symbol cannot contain digits or be only punctuation.',
  },
  scanner: {
    torch: 'Torch',
    deniedTitle: 'Camera access is off',
    deniedBody:
      'TagTally needs the camera to read price tags and codes. Pictures are read on this phone and never leave it.',
    openSettings: 'Open settings',
    unavailableTitle: 'The camera is not available',
    unavailableBody:
      'This device has no camera, or another app is using it. You can still type the price.',
    typePrice: 'Type price',
  },
  priceScanner: {
    hint: 'Fit one price tag in the frame',
    capture: 'Capture',
    reading: 'Reading the tag…',
    retake: 'Retake',
    prices: 'Prices found',
    namePlaceholder: 'Add a name',
    outline: (price: string) => `Select ${price} on the tag`,
    multiBuy: (quantity: number, amount: string) => `${quantity} for ${amount}`,
    labels: {
      regular: 'Regular',
      loyalty: 'With card',
      quantityTier: 'Bulk price',
      multiBuy: 'Multi-buy',
      previous: 'Old price',
    },
    leftAfter: (amount: string) => `${amount} left after this`,
    overAfter: (amount: string) => `${amount} over after this`,
    addAndScanNext: 'Add & scan next',
    usePrice: 'Use this price',
    noPrice: 'No price found – retake or type',
    noPriceHint: 'Move closer, hold steady and avoid glare.',
    diskFullHint:
      'Storage is full, so the picture could not be read. Free some space to scan again.',
    weightPriceHint: (amount: string, unit: string) =>
      `This tag shows ${amount} per ${unit}.`,
    soldByWeight: 'Sold by weight',
  },
  codeScanner: {
    hint: 'Point at a barcode or QR code',
    hintDetail: 'Products you have bought before take one tap.',
    formats: {
      qr: 'QR',
      'ean-13': 'EAN-13',
      'ean-8': 'EAN-8',
      'upc-a': 'UPC-A',
      'upc-e': 'UPC-E',
      'code-128': 'Code 128',
      'data-matrix': 'Data Matrix',
    },
    newProduct: 'New product',
    weighedGoods: 'Priced per package',
    priceFromCode: 'Price from the code',
    inBasket: (quantity: string) => `${quantity} in basket`,
    newPrice: 'New price',
    rejections: {
      empty: 'This code is empty',
      tooLong: 'This code is too long',
      notProduct: 'Not a product code',
    },
    lengthLimit: (maximum: number) =>
      `A code can hold at most ${maximum} characters.`,
    rejectedHint: 'Nothing from it was saved. Try the barcode on the product.',
  },
  history: {
    search: 'Search stores and items',
    clearSearch: 'Clear search',
    monthFilter: 'Month',
    allMonths: 'All months',
    matchedItem: (name: string) => `Includes ${name}`,
    emptyTitle: 'Finished trips appear here',
    emptyHint: 'Finish a trip to keep what you bought, where and when.',
    noResultsTitle: 'No trips match',
    noResultsHint: 'Try another word or another month.',
    clearFilters: 'Show all trips',
  },
  analytics: {
    subtitle: 'Where your money goes',
    range: 'Range',
    rangeMonths: (count: number) => `${count} months`,
    shortRangeMonths: (count: number) => `${count} mo`,
    rangeAll: 'All',
    monthlySpending: 'Monthly spending',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    averageTrip: 'Average trip',
    overBudget: 'Over budget',
    shareOfTrips: (percent: number) => `${percent}% of trips`,
    topStores: 'Top stores',
    expensiveItems: 'Most expensive items',
    emptyTitle: 'No spending to show yet',
    emptyHint:
      'Finish a trip to see your monthly spending, top stores and most expensive items.',
    emptyRangeTitle: 'No trips in this range',
    emptyRangeHint: 'Choose a longer range to see earlier trips.',
  },
  settings: {
    subtitle: 'Everything stays on this phone',
    appearance: 'Appearance',
    theme: 'Theme',
    themes: { light: 'Light', dark: 'Dark', auto: 'Auto' },
    defaultIndicator: 'Default indicator',
    prices: 'Prices',
    currencySymbol: 'Currency symbol',
    symbolPosition: 'Position',
    symbolPositions: { before: 'Before', after: 'After' },
    decimalDelimiter: 'Decimal delimiter',
    delimiters: { '.': '3.49', ',': '3,49' },
    cents: 'Prices have cents',
    centsOptions: { 2: 'Yes', 0: 'No' },
    data: 'Your data',
    dataHint:
      'Your trips exist only on this phone. Save a backup to keep them if you change or lose it.',
    deleteAll: 'Delete all data',
    deleteAllTitle: 'Delete all data?',
    deleteAllBody:
      'Every trip, item, store and photo will be removed from this phone. Your preferences stay. This cannot be undone.',
    deleteAllAction: 'Delete everything',
    deleteAllFailed: 'Not everything was deleted',
    deletedAll: 'All data deleted',
  },
  backup: {
    save: 'Save a backup',
    lastSaved: (date: string) => `Last saved ${date}`,
    neverSaved: 'No backup saved yet',
    saving: 'Preparing your backup',
    saved: 'Backup saved',
    saveFailed: 'The backup was not saved',
    restore: 'Restore a backup',
    checking: 'Checking the backup',
    restoreTitle: 'Restore this backup?',
    contents: (
      date: string,
      counts: { tripCount: number; itemCount: number; photoCount: number },
    ) =>
      `Saved ${date}. It holds ${formatCount(counts.tripCount, 'trip')}, ${formatCount(counts.itemCount, 'item')} and ${formatCount(counts.photoCount, 'photo')}.`,
    willAdd: (tripCount: number) =>
      `${formatCount(tripCount, 'trip')} will be added.`,
    willKeepExisting: 'Nothing already on this phone is changed.',
    willRestoreSettings: 'Its preferences will be restored too.',
    restoreAction: 'Restore',
    nothingNewTitle: 'Nothing new to restore',
    nothingNewBody: 'Every trip in it is already on this phone.',
    restoring: 'Restoring your trips',
    restored: (tripCount: number) =>
      `${formatCount(tripCount, 'trip')} restored`,
    restoreFailed: 'Nothing was restored',
    exportCsv: 'Export as CSV',
    exporting: 'Preparing your spreadsheet',
    exported: 'CSV file saved',
    exportFailed: 'The CSV file was not saved',
  },
  errors: {
    notSaved: 'That could not be saved. Please try again.',
    fileFailed: 'A file could not be read or written. Please try again.',
    activeTripExists:
      'Only one trip can be in progress. Finish or discard your current trip first.',
    emptyTrip: 'A trip needs at least one item.',
    itemLimitReached: (maximum: number) =>
      `A trip can hold at most ${maximum} items. Finish it and start another.`,
    notFound: 'That item or trip is no longer open.',
    diskFull:
      'That could not be saved because storage is full. Free some space and try again.',
    newerDatabase: 'Your data was saved by a newer TagTally. Update the app.',
    damagedDatabase:
      'That could not be saved because the stored data is damaged.',
    cancelled: 'Cancelled. Nothing was changed.',
    notBackup:
      'This file is not a TagTally backup. Choose the zip file that “Save a backup” made.',
    truncatedBackup:
      'This backup is incomplete or damaged. Copy it to this phone again.',
    newerBackup:
      'This backup was made by a newer TagTally. Update the app, then try again.',
    invalidBackupRecord: (location: string) =>
      `This backup has an invalid record: ${location}.`,
    backupTooLarge: (entryCount: number, gigabytes: number) =>
      `This backup is too large. The limit is ${entryCount} files and ${gigabytes} GB unpacked.`,
    photoFailures: {
      diskFull: 'Storage is full, so the item was saved without the photo.',
      unreadable:
        'That picture could not be read, so the item was saved without the photo.',
    },
  },
  recovery: {
    newerDatabase: {
      title: 'Update TagTally to continue',
      body: 'Your trips were saved by a newer version of the app. They are untouched and will open once you update.',
    },
    damagedDatabase: {
      title: 'Your trips could not be read',
      body: 'The file that holds them is damaged. Nothing has been deleted. Try again, or start afresh and restore a backup.',
    },
    diskFull: {
      title: 'Storage is full',
      body: 'TagTally needs a little free space to open your trips. Free some space and try again.',
    },
    unknown: {
      title: 'Your trips could not be opened',
      body: 'Nothing has been deleted. Try again, or restart your phone.',
    },
    startAfresh: 'Start afresh',
    startAfreshTitle: 'Start with no trips?',
    startAfreshBody:
      'The old file and its photos are kept aside on this phone until you use “Delete all data”. You can restore a backup in Settings.',
    crashTitle: 'Something went wrong',
    crashBody: 'Everything you saved is safe.',
  },
  about: {
    title: 'About',
    summary: 'Version, privacy and licences',
    version: (version: string) => `Version ${version}`,
    privacy: 'Privacy',
    privacyStatement: [
      'TagTally has no account, no adverts and no tracking, and it makes no network connections.',
      'Price tags and codes are read on this phone, and the pictures are deleted straight afterwards.',
      'Your trips and photos are left out of cloud backups. They leave this phone only in a file that you save yourself.',
    ],
    licences: 'Open-source licences',
  },
} as const;

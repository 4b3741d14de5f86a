export const data = {
  title: 'Your data',
  hint: 'Your trips exist only on this phone. Save a backup to keep them if you change or lose it.',
  deleteAll: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllBody:
    'Every trip, item, store and photo will be removed from this phone. Your preferences stay. This cannot be undone.',
  deleteAllAction: 'Delete everything',
  deleteAllFailed: 'Not everything was deleted',
  deletedAll: 'All data deleted',
} as const;

export const backup = {
  save: 'Save a backup',
  lastSaved: 'Last saved {{date}}',
  neverSaved: 'No backup saved yet',
  saving: 'Preparing your backup',
  saved: 'Backup saved',
  saveFailed: 'The backup was not saved',
  restore: 'Restore a backup',
  checking: 'Checking the backup',
  restoreTitle: 'Restore this backup?',
  contents: 'Saved {{date}}. It holds {{trips}}, {{items}} and {{photos}}.',
  willAdd_one: '{{count}} trip will be added.',
  willAdd_other: '{{count}} trips will be added.',
  willKeepExisting: 'Nothing already on this phone is changed.',
  willRestoreSettings: 'Its preferences will be restored too.',
  restoreAction: 'Restore',
  nothingNewTitle: 'Nothing new to restore',
  nothingNewBody: 'Every trip in it is already on this phone.',
  restoring: 'Restoring your trips',
  restored_one: '{{count}} trip restored',
  restored_other: '{{count}} trips restored',
  restoreFailed: 'Nothing was restored',
  exportCsv: 'Export as CSV',
  exporting: 'Preparing your spreadsheet',
  exported: 'CSV file saved',
  exportFailed: 'The CSV file was not saved',
  photos_one: '{{count}} photo',
  photos_other: '{{count}} photos',
} as const;

export const errors = {
  notSaved: 'That could not be saved. Please try again.',
  fileFailed: 'A file could not be read or written. Please try again.',
  activeTripExists:
    'Only one trip can be in progress. Finish or discard your current trip first.',
  emptyTrip: 'A trip needs at least one item.',
  itemLimitReached:
    'A trip can hold at most {{maximum}} items. Finish it and start another.',
  listLimitReached: 'The shopping list is full.',
  quantityOutOfRange: 'The quantity cannot go any further.',
  discountAboveGross:
    'The discount would be more than the price. Open the item to lower it first.',
  notFound: 'That item or trip is no longer open.',
  diskFull:
    'That could not be saved because storage is full. Free some space and try again.',
  newerDatabase: 'Your data was saved by a newer TagTally. Update the app.',
  damagedDatabase:
    'That could not be saved because the stored data is damaged.',
  cancelled: 'Cancelled. Nothing was changed.',
  notBackup:
    'This file is not a TagTally backup. Choose the zip file that “Save a backup” made.',
  encryptedBackup:
    'This file is protected by a password. Unzip it, zip it again without one, and choose the new file.',
  unsupportedCompression:
    'This zip file uses a compression that TagTally cannot read. Unzip it and zip it again with the standard one (Deflate).',
  invalidBackupEncoding:
    'The text in {{location}} is not UTF-8, so its names would be garbled. Save that file as UTF-8, or choose the original backup.',
  backupTripTooLong:
    'A trip in this backup has more than {{maximum}} items: {{location}}.',
  truncatedBackup:
    'This backup is incomplete or damaged. Copy it to this phone again.',
  newerBackup:
    'This backup was made by a newer TagTally. Update the app, then try again.',
  invalidBackupRecord: 'This backup has an invalid record: {{location}}.',
  backupTooLarge:
    'This backup is too large. The limit is {{entryCount}} files and {{gigabytes}} GB unpacked.',
  photoFailures: {
    diskFull: 'Storage is full, so the item was saved without the photo.',
    unreadable:
      'That picture could not be read, so the item was saved without the photo.',
  },
  photoReplaceFailures: {
    diskFull: 'Storage is full, so the item was saved with its earlier photo.',
    unreadable:
      'That picture could not be read, so the item was saved with its earlier photo.',
  },
} as const;

export const recovery = {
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
} as const;

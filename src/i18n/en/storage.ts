export const data = {
  title: 'Your data',
  hint: 'Your trips exist only on this phone. Save a backup to keep them if you change or lose it.',
  deleteAll: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllBody:
    'Every trip, item, store and photo will be removed from this phone, and so will your shopping list. Your preferences stay. This cannot be undone.',
  deleteAllAction: 'Delete everything',
  deleting: 'Deleting your data',
  deletingBody: 'Keep TagTally open until this is done.',
  deleteAllFailed: 'Not everything was deleted',
  deletedAll: 'All data deleted',
} as const;

export const backup = {
  save: 'Save a backup',
  lastSaved: 'Last saved {{date}}',
  neverSaved: 'No backup saved yet',
  restore: 'Restore a backup',
  checking: 'Checking the backup',
  restoreTitle: 'Restore this backup?',
  contents: 'Saved {{date}}. It holds {{trips}}, {{items}} and {{photos}}.',
  willAdd_one: '{{count}} trip will be added.',
  willAdd_other: '{{count}} trips will be added.',
  willUpdate_one: '{{count}} trip will be replaced by its newer copy.',
  willUpdate_other: '{{count}} trips will be replaced by their newer copies.',
  willFinishTrip:
    'Only one trip can be in progress, so an unfinished one from a backup goes to History.',
  willRecoverPhotos_one: '{{count}} missing photo will come back.',
  willRecoverPhotos_other: '{{count}} missing photos will come back.',
  willRestoreList: 'Your shopping list will be updated.',
  willRestoreProducts: 'Renamed and merged products will be updated.',
  willRestoreBudget: 'Its monthly budget will be restored.',
  willRestoreSettings: 'Its preferences will be restored too.',
  outcomes: { new: 'New', updated: 'Updated', unchanged: 'Unchanged' },
  conflict_one:
    '{{count}} trip differs, and neither copy is known to be newer.',
  conflict_other:
    '{{count}} trips differ, and neither copy is known to be newer.',
  conflictChoice: 'Keep the copy from',
  conflictChoices: { phone: 'This phone', backup: 'The backup' },
  otherCurrency:
    'This backup’s amounts are in {{otherCurrencySymbol}}. They will be shown with {{currencySymbol}} and not converted.',
  restoreAction: 'Restore',
  nothingNewTitle: 'Nothing new to restore',
  nothingNewBody: 'Every trip in it is already on this phone.',
  restoring: 'Restoring your trips',
  restored_one: '{{count}} trip restored',
  restored_other: '{{count}} trips restored',
  restoredOther: 'Backup restored',
  restoreFailed: 'Nothing was restored',
  exportSpreadsheet: 'Export for a spreadsheet',
  exportSpreadsheetDetail: 'For Excel, Numbers or Sheets',
  exportCsv: 'Export as CSV',
  files: {
    backup: {
      preparing: 'Preparing your backup',
      saved: 'Backup saved',
      failed: 'The backup was not saved',
    },
    spreadsheet: {
      preparing: 'Preparing your spreadsheet',
      saved: 'Spreadsheet saved',
      failed: 'The spreadsheet was not saved',
    },
    csv: {
      preparing: 'Preparing your CSV file',
      saved: 'CSV file saved',
      failed: 'The CSV file was not saved',
    },
  },
  restIsSaved: 'Everything else is in the file.',
  reminder_one:
    '{{count}} trip is in no backup and would be lost with this phone.',
  reminder_other:
    '{{count}} trips are in no backup and would be lost with this phone.',
  reminderAction: 'Back up now',
  dismissReminder: 'Dismiss the backup reminder',
  photos_one: '{{count}} photo',
  photos_other: '{{count}} photos',
} as const;

export const losses = {
  trips_one: '{{count}} trip could not be read.',
  trips_other: '{{count}} trips could not be read.',
  incompleteTrips_one: '{{count}} trip is missing some items or details.',
  incompleteTrips_other: '{{count}} trips are missing some items or details.',
  photos_one: '{{count}} photo is missing or damaged.',
  photos_other: '{{count}} photos are missing or damaged.',
  records: 'Some list entries or product names could not be read.',
} as const;

export const errors = {
  notSaved: 'That could not be saved. Please try again.',
  fileFailed: 'A file could not be read or written. Please try again.',
  activeTripExists:
    'Only one trip can be in progress. Finish or discard your current trip first.',
  emptyTrip: 'A trip needs at least one item.',
  itemLimitReached:
    'A trip can hold at most {{maximum}} items. Finish it and start another.',
  listLimitReached:
    'The shopping list holds at most {{maxListEntries}} entries, so nothing was added.',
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
    body: 'The file that holds them is damaged. Nothing has been deleted. TagTally can copy every trip and photo that is still readable into a new file.',
  },
  diskFull: {
    title: 'Storage is full',
    body: 'TagTally needs a little free space to open your trips. Free some space and try again.',
  },
  unknown: {
    title: 'Your trips could not be opened',
    body: 'Nothing has been deleted. Try again, or restart your phone.',
  },
  rescue: 'Rescue my trips',
  rescuing: 'Rescuing your trips',
  rescued_one: '{{count}} trip rescued',
  rescued_other: '{{count}} trips rescued',
  noneRescued: 'No trip could be rescued',
  nothingLost: 'No trip or photo was lost.',
  restoreHint:
    'If you have a backup, restore it in Settings to bring back what is missing.',
  rescueFailed: 'The rescue did not finish',
  continue: 'Continue',
  rescueEarlier: 'Rescue earlier trips',
  rescueEarlierDetail: 'Kept aside by “Start afresh”',
  startAfresh: 'Start afresh',
  startAfreshTitle: 'Start with no trips?',
  startAfreshBody:
    'The old file and its photos are kept aside on this phone until you use “Delete all data”. In Settings you can rescue them later or restore a backup.',
  crashTitle: 'Something went wrong',
  crashBody: 'Everything you saved is safe.',
} as const;

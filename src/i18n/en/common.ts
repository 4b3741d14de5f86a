export const app = {
  name: 'TagTally',
  tagline: 'Know the total before the till',
} as const;

export const common = {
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
  items_one: '{{count}} item',
  items_other: '{{count}} items',
  trips_one: '{{count}} trip',
  trips_other: '{{count}} trips',
  done: 'Done',
  remove: 'Remove',
} as const;

export const tabs = {
  Shop: 'Shop',
  History: 'History',
  Analytics: 'Analytics',
  Settings: 'Settings',
} as const;

export const unsavedChanges = {
  title: 'Discard your changes?',
  body: 'What you changed has not been saved.',
  dismissLabel: 'Keep editing',
} as const;

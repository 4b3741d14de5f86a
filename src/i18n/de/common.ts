export const app = {
  name: 'TagTally',
  tagline: 'Kenne die Summe vor der Kasse',
};

export const common = {
  add: 'Hinzufügen',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  discard: 'Verwerfen',
  loading: 'Wird geladen',
  ok: 'OK',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  start: 'Starten',
  undo: 'Rückgängig',
  loadFailed: 'Das konnte nicht geladen werden',
  loadFailedHint: 'Nichts wurde geändert. Versuche es erneut.',
  items_one: '{{count}} Artikel',
  items_other: '{{count}} Artikel',
  trips_one: '{{count}} Einkauf',
  trips_other: '{{count}} Einkäufe',
  done: 'Fertig',
  remove: 'Entfernen',
};

export const tabs = {
  Shop: 'Einkauf',
  History: 'Verlauf',
  Analytics: 'Statistik',
  Settings: 'Optionen',
};

export const unsavedChanges = {
  title: 'Änderungen verwerfen?',
  body: 'Deine Änderungen wurden nicht gespeichert.',
  dismissLabel: 'Weiter bearbeiten',
};

export const data = {
  title: 'Deine Daten',
  hint: 'Deine Einkäufe gibt es nur auf diesem Handy. Speichere eine Sicherung, falls du es wechselst oder verlierst.',
  deleteAll: 'Alle Daten löschen',
  deleteAllTitle: 'Alle Daten löschen?',
  deleteAllBody:
    'Alle Einkäufe, Artikel, Geschäfte und Fotos werden von diesem Handy entfernt, ebenso deine Einkaufsliste. Deine Optionen bleiben. Das lässt sich nicht rückgängig machen.',
  deleteAllAction: 'Alles löschen',
  deleting: 'Daten werden gelöscht',
  deletingBody: 'Lass TagTally so lange geöffnet.',
  deleteAllFailed: 'Nicht alles wurde gelöscht',
  deletedAll: 'Alle Daten gelöscht',
};

export const backup = {
  save: 'Sicherung speichern',
  lastSaved: 'Zuletzt: {{date}}',
  neverSaved: 'Noch keine Sicherung',
  restore: 'Sicherung laden',
  checking: 'Sicherung wird geprüft',
  restoreTitle: 'Diese Sicherung wieder\u00adherstellen?',
  contents: 'Stand: {{date}}. Sie enthält {{trips}}, {{items}} und {{photos}}.',
  willAdd_one: '{{count}} Einkauf wird hinzugefügt.',
  willAdd_other: '{{count}} Einkäufe werden hinzugefügt.',
  willUpdate_one: '{{count}} Einkauf wird durch seine neuere Fassung ersetzt.',
  willUpdate_other:
    '{{count}} Einkäufe werden durch ihre neueren Fassungen ersetzt.',
  willFinishTrip:
    'Es kann nur ein Einkauf laufen. Ein nicht beendeter aus einer Sicherung kommt daher in den Verlauf.',
  willRecoverPhotos_one: '{{count}} fehlendes Foto kommt zurück.',
  willRecoverPhotos_other: '{{count}} fehlende Fotos kommen zurück.',
  willRestoreList: 'Deine Einkaufsliste wird aktualisiert.',
  willRestoreProducts:
    'Umbenannte und zusammen\u00adgeführte Produkte werden aktualisiert.',
  willRestoreBudget: 'Das Monatsbudget wird übernommen.',
  willRestoreSettings: 'Auch die Optionen werden übernommen.',
  outcomes: { new: 'Neu', updated: 'Aktualisiert', unchanged: 'Unverändert' },
  conflict_one:
    '{{count}} Einkauf weicht ab, und keine Fassung ist erkennbar neuer.',
  conflict_other:
    '{{count}} Einkäufe weichen ab, und keine Fassung ist erkennbar neuer.',
  conflictChoice: 'Fassung behalten von',
  conflictChoices: { phone: 'Handy', backup: 'Sicherung' },
  otherCurrency:
    'Die Beträge dieser Sicherung sind in {{otherCurrencySymbol}}. Sie werden mit {{currencySymbol}} angezeigt und nicht umgerechnet.',
  restoreAction: 'Wiederherstellen',
  nothingNewTitle: 'Nichts Neues in der Sicherung',
  nothingNewBody: 'Alle Einkäufe darin sind schon auf diesem Handy.',
  restoring: 'Einkäufe werden geladen',
  restored_one: '{{count}} Einkauf wieder\u00adhergestellt',
  restored_other: '{{count}} Einkäufe wieder\u00adhergestellt',
  restoredOther: 'Sicherung wieder\u00adhergestellt',
  restoreFailed: 'Nichts wurde wieder\u00adhergestellt',
  exportSpreadsheet: 'Als Tabelle exportieren',
  exportSpreadsheetDetail: 'Für Excel, Numbers oder Google Tabellen',
  exportCsv: 'Als CSV exportieren',
  files: {
    backup: {
      preparing: 'Sicherung wird erstellt',
      saved: 'Sicherung gespeichert',
      failed: 'Die Sicherung wurde nicht gespeichert',
    },
    spreadsheet: {
      preparing: 'Tabelle wird erstellt',
      saved: 'Tabelle gespeichert',
      failed: 'Die Tabelle wurde nicht gespeichert',
    },
    csv: {
      preparing: 'CSV-Datei wird erstellt',
      saved: 'CSV-Datei gespeichert',
      failed: 'Die CSV-Datei wurde nicht gespeichert',
    },
  },
  restIsSaved: 'Alles andere ist in der Datei.',
  reminder_one:
    '{{count}} Einkauf ist in keiner Sicherung und ginge mit diesem Handy verloren.',
  reminder_other:
    '{{count}} Einkäufe sind in keiner Sicherung und gingen mit diesem Handy verloren.',
  reminderAction: 'Jetzt sichern',
  dismissReminder: 'Erinnerung an die Sicherung ausblenden',
  photos_one: '{{count}} Foto',
  photos_other: '{{count}} Fotos',
};

export const losses = {
  trips_one: '{{count}} Einkauf war nicht lesbar.',
  trips_other: '{{count}} Einkäufe waren nicht lesbar.',
  incompleteTrips_one: 'Bei {{count}} Einkauf fehlen Artikel oder Angaben.',
  incompleteTrips_other: 'Bei {{count}} Einkäufen fehlen Artikel oder Angaben.',
  photos_one: '{{count}} Foto fehlt oder ist beschädigt.',
  photos_other: '{{count}} Fotos fehlen oder sind beschädigt.',
  records: 'Einige Listeneinträge oder Produktnamen waren nicht lesbar.',
};

export const errors = {
  notSaved: 'Das konnte nicht gespeichert werden. Bitte versuche es erneut.',
  fileFailed:
    'Eine Datei konnte nicht gelesen oder geschrieben werden. Bitte versuche es erneut.',
  activeTripExists:
    'Es kann nur ein Einkauf laufen. Beende oder verwirf zuerst den aktuellen.',
  emptyTrip: 'Ein Einkauf braucht mindestens einen Artikel.',
  itemLimitReached:
    'Ein Einkauf kann höchstens {{maximum}} Artikel enthalten. Beende ihn und starte einen neuen.',
  listLimitReached:
    'Die Einkaufsliste fasst höchstens {{maxListEntries}} Einträge. Es wurde nichts hinzugefügt.',
  quantityOutOfRange: 'Die Menge hat ihre Grenze erreicht.',
  discountAboveGross:
    'Der Rabatt wäre höher als der Preis. Öffne den Artikel und senke zuerst den Rabatt.',
  notFound: 'Dieser Artikel oder Einkauf ist nicht mehr geöffnet.',
  diskFull:
    'Das konnte nicht gespeichert werden, weil der Speicher voll ist. Schaffe Platz und versuche es erneut.',
  newerDatabase:
    'Deine Daten stammen von einer neueren TagTally-Version. Aktualisiere die App.',
  damagedDatabase:
    'Das konnte nicht gespeichert werden, weil die Daten beschädigt sind.',
  cancelled: 'Abgebrochen. Nichts wurde geändert.',
  notBackup:
    'Diese Datei ist keine TagTally-Sicherung. Wähle die ZIP-Datei aus „Sicherung speichern“.',
  encryptedBackup:
    'Diese Datei hat ein Passwort. Entpacke sie, packe sie ohne Passwort neu und wähle die neue Datei.',
  unsupportedCompression:
    'TagTally kann die Kompression dieser ZIP-Datei nicht lesen. Entpacke sie und packe sie mit dem Standard (Deflate) neu.',
  invalidBackupEncoding:
    'Der Text in {{location}} ist nicht UTF-8, die Namen wären verfälscht. Speichere die Datei als UTF-8 oder wähle die originale Sicherung.',
  backupTripTooLong:
    'Ein Einkauf in dieser Sicherung hat mehr als {{maximum}} Artikel: {{location}}.',
  truncatedBackup:
    'Diese Sicherung ist unvollständig oder beschädigt. Kopiere sie erneut auf dieses Handy.',
  newerBackup:
    'Diese Sicherung stammt von einer neueren TagTally-Version. Aktualisiere die App und versuche es erneut.',
  invalidBackupRecord:
    'Diese Sicherung enthält einen ungültigen Eintrag: {{location}}.',
  backupTooLarge:
    'Diese Sicherung ist zu groß. Erlaubt sind {{entryCount}} Dateien und entpackt {{gigabytes}} GB.',
  photoFailures: {
    diskFull: 'Der Speicher ist voll. Der Artikel wurde ohne Foto gespeichert.',
    unreadable:
      'Das Bild war nicht lesbar. Der Artikel wurde ohne Foto gespeichert.',
  },
  photoReplaceFailures: {
    diskFull:
      'Der Speicher ist voll. Der Artikel wurde mit dem bisherigen Foto gespeichert.',
    unreadable:
      'Das Bild war nicht lesbar. Der Artikel wurde mit dem bisherigen Foto gespeichert.',
  },
};

export const recovery = {
  newerDatabase: {
    title: 'Aktualisiere TagTally',
    body: 'Deine Einkäufe stammen von einer neueren Version der App. Sie sind unverändert und öffnen sich nach dem Update.',
  },
  damagedDatabase: {
    title: 'Deine Einkäufe sind nicht lesbar',
    body: 'Die Datei ist beschädigt. Nichts wurde gelöscht. TagTally kann alle noch lesbaren Einkäufe und Fotos in eine neue Datei kopieren.',
  },
  diskFull: {
    title: 'Der Speicher ist voll',
    body: 'TagTally braucht etwas freien Speicher, um deine Einkäufe zu öffnen. Schaffe Platz und versuche es erneut.',
  },
  unknown: {
    title: 'Deine Einkäufe lassen sich nicht öffnen',
    body: 'Nichts wurde gelöscht. Versuche es erneut oder starte dein Handy neu.',
  },
  rescue: 'Einkäufe retten',
  rescuing: 'Einkäufe werden gerettet',
  rescued_one: '{{count}} Einkauf gerettet',
  rescued_other: '{{count}} Einkäufe gerettet',
  noneRescued: 'Kein Einkauf ließ sich retten',
  nothingLost: 'Kein Einkauf und kein Foto ging verloren.',
  restoreHint:
    'Mit einer Sicherung kannst du Fehlendes in den Optionen zurückholen.',
  rescueFailed: 'Die Rettung wurde nicht beendet',
  continue: 'Weiter',
  rescueEarlier: 'Frühere Einkäufe retten',
  rescueEarlierDetail: 'Bei „Neu anfangen“ aufbewahrt',
  startAfresh: 'Neu anfangen',
  startAfreshTitle: 'Ohne Einkäufe anfangen?',
  startAfreshBody:
    'Die alte Datei und ihre Fotos bleiben auf diesem Handy, bis du „Alle Daten löschen“ wählst. In den Optionen kannst du sie später retten oder eine Sicherung laden.',
  crashTitle: 'Etwas ging schief',
  crashBody: 'Alles Gespeicherte ist sicher.',
};

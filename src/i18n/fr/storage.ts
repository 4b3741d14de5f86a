export const data = {
  title: 'Vos données',
  hint: 'Vos sorties n’existent que sur ce téléphone. Faites une sauvegarde pour les garder si vous le changez ou le perdez.',
  deleteAll: 'Supprimer toutes les données',
  deleteAllTitle: 'Supprimer toutes les données\u00a0?',
  deleteAllBody:
    'Les sorties, articles, magasins et photos seront tous supprimés de ce téléphone, ainsi que votre liste de courses. Vos réglages sont conservés. Cette action est irréversible.',
  deleteAllAction: 'Tout supprimer',
  deleting: 'Suppression de vos données',
  deletingBody: 'Laissez TagTally ouvert jusqu’à la fin.',
  deleteAllFailed: 'Tout n’a pas été supprimé',
  deletedAll: 'Données supprimées',
};

export const backup = {
  save: 'Faire une sauvegarde',
  lastSaved: 'Dernière sauvegarde\u00a0: {{date}}',
  neverSaved: 'Aucune sauvegarde pour l’instant',
  restore: 'Restaurer une sauvegarde',
  checking: 'Vérification de la sauvegarde',
  restoreTitle: 'Restaurer cette sauvegarde\u00a0?',
  contents:
    'Date\u00a0: {{date}}. Elle contient {{trips}}, {{items}} et {{photos}}.',
  willAdd_one: '{{count}} sortie sera ajoutée.',
  willAdd_other: '{{count}} sorties seront ajoutées.',
  willUpdate_one:
    '{{count}} sortie sera remplacée par sa version plus récente.',
  willUpdate_other:
    '{{count}} sorties seront remplacées par leurs versions plus récentes.',
  willFinishTrip:
    'Une seule sortie peut être en cours\u00a0: une sortie non terminée issue d’une sauvegarde passe dans l’Historique.',
  willRecoverPhotos_one: '{{count}} photo manquante sera récupérée.',
  willRecoverPhotos_other: '{{count}} photos manquantes seront récupérées.',
  willRestoreList: 'Votre liste de courses sera mise à jour.',
  willRestoreProducts: 'Les produits renommés et fusionnés seront mis à jour.',
  willRestoreBudget: 'Son budget mensuel sera restauré.',
  willRestoreSettings: 'Ses réglages seront aussi restaurés.',
  outcomes: { new: 'Nouvelles', updated: 'Modifiées', unchanged: 'Inchangées' },
  conflict_one:
    '{{count}} sortie diffère, sans que l’on sache quelle version est la plus récente.',
  conflict_other:
    '{{count}} sorties diffèrent, sans que l’on sache quelle version est la plus récente.',
  conflictChoice: 'Version à garder',
  conflictChoices: { phone: 'Ce téléphone', backup: 'La sauvegarde' },
  otherCurrency:
    'Les montants de cette sauvegarde sont en {{otherCurrencySymbol}}. Ils seront affichés en {{currencySymbol}} sans conversion.',
  restoreAction: 'Restaurer',
  nothingNewTitle: 'Rien de nouveau à restaurer',
  nothingNewBody: 'Toutes ses sorties sont déjà sur ce téléphone.',
  restoring: 'Restauration de vos sorties',
  restored_one: '{{count}} sortie restaurée',
  restored_other: '{{count}} sorties restaurées',
  restoredOther: 'Sauvegarde restaurée',
  restoreFailed: 'Rien n’a été restauré',
  exportSpreadsheet: 'Exporter pour un tableur',
  exportSpreadsheetDetail: 'Pour Excel, Numbers ou Sheets',
  exportCsv: 'Exporter en CSV',
  files: {
    backup: {
      preparing: 'Préparation de votre sauvegarde',
      saved: 'Sauvegarde enregistrée',
      failed: 'La sauvegarde n’a pas été enregistrée',
    },
    spreadsheet: {
      preparing: 'Préparation de votre classeur',
      saved: 'Classeur enregistré',
      failed: 'Le classeur n’a pas été enregistré',
    },
    csv: {
      preparing: 'Préparation de votre fichier CSV',
      saved: 'Fichier CSV enregistré',
      failed: 'Le fichier CSV n’a pas été enregistré',
    },
  },
  restIsSaved: 'Tout le reste est dans le fichier.',
  reminder_one:
    '{{count}} sortie n’est dans aucune sauvegarde et serait perdue avec ce téléphone.',
  reminder_other:
    '{{count}} sorties ne sont dans aucune sauvegarde et seraient perdues avec ce téléphone.',
  reminderAction: 'Sauvegarder',
  dismissReminder: 'Masquer le rappel de sauvegarde',
  photos_one: '{{count}} photo',
  photos_other: '{{count}} photos',
};

export const losses = {
  trips_one: '{{count}} sortie n’a pas pu être lue.',
  trips_other: '{{count}} sorties n’ont pas pu être lues.',
  incompleteTrips_one:
    'Il manque des articles ou des détails dans {{count}} sortie.',
  incompleteTrips_other:
    'Il manque des articles ou des détails dans {{count}} sorties.',
  photos_one: '{{count}} photo est manquante ou endommagée.',
  photos_other: '{{count}} photos sont manquantes ou endommagées.',
  records:
    'Des éléments de la liste ou des noms de produits n’ont pas pu être lus.',
};

export const errors = {
  notSaved: 'Enregistrement impossible. Veuillez réessayer.',
  fileFailed: 'Un fichier n’a pas pu être lu ou écrit. Veuillez réessayer.',
  activeTripExists:
    'Une seule sortie peut être en cours. Terminez ou abandonnez d’abord la sortie actuelle.',
  emptyTrip: 'Une sortie doit contenir au moins un article.',
  itemLimitReached:
    'Une sortie contient au plus {{maximum}} articles. Terminez-la et commencez-en une autre.',
  listLimitReached:
    'La liste de courses contient au plus {{maxListEntries}} éléments\u00a0: rien n’a été ajouté.',
  quantityOutOfRange: 'La quantité a atteint sa limite.',
  discountAboveGross:
    'La remise dépasserait le prix. Ouvrez l’article pour la réduire d’abord.',
  notFound: 'Cet article ou cette sortie n’est plus disponible.',
  diskFull:
    'Enregistrement impossible\u00a0: le stockage est plein. Libérez de l’espace et réessayez.',
  newerDatabase:
    'Vos données viennent d’une version plus récente de TagTally. Mettez l’app à jour.',
  damagedDatabase:
    'Enregistrement impossible\u00a0: les données sont endommagées.',
  cancelled: 'Annulé. Rien n’a été modifié.',
  notBackup:
    'Ce fichier n’est pas une sauvegarde TagTally. Choisissez le fichier zip créé par «\u00a0Faire une sauvegarde\u00a0».',
  encryptedBackup:
    'Ce fichier est protégé par un mot de passe. Décompressez-le, recompressez-le sans mot de passe et choisissez le nouveau fichier.',
  unsupportedCompression:
    'TagTally ne lit pas la compression de ce zip. Décompressez-le et recompressez-le avec la méthode standard (Deflate).',
  invalidBackupEncoding:
    'Le texte de {{location}} n’est pas en UTF-8\u00a0: les noms seraient altérés. Enregistrez ce fichier en UTF-8 ou choisissez la sauvegarde d’origine.',
  backupTripTooLong:
    'Une sortie de cette sauvegarde a plus de {{maximum}} articles\u00a0: {{location}}.',
  truncatedBackup:
    'Cette sauvegarde est incomplète ou endommagée. Copiez-la de nouveau sur ce téléphone.',
  newerBackup:
    'Cette sauvegarde vient d’une version plus récente de TagTally. Mettez l’app à jour, puis réessayez.',
  invalidBackupRecord:
    'Cette sauvegarde contient un enregistrement non valide\u00a0: {{location}}.',
  backupTooLarge:
    'Cette sauvegarde est trop volumineuse. La limite est de {{entryCount}} fichiers et {{gigabytes}} Go décompressés.',
  photoFailures: {
    diskFull:
      'Le stockage est plein\u00a0: l’article a été enregistré sans la photo.',
    unreadable:
      'Cette image est illisible\u00a0: l’article a été enregistré sans la photo.',
  },
  photoReplaceFailures: {
    diskFull:
      'Le stockage est plein\u00a0: l’article a été enregistré avec son ancienne photo.',
    unreadable:
      'Cette image est illisible\u00a0: l’article a été enregistré avec son ancienne photo.',
  },
};

export const recovery = {
  newerDatabase: {
    title: 'Mettez TagTally à jour pour continuer',
    body: 'Vos sorties viennent d’une version plus récente de l’app. Elles sont intactes et s’ouvriront après la mise à jour.',
  },
  damagedDatabase: {
    title: 'Vos sorties n’ont pas pu être lues',
    body: 'Le fichier qui les contient est endommagé. Rien n’a été supprimé. TagTally peut copier dans un nouveau fichier les sorties et photos encore lisibles.',
  },
  diskFull: {
    title: 'Le stockage est plein',
    body: 'TagTally a besoin d’un peu d’espace pour ouvrir vos sorties. Libérez-en et réessayez.',
  },
  unknown: {
    title: 'Vos sorties n’ont pas pu être ouvertes',
    body: 'Rien n’a été supprimé. Réessayez ou redémarrez votre téléphone.',
  },
  rescue: 'Récupérer mes sorties',
  rescuing: 'Récupération de vos sorties',
  rescued_one: '{{count}} sortie récupérée',
  rescued_other: '{{count}} sorties récupérées',
  noneRescued: 'Aucune sortie n’a pu être récupérée',
  nothingLost: 'Aucune sortie ni photo n’a été perdue.',
  restoreHint:
    'Si vous avez une sauvegarde, restaurez-la dans les Réglages pour retrouver ce qui manque.',
  rescueFailed: 'La récupération n’a pas abouti',
  continue: 'Continuer',
  rescueEarlier: 'Récupérer les anciennes sorties',
  rescueEarlierDetail: 'Mises de côté par «\u00a0Repartir de zéro\u00a0»',
  startAfresh: 'Repartir de zéro',
  startAfreshTitle: 'Repartir sans aucune sortie\u00a0?',
  startAfreshBody:
    'L’ancien fichier et ses photos restent sur ce téléphone jusqu’à «\u00a0Supprimer toutes les données\u00a0». Dans les Réglages, vous pourrez les récupérer ou restaurer une sauvegarde.',
  crashTitle: 'Un problème est survenu',
  crashBody: 'Tout ce que vous avez enregistré est intact.',
};

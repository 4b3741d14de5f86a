export const app = {
  name: 'TagTally',
  tagline: 'Le total avant la caisse',
};

export const common = {
  add: 'Ajouter',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  discard: 'Abandonner',
  loading: 'Chargement',
  ok: 'OK',
  retry: 'Réessayer',
  save: 'Enregistrer',
  start: 'Commencer',
  undo: 'Annuler',
  loadFailed: 'Chargement impossible',
  loadFailedHint: 'Rien n’a été modifié. Réessayez.',
  items_one: '{{count}} article',
  items_other: '{{count}} articles',
  trips_one: '{{count}} sortie',
  trips_other: '{{count}} sorties',
  done: 'Terminé',
  remove: 'Retirer',
};

export const tabs = {
  Shop: 'Courses',
  History: 'Historique',
  Analytics: 'Analyse',
  Settings: 'Réglages',
};

export const unsavedChanges = {
  title: 'Abandonner les modifications\u00a0?',
  body: 'Vos modifications n’ont pas été enregistrées.',
  dismissLabel: 'Continuer à modifier',
};

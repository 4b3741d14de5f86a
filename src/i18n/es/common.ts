export const app = {
  name: 'TagTally',
  tagline: 'Conoce el total antes de pagar',
};

export const common = {
  add: 'Añadir',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  discard: 'Descartar',
  loading: 'Cargando',
  ok: 'Aceptar',
  retry: 'Reintentar',
  save: 'Guardar',
  start: 'Empezar',
  undo: 'Deshacer',
  loadFailed: 'No se pudo cargar',
  loadFailedHint: 'No se ha cambiado nada. Inténtalo de nuevo.',
  items_one: '{{count}} artículo',
  items_other: '{{count}} artículos',
  trips_one: '{{count}} compra',
  trips_other: '{{count}} compras',
  done: 'Listo',
  remove: 'Quitar',
};

export const tabs = {
  Shop: 'Compra',
  History: 'Historial',
  Analytics: 'Análisis',
  Settings: 'Ajustes',
};

export const unsavedChanges = {
  title: '¿Descartar los cambios?',
  body: 'Tus cambios no se han guardado.',
  dismissLabel: 'Seguir editando',
};

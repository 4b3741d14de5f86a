export const data = {
  title: 'Tus datos',
  hint: 'Tus compras solo existen en este teléfono. Guarda una copia de seguridad para conservarlas si lo cambias o lo pierdes.',
  deleteAll: 'Eliminar todos los datos',
  deleteAllTitle: '¿Eliminar todos los datos?',
  deleteAllBody:
    'Se eliminarán de este teléfono todas las compras, artículos, tiendas y fotos, y también tu lista de compras. Tus ajustes se conservan. No se puede deshacer.',
  deleteAllAction: 'Eliminar todo',
  deleting: 'Eliminando tus datos',
  deletingBody: 'Mantén TagTally abierto hasta que termine.',
  deleteAllFailed: 'No se eliminó todo',
  deletedAll: 'Todos los datos eliminados',
};

export const backup = {
  save: 'Guardar copia de seguridad',
  lastSaved: 'Última copia: {{date}}',
  neverSaved: 'Aún no hay ninguna copia',
  restore: 'Restaurar una copia',
  checking: 'Comprobando la copia',
  restoreTitle: '¿Restaurar esta copia?',
  contents: 'Fecha: {{date}}. Contiene {{trips}}, {{items}} y {{photos}}.',
  willAdd_one: 'Se añadirá {{count}} compra.',
  willAdd_other: 'Se añadirán {{count}} compras.',
  willUpdate_one: '{{count}} compra se sustituirá por su versión más reciente.',
  willUpdate_other:
    '{{count}} compras se sustituirán por sus versiones más recientes.',
  willFinishTrip:
    'Solo puede haber una compra en curso, así que una sin terminar de una copia pasa al Historial.',
  willRecoverPhotos_one: 'Se recuperará {{count}} foto que falta.',
  willRecoverPhotos_other: 'Se recuperarán {{count}} fotos que faltan.',
  willRestoreList: 'Se actualizará tu lista de compras.',
  willRestoreProducts:
    'Se actualizarán los productos renombrados y combinados.',
  willRestoreBudget: 'Se restaurará su presupuesto mensual.',
  willRestoreSettings: 'También se restaurarán sus ajustes.',
  outcomes: {
    new: 'Nuevas',
    updated: 'Actualizadas',
    unchanged: 'Sin cambios',
  },
  conflict_one:
    '{{count}} compra es distinta y no se sabe qué versión es más reciente.',
  conflict_other:
    '{{count}} compras son distintas y no se sabe qué versión es más reciente.',
  conflictChoice: 'Versión que se conserva',
  conflictChoices: { phone: 'Este teléfono', backup: 'La copia' },
  otherCurrency:
    'Los importes de esta copia están en {{otherCurrencySymbol}}. Se mostrarán con {{currencySymbol}} sin convertirlos.',
  restoreAction: 'Restaurar',
  nothingNewTitle: 'Nada nuevo que restaurar',
  nothingNewBody: 'Todas sus compras ya están en este teléfono.',
  restoring: 'Restaurando tus compras',
  restored_one: '{{count}} compra restaurada',
  restored_other: '{{count}} compras restauradas',
  restoredOther: 'Copia restaurada',
  restoreFailed: 'No se restauró nada',
  exportSpreadsheet: 'Exportar a hoja de cálculo',
  exportSpreadsheetDetail: 'Para Excel, Numbers o Sheets',
  exportCsv: 'Exportar como CSV',
  files: {
    backup: {
      preparing: 'Preparando tu copia',
      saved: 'Copia guardada',
      failed: 'No se guardó la copia',
    },
    spreadsheet: {
      preparing: 'Preparando tu hoja de cálculo',
      saved: 'Hoja de cálculo guardada',
      failed: 'No se guardó la hoja de cálculo',
    },
    csv: {
      preparing: 'Preparando tu archivo CSV',
      saved: 'Archivo CSV guardado',
      failed: 'No se guardó el archivo CSV',
    },
  },
  restIsSaved: 'Todo lo demás está en el archivo.',
  reminder_one:
    '{{count}} compra no está en ninguna copia y se perdería con este teléfono.',
  reminder_other:
    '{{count}} compras no están en ninguna copia y se perderían con este teléfono.',
  reminderAction: 'Hacer copia ahora',
  dismissReminder: 'Descartar el recordatorio de copia',
  photos_one: '{{count}} foto',
  photos_other: '{{count}} fotos',
};

export const losses = {
  trips_one: 'No se pudo leer {{count}} compra.',
  trips_other: 'No se pudieron leer {{count}} compras.',
  incompleteTrips_one: 'A {{count}} compra le faltan artículos o detalles.',
  incompleteTrips_other: 'A {{count}} compras les faltan artículos o detalles.',
  photos_one: '{{count}} foto falta o está dañada.',
  photos_other: '{{count}} fotos faltan o están dañadas.',
  records:
    'No se pudieron leer algunas entradas de la lista o nombres de productos.',
};

export const errors = {
  notSaved: 'No se pudo guardar. Inténtalo de nuevo.',
  fileFailed: 'No se pudo leer o escribir un archivo. Inténtalo de nuevo.',
  activeTripExists:
    'Solo puede haber una compra en curso. Termina o descarta primero la actual.',
  emptyTrip: 'Una compra necesita al menos un artículo.',
  itemLimitReached:
    'Una compra admite como máximo {{maximum}} artículos. Termínala y empieza otra.',
  listLimitReached:
    'La lista de compras admite como máximo {{maxListEntries}} entradas, así que no se añadió nada.',
  quantityOutOfRange: 'La cantidad ha llegado a su límite.',
  discountAboveGross:
    'El descuento superaría el precio. Abre el artículo para reducirlo primero.',
  notFound: 'Ese artículo o compra ya no está disponible.',
  diskFull:
    'No se pudo guardar porque el almacenamiento está lleno. Libera espacio e inténtalo de nuevo.',
  newerDatabase:
    'Tus datos se guardaron con un TagTally más reciente. Actualiza la app.',
  damagedDatabase: 'No se pudo guardar porque los datos están dañados.',
  cancelled: 'Cancelado. No se cambió nada.',
  notBackup:
    'Este archivo no es una copia de TagTally. Elige el zip creado con «Guardar copia de seguridad».',
  encryptedBackup:
    'Este archivo tiene contraseña. Descomprímelo, comprímelo sin contraseña y elige el nuevo archivo.',
  unsupportedCompression:
    'TagTally no puede leer la compresión de este zip. Descomprímelo y comprímelo con la estándar (Deflate).',
  invalidBackupEncoding:
    'El texto de {{location}} no es UTF-8 y los nombres se alterarían. Guarda ese archivo como UTF-8 o elige la copia original.',
  backupTripTooLong:
    'Una compra de esta copia tiene más de {{maximum}} artículos: {{location}}.',
  truncatedBackup:
    'Esta copia está incompleta o dañada. Pásala de nuevo a este teléfono.',
  newerBackup:
    'Esta copia se hizo con un TagTally más reciente. Actualiza la app e inténtalo de nuevo.',
  invalidBackupRecord: 'Esta copia tiene un registro no válido: {{location}}.',
  backupTooLarge:
    'Esta copia es demasiado grande. El límite es de {{entryCount}} archivos y {{gigabytes}} GB sin comprimir.',
  photoFailures: {
    diskFull:
      'El almacenamiento está lleno, así que el artículo se guardó sin la foto.',
    unreadable:
      'No se pudo leer la imagen, así que el artículo se guardó sin la foto.',
  },
  photoReplaceFailures: {
    diskFull:
      'El almacenamiento está lleno, así que el artículo se guardó con su foto anterior.',
    unreadable:
      'No se pudo leer la imagen, así que el artículo se guardó con su foto anterior.',
  },
};

export const recovery = {
  newerDatabase: {
    title: 'Actualiza TagTally para continuar',
    body: 'Tus compras se guardaron con una versión más reciente de la app. Están intactas y se abrirán cuando actualices.',
  },
  damagedDatabase: {
    title: 'No se pudieron leer tus compras',
    body: 'El archivo que las contiene está dañado. No se ha eliminado nada. TagTally puede copiar a un archivo nuevo las compras y fotos que aún se pueden leer.',
  },
  diskFull: {
    title: 'El almacenamiento está lleno',
    body: 'TagTally necesita algo de espacio para abrir tus compras. Libera espacio e inténtalo de nuevo.',
  },
  unknown: {
    title: 'No se pudieron abrir tus compras',
    body: 'No se ha eliminado nada. Inténtalo de nuevo o reinicia el teléfono.',
  },
  rescue: 'Rescatar mis compras',
  rescuing: 'Rescatando tus compras',
  rescued_one: '{{count}} compra rescatada',
  rescued_other: '{{count}} compras rescatadas',
  noneRescued: 'No se pudo rescatar ninguna compra',
  nothingLost: 'No se perdió ninguna compra ni foto.',
  restoreHint:
    'Si tienes una copia de seguridad, restáurala en Ajustes para recuperar lo que falta.',
  rescueFailed: 'El rescate no se completó',
  continue: 'Continuar',
  rescueEarlier: 'Rescatar compras anteriores',
  rescueEarlierDetail: 'Apartadas por «Empezar de cero»',
  startAfresh: 'Empezar de cero',
  startAfreshTitle: '¿Empezar sin compras?',
  startAfreshBody:
    'El archivo anterior y sus fotos quedan en este teléfono hasta que uses «Eliminar todos los datos». En Ajustes puedes rescatarlos más tarde o restaurar una copia.',
  crashTitle: 'Algo salió mal',
  crashBody: 'Todo lo que guardaste está a salvo.',
};

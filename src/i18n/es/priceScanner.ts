export const scanner = {
  torch: 'Linterna',
  deniedTitle: 'El acceso a la cámara está desactivado',
  deniedBody:
    'TagTally necesita la cámara para leer etiquetas, códigos y tickets. Las imágenes se leen en este teléfono y nunca salen de él.',
  openSettings: 'Abrir ajustes',
  unavailableTitle: 'La cámara no está disponible',
  unavailableBody:
    'Este dispositivo no tiene cámara u otra app la está usando. Puedes escribir el importe.',
  typePrice: 'Escribir precio',
};

export const priceScanner = {
  hint: 'Encuadra una sola etiqueta',
  capture: 'Capturar',
  reading: 'Leyendo la etiqueta…',
  retake: 'Repetir',
  prices: 'Precios encontrados',
  namePlaceholder: 'Añade un nombre',
  outline: 'Elegir {{price}} en la etiqueta',
  labels: {
    regular: 'Normal',
    loyalty: 'Con tarjeta',
    quantityTier: 'Por cantidad',
    multiBuy: 'Lote',
    mealDeal: 'En menú',
    beforeTax: 'Sin impuesto',
    previous: 'Precio anterior',
  },
  checkPrice: 'Revisa este precio',
  price: 'Precio',
  scanAgain: 'Escanear de nuevo',
  paused: 'Lectura en vivo en pausa',
  resume: 'Reanudar',
  moreCosts_one: '{{count}} más cuesta {{amount}}',
  moreCosts_other: '{{count}} más cuestan {{amount}}',
  moreIsFree_one: '{{count}} más es gratis',
  moreIsFree_other: '{{count}} más son gratis',
  offerSaving: 'Ahorras {{amount}}',
  makeIt: 'Llevar {{quantity}}',
  cheaperAt: 'Hace poco, {{amount}} en {{storeName}}',
  addAndScanNext: 'Añadir y seguir',
  usePrice: 'Usar este precio',
  noPrice: 'No se encontró el precio: repite o escríbelo',
  noPriceHint: 'Acércate, no te muevas y evita los reflejos.',
  failures: {
    diskFull:
      'El almacenamiento está lleno y no se pudo leer la imagen. Libera espacio para volver a escanear.',
    camera: 'La cámara no pudo tomar la foto.',
    recognition:
      'El reconocimiento de texto falló en este teléfono. No es por la etiqueta.',
  },
};

export const receipt = {
  "check": "Revisar el ticket",
  "title": "Revisar el ticket",
  "receipt": "Ticket",
  "promptTitle": "¿Te cobraron el precio correcto?",
  "promptBody": "TagTally compara cada línea del ticket con esta compra y te muestra las diferencias.",
  "privacy": "La foto se lee en este teléfono y después se borra.",
  "photograph": "Tomar una foto",
  "choosePhoto": "Elegir una foto",
  "typeTotal": "Escribir el total",
  "frameTitle": "Encuadra el ticket",
  "frameHint": "Si es largo, empieza por arriba y tómalo por partes.",
  "section": "Ticket, parte {{number}}",
  "linesSoFar_one": "{{count}} línea leída",
  "linesSoFar_other": "{{count}} líneas leídas",
  "nextSectionHint": "Baja hacia el total y deja a la vista las últimas líneas.",
  "reading": "Leyendo el ticket…",
  "failureTitles": {
    "notReceipt": "No hay ningún ticket en esa foto",
    "nothingNew": "No hay líneas nuevas en esa foto",
    "unreadable": "No se pudo leer esa foto",
    "diskFull": "El almacenamiento está lleno",
    "galleryDenied": "El acceso a las fotos está desactivado"
  },
  "failureHints": {
    "notReceipt": "Alísalo, busca buena luz y vuelve a intentarlo, o escribe el total.",
    "nothingNew": "Baja más por el ticket y vuelve a intentarlo.",
    "unreadable": "Prueba con otra foto o escribe el total.",
    "diskFull": "Libera espacio y vuelve a intentarlo, o escribe el total.",
    "galleryDenied": "Fotografía el ticket o escribe el total."
  },
  "receiptTotal": "Total del ticket",
  "compare": "Comparar",
  "editTotal": "Corregir el total del ticket",
  "difference": "Diferencia",
  "outcomes": {
    "more": "{{amount}} más",
    "less": "{{amount}} menos",
    "none": "Ninguna",
    "unknown": "Sin datos"
  },
  "noticeTitles": {
    "totalOnly": "Solo se comparan los totales",
    "noTotal": "No se encontró el total",
    "unbalanced": "Las líneas no suman el total"
  },
  "noticeBodies": {
    "totalOnly": "Con una foto del ticket entero también se revisa cada línea.",
    "noTotal": "Las líneas leídas suman {{sum}}. Añade el final del ticket o escribe su total.",
    "unbalanced": "Suman {{sum}}: algo se leyó mal, así que no se marca ningún cobro de más. Toca una línea para corregirla o repite la foto."
  },
  "photoActions": {
    "addPhoto": "Añadir una foto",
    "retake": "Repetir",
    "addSection": "Añadir otra parte"
  },
  "groups": {
    "chargedMore": "Cobrado de más",
    "chargedLess": "Cobrado de menos",
    "onlyOnReceipt": "Solo en el ticket",
    "notOnReceipt": "No está en el ticket",
    "unconfirmed": "Compruébalo en el papel"
  },
  "everythingMatches": "Todas las líneas coinciden",
  "linesMatch_one": "{{count}} línea más coincide",
  "linesMatch_other": "{{count}} líneas más coinciden",
  "linesAndTaxMatch_one": "{{count}} línea más y el impuesto coinciden",
  "linesAndTaxMatch_other": "{{count}} líneas más y el impuesto coinciden",
  "taxMatches": "El impuesto coincide",
  "charges": {
    "item": "Artículo",
    "deposit": "Envase",
    "tax": "Impuesto",
    "fee": "Cargo",
    "coupon": "Cupón porcentual",
    "voucher": "Cupón o vale"
  },
  "unnamedLine": "Línea sin nombre",
  "tag": "Etiqueta",
  "expected": "Previsto",
  "bothAmounts": "{{expectedLabel}} {{expected}} · ticket {{charged}}",
  "notInTrip": "No está en tu compra",
  "noLine": "No se encontró su línea",
  "showTag": "Ver etiqueta",
  "tagPictureHint": "El precio se leyó de esta foto, que se guarda 14 días.",
  "addToTrip": "Añadir a la compra",
  "added": "Añadido a la compra",
  "corrections": "¿Se leyó mal?",
  "changeAmount": "Cambiar {{amount}}",
  "pairWithItem": "Asociar a otro artículo",
  "pairWithLine": "Asociar a una línea",
  "typeUnreadLine": "Copiarlo del ticket",
  "lineAmount": "Importe en el ticket",
  "signLabel": "Tipo de línea",
  "signs": {
    "charge": "Cobrado",
    "deduction": "Descontado"
  },
  "calculatedTotal": "Tu total era {{amount}}",
  "removePaid": "Quitar total pagado",
  "paidRemoved": "Total pagado quitado"
};

import type { ReceiptVocabulary } from './types';

export const es: ReceiptVocabulary = {
  information: `base imponible, base, b imp, cuota, puntos, saldo, art vendidos,
    articulos vendidos, sin iva, ^iva incl[a-z]*, acumulado`,
  savings: `ahorro, ahorrado, ahorraste, total descuentos?, total dtos?,
    total ventajas, total promociones`,
  change: 'cambios?, vuelto, a devolver',
  amountDue: 'a pagar, total iva incl[a-z]*, total impuestos incl[a-z]*',
  tax: 'impuestos?, igic, igv, ieps',
  rounding: 'redondeo',
  discount: 'descuentos?, dto, dcto, desc, cupon, promocion, oferta, rebaja',
  refund: 'devolucion, anulacion, anulado',
  deposit: 'envases?',
  fee: 'cargo, propina, donacion',
  cash: 'efectivo, contado, metalico',
  payment:
    'tarjeta, tarj, entregado, entrega, pago, pagado, importe, credito, debito',
  filler: 'compra, venta, articulos?, art, bancaria, factura, ticket, de, su',
};

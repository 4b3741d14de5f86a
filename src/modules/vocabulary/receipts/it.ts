import type { ReceiptVocabulary } from './types';

export const it: ReceiptVocabulary = {
  information:
    'di cui, imponibile, punti, numero (?:pezzi|articoli), non riscosso, sconto a pagare',
  savings: 'risparmiato, risparmio, totale scont[oi]',
  change: 'resto',
  subtotal: 'subtotale, sub totale, totale parziale',
  amountDue: 'totale complessivo, da pagare',
  rounding: 'arrotondamento, arrot',
  discount: 'scont[oi], offerta, buono, promozione, taglio prezzo',
  refund: 'reso, annullo',
  deposit: 'cauzione',
  fee: 'coperto, maggiorazione',
  cash: 'contant[ei]',
  payment: 'elettronico, bancomat, carta di credito, importo pagato, pagato',
  total: 'totale',
  filler: 'importo, spesa',
};

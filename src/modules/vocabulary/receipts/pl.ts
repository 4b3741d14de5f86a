import type { ReceiptVocabulary } from './types';

export const pl: ReceiptVocabulary = {
  information: `sprzedaz, sprzed[a-z]*, sp op, opodatkowana, opod, uwzgl[a-z]*, w tym,
    punkty, pkt`,
  savings: `oszczedzasz, oszczednosc, zaoszczedzono, opusty lacznie, rabaty lacznie,
    (?:suma|razem) (?:rabat|opust|obniz)[a-z]*, udzielono`,
  change: 'reszta',
  subtotal: 'podsuma, podsumowanie',
  amountDue: 'do zaplaty',
  tax: 'ptu[a-g]?, podatek, kwota[a-g]?',
  rounding: 'zaokraglenie',
  discount: 'rabat, opust, upust, obnizka, znizka, promocja, kupon',
  refund: 'zwrot, anulowano',
  deposit: 'opakowani[ae] zwrotne',
  fee: 'oplata, narzut',
  cash: 'gotowka',
  payment: 'platnosc, karta, wplacono, wplata, zaplacono, blik',
  total: 'suma, razem',
  filler: 'platnicza',
};

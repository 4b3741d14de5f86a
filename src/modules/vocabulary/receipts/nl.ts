import type { ReceiptVocabulary } from './types';

export const nl: ReceiptVocabulary = {
  information: 'waarvan, punten, airmiles, excl btw, bonus box',
  savings:
    '(?:uw|jouw|je|totaal) voordeel, bespaard, totaal korting, totale korting',
  change: 'wisselgeld, terug',
  subtotal: 'subtotaal',
  amountDue: 'te betalen, totaal incl btw',
  rounding: 'afronding',
  discount: '[a-z]*korting, bonus, actie, voordeel',
  refund: 'retour, emballagebon',
  deposit: 'emballage, leeggoed',
  fee: 'toeslag, koopzegels?',
  cash: 'contant',
  payment: 'pinnen, pin, betaald, betaling, bankpas',
  total: 'totaal',
  filler: 'met, artikelen',
};

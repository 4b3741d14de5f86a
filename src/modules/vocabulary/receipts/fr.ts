import type { ReceiptVocabulary } from './types';

export const fr: ReceiptVocabulary = {
  information: `ht, hors taxes?, dont, nombre d articles?, solde, cagnotte, cumul,
    eligible, vignettes?, prix normal, prix regulier, francs?, frf`,
  savings: `economise, economies?, total (?:des )?remises?, total (?:des )?reductions?,
    total (?:des )?avantages?`,
  change: 'rendu, a rendre, monnaie',
  subtotal: 'sous total, s/ total, ss total, total avant',
  amountDue:
    'a payer, a regler, montant du, total du, total ttc, montant ttc, net ttc',
  tax: 'taxe, tps, tvq, tvh',
  rounding: 'arrondi[a-z]*',
  discount:
    'remises?, reductions?, rabais, bon de reduction, ristourne, escompte',
  refund: 'annulation, remboursement, deconsigne',
  deposit: 'vidange',
  fee: 'frais de [a-z]+, ecofrais, pourboire',
  cash: 'especes?, comptant',
  payment: `paiement, reglement, carte, carte bancaire, carte bleue, cb, cheque,
    sans contact, bancontact, (?:ticket|titre)s? restaurant, recu`,
  total: 'montant',
  filler: 'articles?, net, reste, emv, immediates?, votre, en',
};

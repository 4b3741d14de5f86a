import type { ReceiptVocabulary } from './types';

export const de: ReceiptVocabulary = {
  information: `netto, nettobetrag, nettoumsatz, nettosumme, nettowert, punkte[a-z]*,
    [a-z]*punkte, guthaben, anzahl artikel, normalpreis, statt, uvp, ohne mwst,
    exkl mwst, enthalten, enth, ^inkl, cumulus punkte`,
  savings: `gespart, ersparnis, sie sparen, vorteile, gesamtrabatt, rabatt gesamt,
    gesamter preisvorteil, summe rabatte?, total rabatte?`,
  change:
    'ruckgeld, rueckgeld, wechselgeld, retourgeld, restgeld, zuruck, auszahlung',
  subtotal: 'zwischensumme, zw summe, zwischentotal, zwi su',
  amountDue: `zu zahlen, zu bezahlen, zahlbetrag, endbetrag, endsumme, rechnungsbetrag,
    (?:summe|total|gesamt) inkl mwst`,
  tax: 'ust, steuer, mehrwertsteuer',
  rounding: 'rundung[a-z]*, [a-z]*rundung, aufrunden',
  discount: `[a-z]*rabatt[a-z]*, preisvorteil, [a-z]*nachlass, aktion, reduziert,
    reduktion, abzug, senkung`,
  refund: '[a-z]*storno, retoure, [a-z]*ruckgabe, leergut[a-z]*, pfandbon',
  deposit: 'pfand[a-z]*, depot',
  fee: '[a-z]*gebuhr, zuschlag, trinkgeld, spende',
  cash: 'bar, bargeld, barzahlung',
  payment: `gegeben, geg, bezahlt, zahlung, kartenzahlung, karte, kreditkarte, ec,
    girocard, bankomat, lastschrift, betrag, twint, postcard, postfinance`,
  total: 'summe, gesamt, gesamtsumme, gesamtbetrag, bonsumme',
  filler: 'posten, pos, artikel, brutto, bon, in, kontaktlos',
};

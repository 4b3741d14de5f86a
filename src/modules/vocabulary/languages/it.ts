import type { Vocabulary } from '../types';

export const it: Vocabulary = {
  hectogram: 'etto',
  item: 'pz, pezz[oi]',
  period: 'mese',
  per: 'per',
  article: 'all?, il',
  of: 'di',
  multiBuy: 'per',
  price: 'prezzo',
  nonMoneySuffix: 'punti',
  datePrefix: 'dal, al',
  savingPrefix: 'sconto, risparmi[oa]?',
  savingSuffix: 'di sconto',
  instalmentPrefix: 'rate d[ae]',
  threshold: 'a partire da, fino a',
  previous: 'prima, anziche, invece di',
  lowestPricePeriod: '30 giorni',
  regular: 'senza carta',
  loyalty: 'con carta, soci',
  current: 'ora, solo',
  slogan: 'offerta, prezzo, sconto, srl\\W*$',
};

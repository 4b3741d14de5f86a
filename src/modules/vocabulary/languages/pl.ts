import type { Vocabulary } from '../types';

export const pl: Vocabulary = {
  item: 'szt',
  per: 'za',
  multiBuy: 'za',
  price: 'cena',
  datePrefix: 'od, do',
  savingPrefix: 'rabat, taniej o, oszczedzasz',
  savingSuffix: 'taniej',
  unitPriceLabel: 'cena jednostkowa',
  deposit: 'kaucja',
  previous: 'przed obnizka, stara cena',
  lowestPricePeriod: '30 dni',
  regular: 'bez karty, bez aplikac[a-z]+',
  loyalty: 'z (?:karta|aplikacja)',
  quantityTier: 'przy zakupie',
  reference: 'cena regularna',
  minimumCount: 'przy zakupie',
  slogan: 'rabat, cena',
};

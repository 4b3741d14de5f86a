import type { Vocabulary } from '../types';

export const nl: Vocabulary = {
  item: 'stuks?',
  period: 'maand, mnd',
  multiBuy: 'voor',
  price: 'prijs',
  datePrefix: 't/m',
  savingPrefix: 'korting, bespaar',
  savingSuffix: 'korting$',
  unitPriceLabel: 'kiloprijs, literprijs',
  deposit: 'statiegeld',
  tax: 'btw',
  threshold: 'vanaf',
  previous: '^van',
  regular: 'zonder kaart',
  loyalty: 'bonuskaart',
  current: 'nu, voor',
  slogan: 'korting, aanbieding, actie, bonus, [a-z]*prijs, bv\\W*$',
};

import type { AmountSyntax } from '../../../src/modules/money/types';

export const DOLLAR: AmountSyntax = {
  currencySymbol: '$',
  decimalDelimiter: '.',
  fractionDigits: 2,
};
export const EURO: AmountSyntax = {
  currencySymbol: '€',
  decimalDelimiter: ',',
  fractionDigits: 2,
};
export const YEN: AmountSyntax = {
  currencySymbol: '¥',
  decimalDelimiter: '.',
  fractionDigits: 0,
};
export const RUPIAH: AmountSyntax = {
  currencySymbol: 'Rp',
  decimalDelimiter: ',',
  fractionDigits: 0,
};

export const DINAR: AmountSyntax = {
  ...DOLLAR,
  currencySymbol: 'KD',
  region: 'KW',
};

/** Every combination of `decimalDelimiter` and `fractionDigits`. */
export const SYNTAXES = [DOLLAR, EURO, YEN, RUPIAH];

export const PROPERTY_OPTIONS = { seed: 4217, numRuns: 1000 };

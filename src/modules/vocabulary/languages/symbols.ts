import type { Vocabulary } from '../types';

/**
 * Signs and abbreviations of every language. Odd spellings are the engines'
 * misreadings: "1b" and "ib" for "lb".
 */
export const symbols: Vocabulary = {
  kilogram: 'kgs?, k[q9], kilo(?:gramm?[eoai]?)?s?',
  hectogram: 'hg',
  gram: 'g, gr, gms?, gramm?[eoai]?s?',
  pound: '[li1]bs?',
  ounce: '[o0]z',
  fluidOunce: 'fl [o0]z',
  litre: "l(?!['’][a-z]), ltr?s?, lit(?:er|re|r[oai]?)s?",
  centilitre: 'cl',
  millilitre: 'm[li1]',
  otherMeasure: `mg, dl, cc, [cm]?m, met(?:er|re|ro), kcal, kj, mah, [gt]b,
    watts?, vol`,
  measure: `{kilogram}, {hectogram}, {gram}, {pound}, {fluidOunce}, {ounce},
    {litre}, {centilitre}, {millilitre}, {gallon}, {quart}, {otherMeasure}`,
  per: '/',
  article: 'x',
  identifier: '#, art, nr, no, sku, plu, upc, ean, ref, cod, tel, alc',
  nonMoneySuffix: '%, °[cf], x \\d',
  countSuffix: '[wvx]',
  currency: `eur, euros?, usd, gbp, chf, s?fr, kr, [dn][ko]k, sek, zl, pln, kc,
    czk, huf, lei, ron, (?<!\\d)r[spm], inr, idr, php, aed, vnd, yen, won`,
  item: '{each}, {container}',
  slogan: '{promotion}, ^{alternative}\\s, ^m(?:in|ax) \\d',
  withoutTax: '(?:\\+|ex[ck]?l?) (?:[\\d.,]+ % )?{tax}',
};

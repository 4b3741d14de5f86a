import { parseSaleQuantity } from '../../../src/modules/measures/parseSaleQuantity';
import { typeKeys } from '../money/typeKeys';

test.each([
  ['1/2', 'each', 0.5],
  ['½', 'each', 0.5],
  ['1½', 'each', 1.5],
  ['1 1/2', 'each', 1.5],
  ['2/3', 'each', 0.667],
  ['x2', 'each', 2],
  ['2 ×', 'each', 2],
  ['3 Stück', 'each', 3],
  ['500 g', 'kg', 0.5],
  ['1,5 kg', 'kg', 1.5],
  ['1.250KG', 'kg', 1.25],
  ['1.250 g', 'kg', 1.25],
  ['1 250 gr.', 'kg', 1.25],
  ['.75kg', 'kg', 0.75],
  ['½ kilo', 'kg', 0.5],
  ['５００ｇ', 'kg', 0.5],
  ['350 г', 'kg', 0.35],
  ['0,175', 'kg', 0.175],
  ['1 lb', 'kg', 0.454],
  ['250', '100g', 2.5],
  ['255,5', '100g', 2.555],
  ['1.250', '100g', 12.5],
  ['0,25 kg', '100g', 2.5],
  ['1 lb 4 oz', 'lb', 1.25],
  ['1 1/2 lbs', 'lb', 1.5],
  ['1/3 lb', 'oz', 5.333],
  ['750 ml', 'l', 0.75],
  ['33cl', 'l', 0.33],
] as const)('%j of saleUnit=%s is %d', (text, saleUnit, value) => {
  for (const input of [text, typeKeys(text, '.', 3), typeKeys(text, ',', 3)]) {
    expect(parseSaleQuantity(input, saleUnit)).toEqual({ value });
  }
});

test.each([
  ['500 g', 'each', 'wrongUnit'],
  ['500 ml', 'kg', 'wrongUnit'],
  ['1 kg 2 l', 'kg', 'wrongUnit'],
  ['0.250', '100g', 'tooManyDecimals'],
  ['1/2', '100g', 'unreadable'],
  ['11/2', 'kg', 'unreadable'],
  ['1/0', 'kg', 'unreadable'],
  ['2 pcs', 'kg', 'unreadable'],
  ['1 kg 200', 'kg', 'unreadable'],
  ['1 lb .5 oz', 'lb', 'unreadable'],
  ['5k', 'kg', 'unreadable'],
  ['kg', 'kg', 'unreadable'],
  ['1 '.repeat(5000), 'kg', 'unreadable'],
  ['-1', 'kg', 'negative'],
  ['0 g', 'kg', 'outOfRange'],
  ['10000 kg', 'kg', 'outOfRange'],
  [' ', '100g', 'empty'],
] as const)('refuses text %#', (text, saleUnit, error) => {
  expect(parseSaleQuantity(text, saleUnit)).toEqual({ error });
});

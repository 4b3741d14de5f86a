import { isCurrencyMarker } from '../../../src/modules/money/currencyMarkers';
import {
  parseAmount,
  parsePercent,
  parseQuantity,
} from '../../../src/modules/money/parseNumber';
import { DINAR, DOLLAR, EURO, RUPIAH, SYNTAXES, YEN } from './fixtures';

describe('parseAmount', () => {
  test.each([
    ['20', 2000],
    ['0', 0],
    ['007', 700],
    ['3,5', 350],
    ['3,49', 349],
    ['19.99', 1999],
    ['.5', 50],
    ['5,', 500],
    ['1250000', 125000000],
    ['150,000,000', 15000000000],
    ['999,999,999.99', 99999999999],
    ['$1,234.56', 123456],
    ['1.234,56 €', 123456],
    ['1 234,56', 123456],
    ['1\u202f234,56\u00a0€\n', 123456],
    ['CHF 1’234.56', 123456],
    ['₹1,25,000.50', 12500050],
    ['4.99 eur', 499],
    ['Rs.50', 5000],
    ['Rs. 50/-', 5000],
    ['руб.50', 5000],
    ['S/.50', 5000],
    ['$.50', 50],
    ['50¢', 50],
    ['25,-', 2500],
    ['25,– €', 2500],
    ['SFr. 25.--', 2500],
    ['25:-', 2500],
    ['1.250,-', 125000],
    ['1,250/-', 125000],
    ['3€49', 349],
    ['$2⁹⁹', 299],
    ['١٬٢٣٤٫٥٦', 123456],
    ['۱۲', 1200],
    ['१२.५', 1250],
    ['￥１２', 1200],
    ['\u200f12.50\u00a0د.إ.\u200f', 1250],
    ['\u202a$12.50\u202c', 1250],
    ['\u2066\u061c12.50\u2069', 1250],
  ])('reads %j as %i with every setting', (text, value) => {
    for (const syntax of SYNTAXES) {
      expect(parseAmount(text, syntax)).toEqual({ value });
    }
  });

  test.each([
    ['1,980', DOLLAR, { value: 198000 }],
    ['1.980', DOLLAR, { error: 'tooManyDecimals' }],
    ['1.980', EURO, { value: 198000 }],
    ['1,980', EURO, { error: 'tooManyDecimals' }],
    ['1.500,00', EURO, { value: 150000 }],
    ['1.980', YEN, { value: 198000 }],
    ['1,980', YEN, { value: 198000 }],
    ['1.980', RUPIAH, { value: 198000 }],
    ['1,980', RUPIAH, { value: 198000 }],
    ['85p', { ...DOLLAR, currencySymbol: '£' }, { value: 85 }],
    ['0.375', DINAR, { value: 38 }],
    ['1,250', DINAR, { value: 125 }],
    ['1,250.505', DINAR, { value: 125051 }],
    ['١٫٢٥٠ د.ك', DINAR, { value: 125 }],
    ['1.2505', DINAR, { error: 'tooManyDecimals' }],
    ['2.450', { ...EURO, currencySymbol: 'د.ت', region: 'TN' }, { value: 245 }],
    ['2.450', { ...EURO, currencySymbol: 'DT', region: 'FR' }, { value: 245 }],
    ['1,250', { ...DINAR, currencySymbol: 'dnr' }, { value: 125 }],
    ['1,250', { ...DINAR, currencySymbol: '$' }, { value: 125000 }],
    ['1,250', { ...DOLLAR, currencySymbol: '﷼', region: 'OM' }, { value: 125 }],
    [
      '1,250',
      { ...DOLLAR, currencySymbol: '﷼', region: 'SA' },
      { value: 125000 },
    ],
    ['50k', { ...YEN, currencySymbol: 'K' }, { error: 'unreadable' }],
    ['85p', DOLLAR, { error: 'unreadable' }],
    ['850 ¢', { ...EURO, currencySymbol: '¢' }, { value: 85000 }],
  ])('reads %j with %j as %j', (text, syntax, expected) => {
    expect(parseAmount(text, syntax)).toEqual(expected);
  });

  describe.each([
    ['empty', ['', ' \u00a0']],
    ['negative', ['-5', '−5,00', '-$5', '$-5', '-50¢']],
    ['tooManyDecimals', ['0.125', '1234,567', '1,234.567', '1.2345']],
    ['outOfRange', ['1000000000', '1,000,000,000.00']],
    [
      'unreadable',
      [
        '.',
        '$',
        'abc',
        '1e3',
        '0x10',
        'Infinity',
        '1.2.3',
        '1,,5',
        '12 34',
        '1,23,4',
        '3+4',
        '1/2',
        '5-',
        '(5)',
        '5%',
        '5K',
        '1,5k€',
        '50k₫',
        '50K₫',
        '2M$',
        '1,5 k€',
        'Rp 50rb',
        '5万円',
        '1.204.15',
        '10³',
        '5 km',
        '2 cup',
        '0.99¢',
        '$5 $6',
        '1'.repeat(10000),
      ],
    ],
  ])('reports %s', (error, texts) => {
    test.each(texts)('for text %#', text => {
      for (const syntax of SYNTAXES) {
        expect({ text, ...parseAmount(text, syntax) }).toEqual({ text, error });
      }
    });
  });
});

test.each([
  ['0.750', { value: 0.75 }],
  ['0,750', { value: 0.75 }],
  ['1,250', { value: 1.25 }],
  ['.001', { value: 0.001 }],
  ['9999', { value: 9999 }],
  ['0', { error: 'outOfRange' }],
  ['9999.001', { error: 'outOfRange' }],
  ['0.0005', { error: 'tooManyDecimals' }],
  ['-1', { error: 'negative' }],
  ['$2', { error: 'unreadable' }],
])('parseQuantity reads %j as %j', (text, expected) => {
  expect(parseQuantity(text)).toEqual(expected);
});

test.each([
  ['0', { value: 0 }],
  ['12,5', { value: 12.5 }],
  ['33.33 %', { value: 33.33 }],
  ['100%', { value: 100 }],
  ['%15', { value: 15 }],
  ['１５％', { value: 15 }],
  ['١٥٪', { value: 15 }],
  ['100.01', { error: 'outOfRange' }],
  ['1.125', { error: 'tooManyDecimals' }],
  ['', { error: 'empty' }],
])('parsePercent reads %j as %j', (text, expected) => {
  expect(parsePercent(text)).toEqual(expected);
});

test.each([
  ['€', '$', true],
  ['HK$', '€', true],
  ['sek', '$', true],
  ['kr.', '$', true],
  ['грн', '$', true],
  ['pts', 'pts', true],
  ['R', 'R', true],
  ['R', '$', false],
  ['Ft', 'Ft', true],
  ['Ft', 'HUF', true],
  ['ft', '$', false],
  ['TRY', '₺', true],
  ['Try', '₺', false],
  ['TRY', '$', false],
  ['kg', '$', false],
])('isCurrencyMarker(%j, %j) is %s', (text, currencySymbol, expected) => {
  expect(isCurrencyMarker(text, currencySymbol)).toBe(expected);
});

import {
  isStoreAssignedKey,
  normalizeProductKey,
} from '../../../src/modules/codes/productKeys';
import { appendCheckDigit, EAN_13, GTIN, parseProduct } from './parsePayload';

describe('retail barcodes', () => {
  test('an EAN-13 has a key and a name but no price', () => {
    expect(parseProduct(EAN_13, { format: 'ean-13' })).toEqual({
      status: 'product',
      productKey: GTIN,
      gtin: GTIN,
      explicitName: null,
      fallbackName: { kind: 'code', value: EAN_13 },
      priceMinor: null,
      isWeighedGoods: false,
      suggestedPriceMinor: null,
    });
  });

  test('a UPC-A and its EAN-13 form are one product', () => {
    const upcA = parseProduct('012345000065', { format: 'upc-a' });
    expect(upcA.fallbackName.value).toBe('012345000065');
    expect(parseProduct('0012345000065', { format: 'ean-13' })).toEqual(upcA);
  });

  describe.each(['0', '1'])('UPC-E with number system %s', numberSystem => {
    test.each([
      ['786190', '7800000619'],
      ['786191', '7810000619'],
      ['786192', '7820000619'],
      ['786193', '7860000019'],
      ['786194', '7861000009'],
      ['786195', '7861900005'],
      ['786196', '7861900006'],
      ['786197', '7861900007'],
      ['786198', '7861900008'],
      ['786199', '7861900009'],
    ])('%s expands to %s', (compressed, expanded) => {
      const upcA = appendCheckDigit(numberSystem + expanded);
      const upcE = numberSystem + compressed;
      for (const value of [upcE + upcA.slice(-1), upcE, upcA, `0${upcA}`]) {
        expect(parseProduct(value, { format: 'upc-e' }).gtin).toBe(`00${upcA}`);
      }
    });
  });

  test.each([
    ['786193', '07860000019'],
    ['186193', '01860000019'],
    ['7861935', '07860000019'],
  ])('UPC-E %s has number system 0', (value, expanded) => {
    const upcA = appendCheckDigit(expanded);
    expect(parseProduct(value, { format: 'upc-e' }).gtin).toBe(`00${upcA}`);
  });

  test.each(['0786193', '2786193'])('EAN-8 %s is only padded', digits => {
    const value = appendCheckDigit(digits);
    expect(parseProduct(value, { format: 'ean-8' })).toMatchObject({
      productKey: `000000${value}`,
      fallbackName: { kind: 'code', value },
      isWeighedGoods: false,
    });
  });

  test.each([
    ['ean-13', EAN_13.slice(0, -1) + ((Number(EAN_13.slice(-1)) + 1) % 10)],
    ['upc-a', '012345000066'],
    ['upc-e', '01234566'],
    ['upc-e', '27861931'],
    ['ean-13', '0000000000000'],
    ['code-128', appendCheckDigit('2027051')],
    ['code-128', appendCheckDigit('20270512143')],
  ] as const)('%s %s is not a GTIN', (format, value) => {
    expect(parseProduct(value, { format })).toMatchObject({
      gtin: null,
      productKey: value,
      priceMinor: null,
      suggestedPriceMinor: null,
    });
  });

  test.each([
    EAN_13,
    `]E0${EAN_13}`,
    `\ufeff ${GTIN}\r\n`,
    `01${GTIN}10A7`,
    `https://id.example/01/${GTIN}`,
    `{"gtin":"${EAN_13}"}`,
    `EAN: ${EAN_13}`,
  ])('%j has the key of the EAN-13', value => {
    expect(parseProduct(value).productKey).toBe(GTIN);
  });
});

describe('weighed-goods labels', () => {
  const parseLabel = (digits: string, region: string) =>
    parseProduct(appendCheckDigit(digits), { format: 'ean-13', region });

  test('two packages share a key and suggest their own price', () => {
    const first = parseProduct('212345807491', { format: 'upc-a' });
    expect(parseProduct('212345612088', { format: 'upc-a' })).toMatchObject({
      productKey: first.productKey,
      fallbackName: first.fallbackName,
      suggestedPriceMinor: 1208,
    });
  });

  test.each([
    ['US', '26081492875', '260814', 2875],
    ['US', '026081492875', '260814', 2875],
    ['us', '026081492875', '260814', 2875],
    ['US', '26081400000', '260814', null],
    ['DE', '226081614685', '226081', 14685],
    ['DE', '236081614685', '236081', 14685],
    ['DE', '296081614685', '296081', null],
    ['GB', '206081492875', '2060814', 2875],
    ['SE', '206081472875', '20608147', 2875],
    ['NO', '216081472875', '21608147', 28750],
    ['NO', '226081472875', '22608147', 287500],
    ['SE', '246081472875', '24608147', null],
  ])(
    '%s %s has key %s and suggests %s',
    (region, digits, productKey, suggestedPriceMinor) => {
      expect(parseLabel(digits, region)).toMatchObject({
        productKey,
        suggestedPriceMinor,
        priceMinor: null,
        isWeighedGoods: true,
      });
    },
  );

  test.each([
    ['FR', '286005004067', '2860050'],
    ['FR', '286005012310', '2860050'],
    ['', '206081492875', '2060814'],
    ['US', '206081492875', '2060814'],
    ['DE', '206081492875', '2060814'],
    ['DE', '022081492875', '220814'],
    ['GB', '020081492875', '200814'],
  ])(
    '%j has no layout for %s, so the key is %s',
    (region, digits, productKey) => {
      expect(normalizeProductKey(`0${appendCheckDigit(digits)}`)).toBe(
        productKey,
      );
      expect(parseLabel(digits, region)).toMatchObject({
        productKey,
        isWeighedGoods: true,
        suggestedPriceMinor: null,
      });
    },
  );

  test('an explicit price replaces the suggestion', () => {
    expect(parseProduct('gtin=212345807491;price=6.99')).toMatchObject({
      productKey: '212345',
      priceMinor: 699,
      isWeighedGoods: false,
      suggestedPriceMinor: null,
    });
  });
});

test.each([
  ['ean-13', '286005004067', true],
  ['upc-a', '21234580749', true],
  ['upc-a', '41234500006', true],
  ['ean-13', '041234500006', true],
  ['ean-8', '2045048', true],
  ['ean-8', '0045048', true],
  ['ean-8', '4012347', false],
  ['ean-13', '401234567013', false],
  ['upc-a', '02123450000', false],
  ['itf', '2401234567013', false],
] as const)('%s %s is store-assigned: %s', (format, digits, expected) => {
  const { productKey } = parseProduct(appendCheckDigit(digits), { format });
  expect(isStoreAssignedKey(productKey)).toBe(expected);
});

test.each([
  ['itf', '15400141288763', '15400141288763'],
  ['itf', '40123479', null],
  ['gs1-data-bar', '0100896247001111', '00896247001111'],
  ['gs1-data-bar', '(01)00896247001111', '00896247001111'],
  ['gs1-data-bar', '00896247001111', '00896247001111'],
] as const)('%s %s has GTIN %s', (format, value, expected) => {
  expect(parseProduct(value, { format }).gtin).toBe(expected);
});

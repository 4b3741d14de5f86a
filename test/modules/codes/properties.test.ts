import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { CODE_FORMATS } from '../../../src/modules/codes/types';
import { PROPERTY_OPTIONS, SYNTAXES } from '../money/fixtures';
import {
  appendCheckDigit,
  GTIN,
  parsePayload,
  parseProduct,
} from './parsePayload';

const HANG_TIMEOUT_MS = 60_000;
const PREFIXES = [
  '',
  ']C1',
  `01${GTIN}`,
  `(01)${GTIN}`,
  `https://id.example/01/${GTIN}?name=`,
  'price=',
  '{"price":',
];
const FRAGMENTS = [
  ...'019.,-/:;&|= \n\0\u001d$€%?#"[]{}a🍎',
  '\ud83c',
  '3922',
  '(3922)',
  '(10)',
  '2012',
  '%E0',
  ' 000',
  '$1 ',
  '1 kr ',
  'a.',
  'a=1&',
  '/01/',
  '://',
  'name=',
  '{"data":',
  '__proto__=',
];

const payloads = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  fc.json(),
  fc
    .tuple(
      fc.constantFrom(...PREFIXES),
      fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 30 }),
    )
    .map(parts => parts.join('')),
);
const parseOptions = fc.record({
  format: fc.constantFrom(...CODE_FORMATS),
  region: fc.constantFrom('US', 'DE', 'GB', 'SE', 'JP', '', 'constructor'),
  syntax: fc.constantFrom(...SYNTAXES),
});

/** Jest's timeout cannot interrupt synchronous code; the VM's can. */
function runWithTimeout(callback: () => void) {
  runInNewContext('callback()', { callback }, { timeout: HANG_TIMEOUT_MS });
}

test('every payload is rejected or gives a storable product', () => {
  const property = fc.property(payloads, parseOptions, (value, options) => {
    const code = parsePayload(value, options);
    fc.pre(code.status === 'product');
    expect(code.productKey).not.toBe('');
    expect(code.gtin ?? GTIN).toMatch(/^\d{14}$/);
    expect(code.explicitName ?? code.fallbackName.value).toMatch(/^.{1,120}$/u);
    expect(String(code.priceMinor ?? code.suggestedPriceMinor)).toMatch(
      /^(null|[1-9]\d{0,10})$/,
    );
    expect(
      code.isWeighedGoods ? code.priceMinor : code.suggestedPriceMinor,
    ).toBeNull();
  });
  runWithTimeout(() =>
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 3000 }),
  );
});

test.each(PREFIXES)('maximum-length repetitions after %j terminate', prefix => {
  runWithTimeout(() => {
    for (const fragment of FRAGMENTS) {
      expect(parsePayload(`${prefix.padEnd(7999, fragment)}!`).status).toBe(
        'product',
      );
    }
  });
});

test('digits without a GS1 prefix or a GTIN have no price', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^(39[23]\d)?\d{1,12}$/),
      parseOptions,
      (digits, options) => {
        expect(parseProduct(digits, options).priceMinor).toBeNull();
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('changing one digit of an EAN-13 invalidates it', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[1-9]\d{11}$/),
      fc.nat(12),
      fc.integer({ min: 1, max: 9 }),
      (digits, index, offset) => {
        const value = appendCheckDigit(digits);
        const changedValue =
          value.slice(0, index) +
          ((Number(value[index]) + offset) % 10) +
          value.slice(index + 1);
        expect(parseProduct(value, { format: 'ean-13' }).gtin).toBe(
          `0${value}`,
        );
        expect(
          parseProduct(changedValue, { format: 'ean-13' }).gtin,
        ).toBeNull();
      },
    ),
    PROPERTY_OPTIONS,
  );
});

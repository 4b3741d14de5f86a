import type { AmountSyntax, MinorAmount } from '../money/types';
import { getDigits, type Token } from './extractTokens';
import {
  DEFAULT_RAISED_CENTS_PATTERN,
  RAISED_CENTS_PATTERNS,
} from './vocabulary';

/** Returns the plausible values of a token's text, most likely first. */
type AmountReader = (text: string, syntax: AmountSyntax) => MinorAmount[];

export interface AmountForm {
  pattern: RegExp;
  /** Conditions; an omitted one always holds. */
  marker?: Token['marker'];
  fractionDigits?: AmountSyntax['fractionDigits'];
  readValues: AmountReader;
  /** The likelihood, from 0 to 1, that a number of this form is a price. */
  weight: number;
  /**
   * Set on forms that other numbers share. Such a number is an amount only when
   * it is this prominent and has no unknown words beside it.
   */
  minProminence?: number;
  /** Larger print adds no evidence: packaging prints counts as large as any price. */
  maxProminence?: number;
}

const SCAN_RANGES_MINOR = {
  2: { min: 1, max: 9_999_999 },
  0: { min: 100, max: 999_999_900 },
};

const readCents = (text: string) => [Number(getDigits(text))];
const readTenths = (text: string) => [Number(getDigits(text)) * 10];
const readWhole = (text: string) => [Number(getDigits(text)) * 100];

const readCentsOrWhole: AmountReader = (text, { currencySymbol }) => {
  const centsPattern =
    RAISED_CENTS_PATTERNS.find(({ symbols }) =>
      symbols.includes(currencySymbol),
    )?.pattern ?? DEFAULT_RAISED_CENTS_PATTERN;
  const values = [...readCents(text), ...readWhole(text)];
  return centsPattern.test(text) ? values : values.reverse();
};

/** After the decimal mark, a third digit is a misread "€" or "*", or a tenth of a cent. */
const readThousandsOrCents: AmountReader = (text, { decimalDelimiter }) => {
  const values = [...readWhole(text), ...readCents(text.slice(0, -1))];
  return text.includes(decimalDelimiter) ? values.reverse() : values;
};

/** Groups of three, or the Indian form 1,25,000. */
const GROUPED = "[1-9]\\d{0,2}(?:(?:,\\d\\d)+,\\d{3}|(?:[.,']\\d{3})+)";
const INTEGER = `(?:0|[1-9]\\d{0,6}|${GROUPED})`;

const SHORT_NUMBER = { weight: 0.45, maxProminence: 3 };

function createForm(
  source: string,
  readValues: AmountReader,
  options: Omit<AmountForm, 'pattern' | 'readValues'>,
): AmountForm {
  return { pattern: new RegExp(`^(?:${source})$`), readValues, ...options };
}

/** The first row that matches applies. */
const AMOUNT_FORMS = [
  // "902.191.79": an item number, since one mark cannot both group and separate.
  createForm('\\d+([.,])\\d{3}\\1(?!00|9)\\d\\d', () => [], { weight: 0 }),
  // "85p", "99¢"
  createForm('[.,]?\\d\\d?', readCents, { marker: 'subunit', weight: 1 }),
  // "49.8p": only unit prices have fractions of a cent.
  createForm('\\d+[.,]\\d', () => [], { marker: 'subunit', weight: 0 }),
  // "322.92": a yen price with tax, but more often a date or a measure.
  createForm(`${INTEGER}[.,]\\d\\d`, readCents, {
    fractionDigits: 0,
    marker: null,
    weight: 0.6,
  }),
  // "3,49", "1.299,00"
  createForm(`${INTEGER}[.,]\\d\\d`, readCents, { weight: 1 }),
  // "29:90 kr", "$2 99", "$.99"
  createForm(`(?:${INTEGER}:|[.,])\\d\\d`, readCents, {
    marker: 'currency',
    weight: 1,
  }),
  // "29:90", "129-90", and cents on a line of their own
  createForm(`${INTEGER}:\\d\\d`, readCents, { weight: 1, minProminence: 1 }),
  // ".99"
  createForm('[.,]\\d\\d', readCents, { weight: 0.7, minProminence: 1 }),
  // "$12.9"
  createForm(`${INTEGER}[.,]\\d`, readTenths, {
    marker: 'currency',
    weight: 0.7,
  }),
  // "12.9"
  createForm(`${INTEGER}[.,]\\d`, readTenths, {
    fractionDigits: 2,
    weight: 0.5,
    minProminence: 1.5,
  }),

  // "¥250", "Rp 12.500"
  createForm(INTEGER, readWhole, {
    fractionDigits: 0,
    marker: 'currency',
    weight: 1,
  }),
  // "1,980"
  createForm(GROUPED, readWhole, { fractionDigits: 0, weight: 1 }),
  // "1,9802": the last digit is a misread "円" or "원".
  createForm(`${GROUPED}\\d`, text => readWhole(text.slice(0, -1)), {
    fractionDigits: 0,
    weight: 0.7,
    minProminence: 1,
  }),
  // "298", "12500": a typical price ending needs less prominence.
  createForm('[1-9]\\d80?|[1-9]\\d{1,3}00', readWhole, {
    fractionDigits: 0,
    weight: 0.8,
    minProminence: 1,
  }),
  // "231"
  createForm('[1-9]\\d{2,3}|[1-9]\\d{3,4}0', readWhole, {
    fractionDigits: 0,
    weight: 0.75,
    minProminence: 1.2,
  }),
  // "98"
  createForm('[3-9]\\d', readWhole, {
    fractionDigits: 0,
    weight: 0.6,
    minProminence: 1.8,
  }),
  // The remaining forms need a currency with cents.
  createForm('.*', () => [], { fractionDigits: 0, weight: 0 }),

  // "$1,299"
  createForm('[1-9]\\d?[.,]\\d{3}', readThousandsOrCents, {
    marker: 'currency',
    weight: 0.9,
  }),
  // "1.299"
  createForm('[1-9]\\d?[.,]\\d{3}', readThousandsOrCents, {
    weight: 0.7,
    minProminence: 1.2,
  }),
  // "$3", "12 990 Kč"
  createForm(`[1-9]\\d?|${GROUPED}`, readWhole, {
    marker: 'currency',
    weight: 0.9,
  }),
  // "12 990"
  createForm(GROUPED, readWhole, { weight: 0.7, minProminence: 1.2 }),
  // "099"
  createForm('0[1-9]\\d', readCents, { weight: 0.8, minProminence: 1.2 }),
  // "$297"
  createForm('[1-9]\\d{2,5}', readCentsOrWhole, {
    marker: 'currency',
    weight: 0.95,
  }),
  // "349": a typical price ending needs less prominence.
  createForm('[1-9]\\d?(?:\\d9|9[578])', readCentsOrWhole, {
    weight: 0.85,
    minProminence: 0.8,
  }),
  // "3440". Five digits need a price ending, as item numbers have five too.
  createForm('[1-9]\\d{2,3}|[1-9]\\d{3}[05789]', readCentsOrWhole, {
    weight: 0.8,
    minProminence: 1.2,
  }),
  // "129999"
  createForm('[1-9]\\d{3}(?:9[09]|00)', readCents, {
    weight: 0.8,
    minProminence: 1.8,
  }),
  // "99", "12" and "3", where the engine dropped a small "¢" or "£"
  createForm('[2-9]\\d', readCentsOrWhole, {
    ...SHORT_NUMBER,
    minProminence: 1.15,
  }),
  createForm('1\\d', readWhole, { ...SHORT_NUMBER, minProminence: 1.5 }),
  createForm('[1-9]', readWhole, { ...SHORT_NUMBER, minProminence: 2 }),
];

/** Returns null when `token` has no value within the scan range. */
export function readAmount(
  token: Token,
  syntax: AmountSyntax,
): { form: AmountForm; valuesMinor: MinorAmount[] } | null {
  const form = AMOUNT_FORMS.find(
    ({
      pattern,
      marker = token.marker,
      fractionDigits = syntax.fractionDigits,
    }) =>
      marker === token.marker &&
      fractionDigits === syntax.fractionDigits &&
      pattern.test(token.text),
  );
  const { min, max } = SCAN_RANGES_MINOR[syntax.fractionDigits];
  const valuesMinor = form
    ?.readValues(token.text, syntax)
    .filter(value => value >= min && value <= max);
  return form && valuesMinor?.length ? { form, valuesMinor } : null;
}

import { GROUPED_INTEGER, readPrintedAmount } from '../../money/numberGrammar';
import type { MinorAmount } from '../../money/types';
import { createLazyValue } from '../../createLazyValue';
import type { TagCurrency } from '../tagCurrency';
import { getDigits, type Token } from './extractTokens';

/** Returns the plausible values of a token's text, most likely first. */
type AmountReader = (text: string, currency: TagCurrency) => MinorAmount[];

export interface AmountForm {
  pattern: RegExp;
  /** Conditions; an omitted one always holds. */
  marker?: Token['marker'];
  decimalCount?: TagCurrency['decimalCount'];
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
const readWhole = (text: string) => [Number(getDigits(text)) * 100];

const readPrinted: AmountReader = (text, currency) => [
  readPrintedAmount(text, currency) ?? 0,
];

const readCentsOrWhole: AmountReader = (
  text,
  { raisedCentsPattern, hasRaisedTenths },
) => {
  if (hasRaisedTenths && text.length === 3) {
    return [...readCents(`${text}0`), ...readWhole(text)];
  }
  const values = [...readCents(text), ...readWhole(text)];
  return raisedCentsPattern.test(text) ? values : values.reverse();
};

/** After the decimal mark, a third digit is a misread "€" or "*", or a tenth of a cent. */
const readThousandsOrCents: AmountReader = (text, { decimalDelimiter }) => {
  const values = [...readWhole(text), ...readCents(text.slice(0, -1))];
  return text.includes(decimalDelimiter) ? values.reverse() : values;
};

const GROUPED = `(?:${GROUPED_INTEGER})`;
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
const getAmountForms = createLazyValue(() => [
  // "902.191.79": an item number, since one mark cannot both group and separate.
  createForm('\\d+([.,])\\d{3}\\1(?!00|9)\\d\\d', () => [], { weight: 0 }),
  // "85p", "99¢"
  createForm('[.,]?\\d\\d?', readCents, { marker: 'subunit', weight: 1 }),
  // "49.8p": only unit prices have fractions of a cent.
  createForm(
    '\\d+[.,]\\d',
    text => [Math.round(Number(getDigits(text)) / 10)],
    { marker: 'subunit', weight: 0 },
  ),
  // "1.9960", a Canadian unit price
  createForm('\\d{1,2}[.,]\\d{4}', text => readCents(text.slice(0, -2)), {
    decimalCount: 2,
    weight: 0,
  }),
  // "4.850 DT", "0.475"
  createForm('\\d{0,4}[.,]\\d{3}', readPrinted, { decimalCount: 3, weight: 1 }),
  // "4850", "475": millimes or fils
  createForm(
    '\\d{2,4}[05]',
    (text, currency) => readPrinted(text.replace(/\d{3}$/, '.$&'), currency),
    {
      decimalCount: 3,
      weight: 0.8,
      minProminence: 1.2,
    },
  ),
  // "322.92": a yen price with tax, but more often a date or a measure.
  createForm(`${INTEGER}[.,]\\d\\d`, readCents, {
    decimalCount: 0,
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
  createForm(`${INTEGER}:\\d\\d`, readCents, {
    decimalCount: 2,
    weight: 1,
    minProminence: 1,
  }),
  // ".99"
  createForm('[.,]\\d\\d', readCents, { weight: 0.7, minProminence: 1 }),
  // "$12.9"
  createForm(`${INTEGER}[.,]\\d`, readPrinted, {
    marker: 'currency',
    weight: 0.7,
  }),
  // "12.9"
  createForm(`${INTEGER}[.,]\\d`, readPrinted, {
    decimalCount: 2,
    weight: 0.5,
    minProminence: 1.5,
  }),

  // "¥250", "Rp 12.500"
  createForm(INTEGER, readWhole, {
    decimalCount: 0,
    marker: 'currency',
    weight: 1,
  }),
  // "1,980"
  createForm(GROUPED, readWhole, { decimalCount: 0, weight: 1 }),
  // "298", "12500": a typical price ending needs less prominence.
  createForm('[1-9]\\d80?|[1-9]\\d{1,3}00', readWhole, {
    decimalCount: 0,
    weight: 0.8,
    minProminence: 1,
  }),
  // "231"
  createForm('[1-9]\\d{2,3}|[1-9]\\d{3,4}0', readWhole, {
    decimalCount: 0,
    weight: 0.75,
    minProminence: 1.2,
  }),
  // "98"
  createForm('[3-9]\\d', readWhole, {
    decimalCount: 0,
    weight: 0.6,
    minProminence: 1.8,
  }),
  // The remaining forms need a currency with cents.
  createForm('.*', () => [], { decimalCount: 0, weight: 0 }),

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
]);

export function isInScanRange(
  valueMinor: MinorAmount,
  { fractionDigits }: TagCurrency,
): boolean {
  const { min, max } = SCAN_RANGES_MINOR[fractionDigits];
  return valueMinor >= min && valueMinor <= max;
}

/** Returns null when `token` has no value within the scan range. */
export function readAmount(
  token: Pick<Token, 'text' | 'marker'>,
  currency: TagCurrency,
): { form: AmountForm; valuesMinor: MinorAmount[] } | null {
  const form = getAmountForms().find(
    ({
      pattern,
      marker = token.marker,
      decimalCount = currency.decimalCount,
    }) =>
      marker === token.marker &&
      decimalCount === currency.decimalCount &&
      pattern.test(token.text),
  );
  const valuesMinor = form
    ?.readValues(token.text, currency)
    .filter(value => isInScanRange(value, currency));
  return form && valuesMinor?.length ? { form, valuesMinor } : null;
}

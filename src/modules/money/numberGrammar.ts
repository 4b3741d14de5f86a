import { createLazyValue } from '../createLazyValue';
import { compilePhrases } from '../vocabulary/phrases';
import { CURRENCY_SIGNS, hasThreeDecimals } from './currencyMarkers';
import { ExactDecimal, toMinorAmount } from './minorUnits';
import type { AmountSyntax, DecimalDelimiter, MinorAmount } from './types';

/** Groups of three, or the Indian form 1,25,000, with one mark throughout. */
export const GROUPED_INTEGER = `[1-9]\\d{0,2}(?:${['\\.', ',', "'", ' ']
  .map(mark => `(?:${mark}\\d{3})+|(?:${mark}\\d\\d)+${mark}\\d{3}`)
  .join('|')})`;

const WHOLE_INTEGER = new RegExp(`^(?:\\d*|${GROUPED_INTEGER})$`);
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const TRAILING_FRACTION = /^(.*)([.,])(\d*)$/;
const PROPER_FRACTION = /^(?:(\d+) )?([1-9]\d?) ?\/ ?(\d\d?)$/;
/** Takes a date or an item number whole, so that no part of it reads as an amount. */
const NUMBER = /(?:(?<![A-Za-z\d.,])[.,])?\d+(?:[.,'-]\d+|:\d\d(?![.,]?\d))*/g;

const NOTATIONS: [pattern: RegExp, replacement: string][] = [
  // "1€99", "1€,99", "1 € 99". "¤" stands for any currency marker.
  [
    /(?<![\d.,])(\d{1,4})(?:[.,]?([€¤])[.,]?| ([€¤]) ?[.,]| ?([€¤]) (?=\d\d$))(\d\d)(?![.,]?\d)/g,
    '$1.$5$2$3$4',
  ],
  // "1.250,-", whose cents need the other mark
  [/(\d\.\d{3}) ?[.,:/] ?-{1,2}(?! ?[\d-])/g, '$1,00'],
  // "25,-", "25:-", "1,250/-"
  [/(\d) ?[.,:/] ?-{1,2}(?! ?[\d-])/g, '$1.00'],
];

/** "1 299,00" and "12 990 Kč", unlike the count and the size in "2 500 g". */
const getSpacedIntegerPattern = createLazyValue(() => {
  const marker = `(?:[${CURRENCY_SIGNS}]|${compilePhrases(['{currency}'])})`;
  return new RegExp(
    `(?<![^ (${CURRENCY_SIGNS}])[1-9]\\d{0,2}(?: \\d{3}){1,3}(?=$| ?${marker}|[.,:](?:\\d|$))`,
    'gi',
  );
});

export function getOtherMark(mark: DecimalDelimiter): DecimalDelimiter {
  return mark === '.' ? ',' : '.';
}

/** Rewrites the amounts in `text` as digits and marks without spaces. */
export function normalizeNotation(text: string): string {
  return NOTATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).replace(getSpacedIntegerPattern(), digits => digits.replace(/ /g, "'"));
}

/** Finds the runs of digits and marks in `normalizeNotation` output. */
export function findNumbers(text: string): { text: string; index: number }[] {
  return Array.from(text.matchAll(NUMBER), match => ({
    text: match[0],
    index: match.index ?? 0,
  }));
}

function readInteger(text: string): string | null {
  return WHOLE_INTEGER.test(text) ? text.replace(/\D/g, '') : null;
}

/**
 * Returns decimal text with `.` and no grouping, or null for malformed text.
 * `thousandsMarks` are those that group digits in the ambiguous form "1.234".
 */
export function readDecimal(text: string, thousandsMarks = ''): string | null {
  if (!/\d/.test(text)) {
    return null;
  }
  const ambiguousMark = AMBIGUOUS_NUMBER.exec(text)?.[1];
  const wholeNumber = readInteger(text);
  if (
    wholeNumber &&
    (!ambiguousMark || thousandsMarks.includes(ambiguousMark))
  ) {
    return wholeNumber;
  }
  const [, integerText = '', mark = '', fraction] =
    TRAILING_FRACTION.exec(text) ?? [];
  // One mark cannot both group and separate: "902.191.79" is an item number.
  const integer = integerText.includes(mark) ? null : readInteger(integerText);
  return integer === null ? null : `${integer || 0}.${fraction || 0}`;
}

/** "1 1/2" gives "1.5". Null for "11/2", which is as likely to be that without its space. */
export function readFraction(text: string): string | null {
  const [, integer = 0, numerator = 0, denominator = 0] =
    PROPER_FRACTION.exec(text) ?? [];
  return Number(numerator) < Number(denominator)
    ? ExactDecimal.div(numerator, denominator).plus(integer).toFixed()
    : null;
}

/** The marks that group digits in an amount of the ambiguous form "1.234". */
export function getThousandsMarks(syntax: AmountSyntax): string {
  if (syntax.fractionDigits === 0) {
    return '.,';
  }
  return hasThreeDecimals(syntax) ? '' : getOtherMark(syntax.decimalDelimiter);
}

/**
 * Reads digits and marks as minor units, rounded half up. "1,250" is 1250.00 with
 * delimiter "." or without cents, and 1.25 with delimiter "," or in Kuwait.
 */
export function readPrintedAmount(
  text: string,
  syntax: AmountSyntax,
): MinorAmount | null {
  const decimalText = readDecimal(text, getThousandsMarks(syntax));
  return decimalText === null ? null : toMinorAmount(decimalText);
}

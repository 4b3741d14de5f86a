import { isCurrencyMarker, isMinorUnitMarker } from './currencyMarkers';
import {
  AMOUNT_DECIMALS,
  MAX_AMOUNT_MINOR,
  MAX_PERCENT,
  MAX_QUANTITY,
  MIN_QUANTITY,
  PERCENT_DECIMALS,
  QUANTITY_DECIMALS,
} from './limits';
import { ExactDecimal, toDecimalText, toMinorAmount } from './minorUnits';
import { getGroupingMark, normalizeNumerals } from './numerals';
import type { AmountSyntax, ParsedNumber } from './types';

interface NumberRules {
  min: number;
  max: number;
  maxDecimals: number;
  /** Marks that group thousands in the ambiguous form "1.234". */
  groupingMarks: string;
}

/** Longer than any amount with its marker; bounds the regular expressions' work. */
const MAX_TEXT_LENGTH = 64;
/** Groups of three, or the Indian form 1,25,000, with one separator throughout. */
const GROUPED_INTEGER =
  /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const TRAILING_FRACTION = /^(.*)[.,](\d*)$/;
/** Sign, marker, number, marker. A marker can contain dots: "د.إ", ".د.ب". */
const MARKED_NUMBER = /^(-?) ?(\D*?) ?(-? ?[.,]?\d(?:.*\d)?[.,]?) ?(\D*)$/;
/** A dot after letters ends an abbreviation: "Rs.50" is 50 and "$.50" is 0.50. */
const ABBREVIATION_DOT = /^(\D*[A-Za-z\u00c0-\u04ff\u0620-\u06ff/]\.)(?=\d)/;

function readInteger(text: string): string | null {
  return /^\d*$/.test(text) || GROUPED_INTEGER.test(text)
    ? text.replace(/\D/g, '')
    : null;
}

/** Returns decimal text with `.` and no grouping, or null for malformed text. */
function readDecimal(text: string, groupingMarks: string): string | null {
  if (!/\d/.test(text)) {
    return null;
  }
  const ambiguousMark = AMBIGUOUS_NUMBER.exec(text)?.[1];
  const wholeNumber = readInteger(text);
  if (
    wholeNumber &&
    (!ambiguousMark || groupingMarks.includes(ambiguousMark))
  ) {
    return wholeNumber;
  }
  const [, integerText, fraction] = TRAILING_FRACTION.exec(text) ?? [];
  const integer = integerText === undefined ? null : readInteger(integerText);
  return integer === null ? null : `${integer || 0}.${fraction || 0}`;
}

function normalizeText(text: string): string {
  return normalizeNumerals(text).replace(/\s+/g, ' ').trim();
}

function parseNumber(text: string, rules: NumberRules): ParsedNumber {
  if (text === '') {
    return { error: 'empty' };
  }
  const decimalText =
    text.length > MAX_TEXT_LENGTH
      ? null
      : readDecimal(text.replace(/^- ?/, ''), rules.groupingMarks);
  if (decimalText === null) {
    return { error: 'unreadable' };
  }
  if (text.startsWith('-')) {
    return { error: 'negative' };
  }
  // Trailing zeros count: with two decimals, "1.500" could mean 1.5 or 1500.
  if ((decimalText.split('.')[1]?.length ?? 0) > rules.maxDecimals) {
    return { error: 'tooManyDecimals' };
  }
  const value = new ExactDecimal(decimalText);
  return value.lessThan(rules.min) || value.greaterThan(rules.max)
    ? { error: 'outOfRange' }
    : { value: value.toNumber() };
}

/** Removes the symbol as `formatAmount` writes it, even one such as ",-" or "/=". */
function removeCurrencySymbol(text: string, currencySymbol: string): string {
  if (text.endsWith(` ${currencySymbol}`)) {
    return text.slice(0, -currencySymbol.length - 1);
  }
  const [, prefix, number = text] = /^(\D*[^\d ]) ?(\d.*)$/.exec(text) ?? [];
  return prefix === currencySymbol && !/^[.,-]$/.test(prefix) ? number : text;
}

/**
 * Returns the number in major units, or `text` unchanged when it has an affix
 * that is not a currency marker.
 */
function removeCurrencyMarkers(text: string, currencySymbol: string): string {
  const match =
    text.length > MAX_TEXT_LENGTH
      ? null
      : MARKED_NUMBER.exec(text.replace(ABBREVIATION_DOT, '$1 '));
  const [, sign = '', prefix = '', number = text, suffix = ''] = match ?? [];
  if (isMinorUnitMarker(suffix, currencySymbol)) {
    return prefix === '' && /^\d+$/.test(number)
      ? sign + toDecimalText(Number(number))
      : text;
  }
  const hasOnlyMarkers = [prefix, suffix].every(
    affix => !affix || isCurrencyMarker(affix, currencySymbol),
  );
  return hasOnlyMarkers ? sign + number : text;
}

/**
 * Reads typed or pasted text as minor units. Either decimal mark is accepted;
 * "$1,234.56", "1.234,56 €" and "1 234,56" all give 123456.
 */
export function parseAmount(text: string, syntax: AmountSyntax): ParsedNumber {
  const number = removeCurrencyMarkers(
    // "25,-" has zero cents; "25:-" and "25/-" end a whole amount.
    removeCurrencySymbol(normalizeText(text), syntax.currencySymbol)
      .replace(/(\d[.,])-{1,2}(?![\d-])/, (_, digits) => `${digits}00`)
      .replace(/(\d)[:/]-$/, '$1'),
    syntax.currencySymbol,
  );
  const result = parseNumber(number, {
    min: 0,
    max: MAX_AMOUNT_MINOR / 100,
    maxDecimals: AMOUNT_DECIMALS,
    groupingMarks:
      syntax.fractionDigits === 0
        ? '.,'
        : getGroupingMark(syntax.decimalDelimiter),
  });
  return result.error ? result : { value: toMinorAmount(result.value) };
}

/** Either mark is decimal: "0.750" and "0,750" both give 0.75. */
export function parseQuantity(text: string): ParsedNumber {
  return parseNumber(normalizeText(text), {
    min: MIN_QUANTITY,
    max: MAX_QUANTITY,
    maxDecimals: QUANTITY_DECIMALS,
    groupingMarks: '',
  });
}

export function parsePercent(text: string): ParsedNumber {
  return parseNumber(normalizeText(text).replace(/^% ?| ?%$/, ''), {
    min: 0,
    max: MAX_PERCENT,
    maxDecimals: PERCENT_DECIMALS,
    groupingMarks: '',
  });
}

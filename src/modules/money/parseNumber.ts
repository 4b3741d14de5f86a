import { collapseSpaces, normalizeCharacters } from '../text/foldText';
import {
  hasThreeDecimals,
  isCurrencyMarker,
  isMinorUnitMarker,
} from './currencyMarkers';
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
import {
  getThousandsMarks,
  normalizeNotation,
  readDecimal,
  readFraction,
} from './numberGrammar';
import type { AmountSyntax, ParsedNumber } from './types';

interface NumberRules {
  min: number;
  max: number;
  maxDecimals: number;
  /** Marks that group thousands in the ambiguous form "1.234". */
  thousandsMarks: string;
}

/** Longer than any amount with its marker; bounds the regular expressions' work. */
export const MAX_NUMBER_TEXT_LENGTH = 64;
/** Sign, marker, number, marker. A marker can contain dots: "د.إ", ".د.ب". */
const MARKED_NUMBER = /^(-?) ?(\D*?) ?(-? ?[.,]?\d(?:.*\d)?[.,]?) ?(\D*)$/;
/** A dot after letters ends an abbreviation: "Rs.50" is 50 and "$.50" is 0.50. */
const ABBREVIATION_DOT = /^(\D*[A-Za-z\u00c0-\u04ff\u0620-\u06ff/]\.)(?=\d)/;

function normalizeText(text: string): string {
  return collapseSpaces(normalizeCharacters(text));
}

/** `text` is `normalizeCharacters` output with single spaces. */
export function parseNumber(text: string, rules: NumberRules): ParsedNumber {
  if (text === '') {
    return { error: 'empty' };
  }
  const decimalText =
    text.length > MAX_NUMBER_TEXT_LENGTH
      ? null
      : readDecimal(text.replace(/^- ?/, ''), rules.thousandsMarks);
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
    text.length > MAX_NUMBER_TEXT_LENGTH
      ? null
      : MARKED_NUMBER.exec(text.replace(ABBREVIATION_DOT, '$1 '));
  const [, sign = '', prefix = '', number = text, suffix = ''] = match ?? [];
  if (isMinorUnitMarker(suffix, currencySymbol)) {
    return prefix === '' && /^\d+$/.test(number)
      ? sign + toDecimalText(Number(number))
      : text;
  }
  // "50k" is fifty thousand, also where the currency symbol is "K".
  if (suffix === 'k' && currencySymbol !== 'k') {
    return text;
  }
  const hasOnlyMarkers = [prefix, suffix].every(
    affix => !affix || isCurrencyMarker(affix, currencySymbol),
  );
  return hasOnlyMarkers ? sign + number : text;
}

/** The most digits after a mark that are a fraction in a typed amount. */
export function getTypedDecimals(syntax: AmountSyntax): number {
  return syntax.fractionDigits > 0 && hasThreeDecimals(syntax)
    ? 3
    : syntax.fractionDigits;
}

/** Without cents a fraction is still accepted, so that a stored one can be saved again. */
export function getMaxDecimals(syntax: AmountSyntax): number {
  return Math.max(getTypedDecimals(syntax), AMOUNT_DECIMALS);
}

/**
 * Reads typed or pasted text as minor units. Either decimal mark is accepted;
 * "$1,234.56", "1.234,56 €" and "1 234,56" all give 123456.
 */
export function parseAmount(text: string, syntax: AmountSyntax): ParsedNumber {
  const symbol = normalizeText(syntax.currencySymbol);
  const number = removeCurrencyMarkers(
    normalizeNotation(removeCurrencySymbol(normalizeText(text), symbol)),
    symbol,
  );
  const result = parseNumber(number, {
    min: 0,
    max: MAX_AMOUNT_MINOR / 100,
    maxDecimals: getMaxDecimals(syntax),
    thousandsMarks: getThousandsMarks(syntax),
  });
  return result.error ? result : { value: toMinorAmount(result.value) };
}

/** Either mark is decimal: "0.750", "0,750", "3/4" and "¾" all give 0.75. */
export function parseQuantity(typedText: string): ParsedNumber {
  const text = normalizeText(typedText);
  const fraction = readFraction(text);
  const number = fraction
    ? new ExactDecimal(fraction).toFixed(QUANTITY_DECIMALS)
    : text;
  return parseNumber(number, {
    min: MIN_QUANTITY,
    max: MAX_QUANTITY,
    maxDecimals: QUANTITY_DECIMALS,
    thousandsMarks: '',
  });
}

export function parsePercent(
  text: string,
  maxDecimals = PERCENT_DECIMALS,
): ParsedNumber {
  return parseNumber(normalizeText(text).replace(/^% ?| ?%$/, ''), {
    min: 0,
    max: MAX_PERCENT,
    maxDecimals,
    thousandsMarks: '',
  });
}

import {
  CURRENCY_SIGNS,
  isCurrencyMarker,
  isLocalCurrencyMarker,
  isMinorUnitMarker,
} from '../money/currencyMarkers';
import { findNumbers } from '../money/numberGrammar';
import type { AmountSyntax } from '../money/types';
import type { AmountContext } from './amountContext';

export interface MarkedAmount extends AmountContext {
  /** The number with its currency marker. */
  text: string;
  startIndex: number;
  endIndex: number;
  isLocalCurrency: boolean;
}

interface Candidate extends MarkedAmount {
  markerIndex: number;
  /** Decides which of two numbers owns the marker between them: "2 $4.99". */
  score: number;
}

interface NumberToken extends AmountContext {
  digits: string;
  index: number;
}

const CONTEXT_LENGTH = 40;
const CENTS = /[.,]\d\d$/;

/** A character class of the Latin, Greek, Cyrillic, Hebrew, Arabic and Thai letters. */
const LETTERS =
  'A-Za-z\\u00c0-\\u024f\\u0370-\\u052f\\u05d0-\\u06ff\\u0e01-\\u0e3a';
const SIGN = `[${CURRENCY_SIGNS}]`;
const WORD = `[${LETTERS}]+(?:\\.[${LETTERS}]+)?`;
/** Each pattern captures the marker and the gap between it and the number. */
const PREFIX_PATTERNS = [
  new RegExp(`((?:\\b[A-Z]{1,3})?${SIGN})( ?|\\.)$`),
  new RegExp(`(?:^|[^\\d${LETTERS}-])(${WORD}/?\\.?)( ?)$`),
];
const SUFFIX_PATTERNS = [
  new RegExp(`^( ?)((?:[A-Z]{1,3})?${SIGN})`),
  new RegExp(`^( ?)(${WORD})(?![\\d${LETTERS}])`),
];
const MAJOR_UNIT_SIGNS: Partial<Record<string, string>> = { '¢': '$', p: '£' };
/** These signs never precede their number, and they also end words: "공원 3". */
const SUFFIX_ONLY_SIGN = /[元円원]/;
/** Text that makes the digits after it the end of a longer token: "B12", ".50". */
const TOKEN_START = /([a-z]|(^|\s)[.,])$/i;

function matchFirst(patterns: RegExp[], text: string): string[] {
  return patterns.map(pattern => pattern.exec(text)).find(Boolean) ?? [];
}

function isSuffixMarker(
  digits: string,
  marker: string,
  currencySymbol: string,
): boolean {
  // Except in "85p", one Latin letter after a number is a unit: "2 L", "1080p".
  return /^[a-z]?$/i.test(marker)
    ? digits.length <= 2 && isMinorUnitMarker(marker, currencySymbol)
    : isCurrencyMarker(marker, currencySymbol);
}

function calculateScore(digits: string, gap: string): number {
  return (gap === ' ' ? 0 : 2) + (CENTS.test(digits) ? 1 : 0);
}

function readPrefixed(
  { digits, index, before, after }: NumberToken,
  syntax: AmountSyntax,
): Candidate | null {
  const [, marker = '', gap = ''] = matchFirst(PREFIX_PATTERNS, before);
  const prefixLength = marker.length + gap.length;
  return marker !== '' &&
    isCurrencyMarker(marker, syntax.currencySymbol) &&
    !SUFFIX_ONLY_SIGN.test(marker)
    ? {
        text: marker + gap + digits,
        startIndex: index - prefixLength,
        endIndex: index + digits.length,
        before: before.slice(0, -prefixLength),
        after,
        isLocalCurrency: isLocalCurrencyMarker(marker, syntax),
        markerIndex: index - prefixLength,
        score: calculateScore(digits, gap),
      }
    : null;
}

function readSuffixed(
  { digits, index, before, after }: NumberToken,
  syntax: AmountSyntax,
): Candidate | null {
  const [, gap = '', marker = ''] = matchFirst(SUFFIX_PATTERNS, after);
  const suffixLength = gap.length + marker.length;
  return isSuffixMarker(digits, marker, syntax.currencySymbol) &&
    !TOKEN_START.test(before)
    ? {
        text: digits + gap + marker,
        startIndex: index,
        endIndex: index + digits.length + suffixLength,
        before,
        after: after.slice(suffixLength),
        isLocalCurrency: isLocalCurrencyMarker(
          MAJOR_UNIT_SIGNS[marker] ?? marker,
          syntax,
        ),
        markerIndex: index + digits.length + gap.length,
        score: calculateScore(digits, gap),
      }
    : null;
}

function findNumberTokens(text: string): NumberToken[] {
  return findNumbers(text).map(({ text: digits, index }) => {
    const endIndex = index + digits.length;
    return {
      digits,
      index,
      before: text.slice(Math.max(0, index - CONTEXT_LENGTH), index),
      after: text.slice(endIndex, endIndex + CONTEXT_LENGTH),
    };
  });
}

/** Returns the numbers in `text` that are adjacent to a currency marker. */
export function findMarkedAmounts(
  text: string,
  syntax: AmountSyntax,
): MarkedAmount[] {
  const candidates = findNumberTokens(text)
    .flatMap(token => [
      readPrefixed(token, syntax),
      readSuffixed(token, syntax),
    ])
    .filter(candidate => candidate !== null);
  return candidates.filter(
    ({ markerIndex, score }, index) =>
      ![candidates[index - 1], candidates[index + 1]].some(
        other => other?.markerIndex === markerIndex && other.score > score,
      ),
  );
}

import {
  groupDigits,
  selectGrouping,
  type GroupingFormat,
} from './digitGrouping';
import { toDecimalText } from './minorUnits';
import type {
  AmountSyntax,
  CurrencyFormat,
  DecimalDelimiter,
  MinorAmount,
} from './types';

type DigitFormat = Pick<AmountSyntax, 'decimalDelimiter' | 'fractionDigits'>;

const NO_BREAK_SPACE = '\u00a0';
/** Latin, Greek or Cyrillic abbreviations such as "Rp" and "kr." precede a space. */
const ABBREVIATION_END = /[A-Za-z\u00c0-\u04ff.]$/;

/** Formats a quantity or a percentage: value=0.75, delimiter="," gives "0,75". */
export function formatDecimal(
  value: number | string,
  delimiter: DecimalDelimiter,
): string {
  return String(value).replace('.', delimiter);
}

/** No symbol and no grouping. With fractionDigits=0 a non-zero fraction is kept. */
export function formatPlainAmount(
  amountMinor: MinorAmount,
  { decimalDelimiter, fractionDigits }: DigitFormat,
): string {
  const text = toDecimalText(amountMinor);
  return formatDecimal(
    fractionDigits === 0 ? text.replace(/\.00$/, '') : text,
    decimalDelimiter,
  );
}

export function formatGroupedAmount(
  amountMinor: MinorAmount,
  format: DigitFormat & GroupingFormat,
): string {
  return groupDigits(formatPlainAmount(amountMinor, format), format);
}

/** "€1,234.50", "Rp 1.250.000", "3,49 €", "−€0.50". */
export function formatAmount(
  amountMinor: MinorAmount,
  format: CurrencyFormat,
): string {
  if (amountMinor < 0) {
    return `−${formatAmount(-amountMinor, format)}`;
  }
  const { currencySymbol, symbolPosition } = format;
  const digits = formatGroupedAmount(amountMinor, format);
  if (symbolPosition === 'after') {
    return `${digits}${NO_BREAK_SPACE}${currencySymbol}`;
  }
  const gap = ABBREVIATION_END.test(currencySymbol) ? NO_BREAK_SPACE : '';
  return `${currencySymbol}${gap}${digits}`;
}

/** Ends at millions, because "billion" differs between languages. */
const MAGNITUDES = { M: 1e6, k: 1e3 };
const LAKH_MAGNITUDES = { Cr: 1e7, L: 1e5, k: 1e3 };

/** Without a symbol, for chart labels: "214", "1.3k", "25M", or in India "2.5L". */
export function abbreviateAmount(
  amountMinor: MinorAmount,
  format: GroupingFormat,
): string {
  const magnitudes = Object.entries(
    selectGrouping(format).usesLakhs ? LAKH_MAGNITUDES : MAGNITUDES,
  );
  function scaleAmount(amount: number) {
    const [suffix = '', factor = 1] =
      magnitudes.find(([, magnitude]) => amount >= magnitude) ?? [];
    const value = amount / factor;
    return { suffix, factor, value: Number(value.toFixed(value < 10 ? 1 : 0)) };
  }
  // Rounding can reach the next magnitude: 999.5 is "1k".
  const rounded = scaleAmount(amountMinor / 100);
  const { value, suffix } = scaleAmount(rounded.value * rounded.factor);
  return (
    groupDigits(formatDecimal(value, format.decimalDelimiter), format) + suffix
  );
}

import { toDecimalText } from './minorUnits';
import { getOtherMark } from './numberGrammar';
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
  format: DigitFormat,
): string {
  return formatPlainAmount(amountMinor, format).replace(
    /\B(?=(\d{3})+(?!\d))/g,
    getOtherMark(format.decimalDelimiter),
  );
}

/** Formats a non-negative amount: "€1,234.50", "Rp 1.250.000", "3,49 €". */
export function formatAmount(
  amountMinor: MinorAmount,
  format: CurrencyFormat,
): string {
  const { currencySymbol, symbolPosition } = format;
  const digits = formatGroupedAmount(amountMinor, format);
  if (symbolPosition === 'after') {
    return `${digits}${NO_BREAK_SPACE}${currencySymbol}`;
  }
  const gap = ABBREVIATION_END.test(currencySymbol) ? NO_BREAK_SPACE : '';
  return `${currencySymbol}${gap}${digits}`;
}

const MAGNITUDE_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** At most three digits and no symbol, for chart labels: "214", "1.3k", "25M". */
export function formatCompactAmount(
  amountMinor: MinorAmount,
  delimiter: DecimalDelimiter,
): string {
  let value = amountMinor / 100;
  let magnitude = 0;
  while (value >= 999.5 && magnitude < MAGNITUDE_SUFFIXES.length - 1) {
    value /= 1000;
    magnitude += 1;
  }
  const digits = Number(value.toFixed(value < 10 ? 1 : 0));
  return formatDecimal(digits, delimiter) + MAGNITUDE_SUFFIXES[magnitude];
}

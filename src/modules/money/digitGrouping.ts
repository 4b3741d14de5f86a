import { normalizeCharacters } from '../text/foldText';
import { getOtherMark } from './numberGrammar';
import type { CurrencyFormat, DigitGrouping } from './types';

export type GroupingFormat = Pick<
  CurrencyFormat,
  'decimalDelimiter' | 'digitGrouping'
>;

/** Reads formatted samples, because Hermes has no `formatToParts` on iOS. */
export function readDigitGrouping(languageTag: string): DigitGrouping {
  const numberFormat = new Intl.NumberFormat(languageTag);
  const formatSample = (value: number) =>
    normalizeCharacters(numberFormat.format(value));
  const [, leadingDigits, groupingMark = '', decimalMark = ''] =
    /(\d+)(\D)456(\D)5$/.exec(formatSample(123456.5)) ?? [];
  return {
    decimalMark,
    groupingMark: groupingMark.replace("'", '’'),
    usesLakhs: leadingDigits === '23',
    minDigitCount: formatSample(1234) === '1234' ? 5 : 4,
  };
}

/** The locale's grouping where its decimal mark is the delimiter, else threes with the other mark. */
export function selectGrouping({
  decimalDelimiter,
  digitGrouping,
}: GroupingFormat): DigitGrouping {
  return digitGrouping?.decimalMark === decimalDelimiter
    ? digitGrouping
    : {
        decimalMark: decimalDelimiter,
        groupingMark: getOtherMark(decimalDelimiter),
        usesLakhs: false,
        minDigitCount: 4,
      };
}

/** Groups the first run of digits in `text`. */
export function groupDigits(text: string, format: GroupingFormat): string {
  const { groupingMark, usesLakhs, minDigitCount } = selectGrouping(format);
  const boundaries = usesLakhs ? /\B(?=(\d\d)*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  return text.replace(/\d+/, digits =>
    digits.length < minDigitCount
      ? digits
      : digits.replace(boundaries, groupingMark),
  );
}

import { normalizeNotation } from '../../money/numberGrammar';
import { collapseSpaces, normalizeCharacters } from '../../text/foldText';

/** Longer than a printed row; bounds the work of every regular expression. */
const MAX_TEXT_LENGTH = 160;
/** An amount in which O, I or l may stand for a digit: "1O.OO", "EURO.0O". */
const LETTERED_AMOUNT =
  /(?:(?<![A-Za-z])[OoIl]|(?<=EUR)O|\d)[\dOo]{0,3}[.,][\dOoIl]{2}(?![a-zZ]|\d\d)/g;

const REPAIRS: [RegExp, string][] = [
  // "1, 15", "17 ,76", "1..99", "1·99"
  [/(?<![\d.,])(\d{1,4}) ?([.,])[.,]? ?(\d\d)(?![\d%]|[.,]\d)/g, '$1$2$3'],
  [/(\d)[·;。](\d\d)(?!\d)/g, '$1.$2'],
  // A unit price joined to the amount: "7,997,99", "x7.997,99"
  [/(\d([.,])\d\d)(\d{1,4}\2\d\d)(?![.,]?\d)/g, '$1 $3'],
  [/([x*@] ?\d{1,3}[.,]\d\d)(\d{1,2}[.,]\d\d)(?=\D*$)/gi, '$1 $2'],
  // A currency sign that is a letter or read as one: "-R9.00", "-S0.80", "-f1.50"
  [/(?<![^ ])(-?)[SsEfR](?=\d+[.,]\d\d)/g, '$1'],
  // Noise before the amount: ".3.49"
  [/(?<![^ ])[.,](?=\d{1,3}[.,]\d\d(?![.,]?\d))/g, ''],
  // A minus read as a similar character: "~0.50", "0.50一"
  [/(?<![^ ])[~一](?=\d+[.,]\d\d)|(?<=[.,]\d\d)[~一]/g, '-'],
  // A numeric flag after a trailing minus: "0.50-1"
  [/((?<![\d.,])\d*[.,]\d\d-)(\d)$/, '$1 $2'],
  // "1.751b" is 1.75 lb.
  [/(\d\.\d\d) ?[1I]b/g, '$1 lb'],
  // A hyphen that joins an amount to an earlier number: "0,50-1,00"
  [/(\d)(-\d{1,3}[.,]\d\d)(?![.,]?\d)/g, '$1 $2'],
  // Leaders: "TOTAL......5.00"
  [/[._=-]{3,}/g, ' '],
];

/** Undoes the usual recognition errors in and around amounts. */
export function repairText(text: string): string {
  const plainText = collapseSpaces(
    normalizeCharacters(text.slice(0, MAX_TEXT_LENGTH)),
  ).replace(LETTERED_AMOUNT, amount =>
    /\d/.test(amount)
      ? amount.replace(/o/gi, '0').replace(/[Il]/g, '1')
      : amount,
  );
  return normalizeNotation(
    REPAIRS.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      plainText,
    ),
  ).trim();
}

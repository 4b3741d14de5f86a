import { createLazyValue } from '../../createLazyValue';
import { CURRENCY_SIGNS, hasThreeDecimals } from '../../money/currencyMarkers';
import { MAX_AMOUNT_MINOR } from '../../money/limits';
import {
  findNumbers,
  GROUPED_INTEGER,
  readPrintedAmount,
} from '../../money/numberGrammar';
import type { AmountSyntax, MinorAmount } from '../../money/types';
import { compilePhrases, expandTerms } from '../../vocabulary/phrases';
import type { Row } from './types';

type RowAmounts = Pick<
  Row,
  'label' | 'amountMinor' | 'variantsMinor' | 'amountsMinor' | 'isUnitPrice'
> & {
  /** The index in the text at which the last amount ends. */
  endIndex: number;
};

const WITH_CENTS = /^[\d.,']{0,9}[.,]\d\d$/;
const WITH_THREE_DECIMALS = /^\d{1,4}[.,]\d{3}$/;
const WHOLE_AMOUNT = new RegExp(`^(?:0|[1-9]\\d{0,6}|${GROUPED_INTEGER})$`);
/** Tax flags, a currency or a department after an amount: " B", " N F", " GPMRJ", "€ 11", " 22%". */
const FLAGS =
  /^(?:[^A-Za-z\d]*(?:(?:[A-Za-z]{1,4}|[B-DF-HJ-NP-TV-Z]{5,6})(?![A-Za-z])|\d{1,2}(?:[.,]\d\d? ?%)?(?![.,]?\d))){0,3}[^A-Za-z\d]*$/;
/** An amount with a lost or misread mark, or joined to a numeric flag: "599", "5:99", "5,9", "5,9911". */
const MALFORMED_AMOUNT =
  /(?<![\d.,:/])(-?)(?:(\d{0,3})[ :'-]?(\d\d)|(\d{1,3})[.,] ?(\d) ?(?:(\d)\d{0,2})?)(-?)(?: ?[A-Za-z*€]{1,2})?$/;

const getPatterns = createLazyValue(() => {
  const currency = `(?:r?[${CURRENCY_SIGNS}]|${compilePhrases(['{currency}'])})`;
  const compile = (source: string) => new RegExp(expandTerms(source), 'i');
  return {
    prefix: compile(`[(<]?-? ?(?:${currency} ?)?-?$`),
    negativeSuffix: compile(`^ ?(?:${currency}|[a-z])? ?-(?![\\d-])|^ ?cr$`),
    nonMoneySuffix: compile(
      // "x 2" follows a unit price, which is money.
      '^ ?(?:%|(?![x\\d])(?:{kilogram}|{pound}|{ounce}|{millilitre}|{nonMoneySuffix})(?![a-z]))',
    ),
    unitPricePrefix: compile(
      '(?:@|(?<![a-z\\d])\\d[\\d.,]{0,6} ?(?:{measure}|{item})?\\.? ?(?:[x*/]|at|{multiBuy}))$',
    ),
    unitPriceSuffix: compile(
      `^ ?${currency}? ?(?:/|{each}(?![a-z])|[x*] ?\\d)`,
    ),
  };
});

/** A third decimal is usually a tax flag or a misread currency sign: "23.806". */
function hasExtraDecimal(number: string, syntax: AmountSyntax): boolean {
  return (
    syntax.fractionDigits === 2 &&
    WITH_THREE_DECIMALS.test(number) &&
    !hasThreeDecimals(syntax)
  );
}

function readAmount(number: string, syntax: AmountSyntax): MinorAmount | null {
  const otherForm =
    syntax.fractionDigits === 2 ? WITH_THREE_DECIMALS : WHOLE_AMOUNT;
  if (!WITH_CENTS.test(number) && !otherForm.test(number)) {
    return null;
  }
  const digits = hasExtraDecimal(number, syntax) ? number.slice(0, -1) : number;
  const amountMinor = readPrintedAmount(digits, syntax);
  return amountMinor !== null && amountMinor <= MAX_AMOUNT_MINOR
    ? amountMinor
    : null;
}

function readMalformedAmount(text: string) {
  const match = MALFORMED_AMOUNT.exec(text);
  if (!match) {
    return { label: text, variantsMinor: [] };
  }
  const [, sign, units, cents, markedUnits, tenths, hundredths, endSign] =
    match;
  const amountMinor = Number(
    cents ? `${units}${cents}` : `${markedUnits}${tenths}${hundredths || 0}`,
  );
  return {
    label: text.slice(0, match.index).trim(),
    variantsMinor: [sign || endSign ? -amountMinor : amountMinor],
  };
}

/** A currency sign read as a digit, or a code joined to the amount, adds leading digits. */
function listShortenedNumbers(number: string): string[] {
  const integerLength = number.length - 3;
  return [1, 2, 3]
    .filter(length => length < integerLength)
    .filter(length => length === integerLength - 1 || integerLength > 4)
    .map(length => number.slice(integerLength - length));
}

/** Reads the amounts of one row of `repairText` output. */
export function readAmounts(text: string, syntax: AmountSyntax): RowAmounts {
  const patterns = getPatterns();
  const amounts = findNumbers(text).flatMap(({ text: number, index }) => {
    const suffix = text.slice(index + number.length);
    const amountMinor = patterns.nonMoneySuffix.test(suffix)
      ? null
      : readAmount(number.replace(/^\d{3,}(?=\d{6}[.,]\d\d$)/, ''), syntax);
    return amountMinor === null ? [] : { number, index, suffix, amountMinor };
  });
  const amountsMinor = amounts.map(amount => amount.amountMinor);
  const lastAmount = amounts[amounts.length - 1];
  if (!lastAmount || !FLAGS.test(lastAmount.suffix)) {
    return {
      ...readMalformedAmount(text),
      amountMinor: null,
      amountsMinor,
      isUnitPrice: false,
      endIndex: text.length,
    };
  }
  const { number, index, suffix, amountMinor } = lastAmount;
  const prefix = patterns.prefix.exec(text.slice(0, index))?.[0] ?? '';
  const label = text.slice(0, index - prefix.length).trim();
  const isNegative =
    prefix.includes('-') ||
    patterns.negativeSuffix.test(suffix) ||
    (/[(<]/.test(prefix) && /^.{0,2}[)>]/.test(suffix));
  const applySign = (value: MinorAmount) => (isNegative ? 0 - value : value);
  return {
    label,
    amountMinor: applySign(amountMinor),
    variantsMinor: listShortenedNumbers(number)
      .flatMap(variant => readAmount(variant, syntax) ?? [])
      .map(applySign),
    amountsMinor,
    isUnitPrice:
      // Fuel is priced to a tenth of a cent.
      hasExtraDecimal(number, syntax) ||
      patterns.unitPricePrefix.test(label) ||
      patterns.unitPriceSuffix.test(suffix),
    endIndex: index + number.length,
  };
}

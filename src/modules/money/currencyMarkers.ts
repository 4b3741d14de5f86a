import currencySymbolMap from 'currency-symbol-map/map';
import { createLazyValue } from '../createLazyValue';
import { foldCase, normalizeCharacters } from '../text/foldText';
import type { AmountSyntax } from './types';

type LocalCurrency = Pick<AmountSyntax, 'currencySymbol' | 'region'>;

/** The content of a regular expression's character class. */
export const CURRENCY_SIGNS = '$¢£¤¥฿֏৳៛﷼元円원\u20a0-\u20c0＄￠￡￥￦';

/** "€", "HK$" and "USD $", but not "k€" and "M$", which multiply the number. */
const SIGN_MARKER = new RegExp(`^(?:[${CURRENCY_SIGNS}]|[A-Z]{2,3} ?\\$)$`);

/** Spellings in everyday use that currency-symbol-map lacks. */
const LOCAL_SPELLINGS: Record<string, string> = {
  AED: 'Dhs',
  ARS: 'AR$',
  AUD: 'A$ AU$',
  BHD: 'BD د.ب',
  CAD: 'C$ CA$',
  CHF: 'Fr SFr',
  CNY: '元 RMB CN¥',
  CRC: '¢',
  CZK: 'Kc',
  EUR: 'euro euros',
  GHS: '₵ ¢ GH¢',
  HKD: 'HK$',
  INR: 'Rs ₨',
  JOD: 'د.ا د.أ',
  JPY: '円 JP¥',
  KRW: '원',
  KWD: 'د.ك',
  LKR: 'Rs',
  LYD: 'ل.د د.ل',
  MXN: 'MX$',
  NPR: 'Rs',
  NZD: 'NZ$',
  OMR: 'RO ر.ع',
  PKR: 'Rs',
  PLN: 'zl',
  RUB: 'руб',
  SAR: 'ر.س',
  SGD: '$',
  THB: 'บาท',
  TND: 'DT',
  TRY: 'TL',
  TWD: '$ 元',
  UAH: 'грн',
  USD: 'US$',
  VND: 'đ',
};

const THREE_DECIMAL_CURRENCIES = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/** Normalized markers that are also words, units, acronyms or model names. */
const AMBIGUOUS_CODE =
  /^(all|amd|ang|bam|bob|btn|che|cop|cup|cve|gel|mad|mop|pen|php|ron|rub|sos|std|svc|top|try)$/;
const AMBIGUOUS_SYMBOL =
  /^([a-z]|ar|bd|br|bs|cf|db|dt|fc|fg|fr|ft|gs|jd|km|kn|ld|le|ls|lt|mk|mt|nu|rf|ro|sm|sucre|um|vt)$/;

function normalizeMarker(marker: string): string {
  return foldCase(normalizeCharacters(marker)).replace(/\.$/, '');
}

const getCurrencyCodesByMarker = createLazyValue(() => {
  const codesByMarker = new Map<string, string[]>();
  for (const [code, symbol] of Object.entries(currencySymbolMap)) {
    const spellings = LOCAL_SPELLINGS[code]?.split(' ') ?? [];
    for (const marker of [code, symbol, ...spellings].map(normalizeMarker)) {
      codesByMarker.set(marker, [...(codesByMarker.get(marker) ?? []), code]);
    }
  }
  return codesByMarker;
});

function findCurrencyCodes(marker: string): string[] {
  return getCurrencyCodesByMarker().get(normalizeMarker(marker)) ?? [];
}

/**
 * The ISO 4217 codes that `currencySymbol` can mean: "$" is MXN in Mexico, and any
 * dollar or peso in Germany. An unknown symbol means the currency of `region`.
 */
export function findLocalCurrencyCodes({
  currencySymbol,
  region,
}: LocalCurrency): string[] {
  const codes = findCurrencyCodes(currencySymbol);
  // A national currency's code begins with the ISO 3166-1 code of its region.
  const regionCodes = (
    codes.length > 0 ? codes : Object.keys(currencySymbolMap)
  ).filter(code => code.slice(0, 2) === region?.toUpperCase());
  return regionCodes.length > 0 ? regionCodes : codes;
}

/** True for dinars and rials of 1,000 subunits. */
export function hasThreeDecimals(currency: LocalCurrency): boolean {
  const codes = findLocalCurrencyCodes(currency);
  return (
    codes.length > 0 &&
    codes.every(code => THREE_DECIMAL_CURRENCIES.includes(code))
  );
}

/** True when `text` is `currencySymbol` or another marker of its currency. */
export function isLocalCurrencyMarker(
  text: string,
  currency: LocalCurrency,
): boolean {
  const marker = normalizeMarker(text);
  const localCodes = findLocalCurrencyCodes(currency);
  return (
    marker === normalizeMarker(currency.currencySymbol) ||
    // "TRY" is a currency code; "Try" is a word.
    ((!AMBIGUOUS_CODE.test(marker) || text === text.toUpperCase()) &&
      findCurrencyCodes(marker).some(code => localCodes.includes(code)))
  );
}

/**
 * True for `currencySymbol`, a currency sign, an abbreviation or an ISO code.
 * Ambiguous markers ("5 L", "2 CUP") count only in `currencySymbol`'s currency.
 */
export function isCurrencyMarker(
  text: string,
  currencySymbol: string,
): boolean {
  const marker = normalizeMarker(text);
  return (
    SIGN_MARKER.test(text) ||
    (findCurrencyCodes(marker).length > 0 &&
      !AMBIGUOUS_CODE.test(marker) &&
      !AMBIGUOUS_SYMBOL.test(marker)) ||
    isLocalCurrencyMarker(text, { currencySymbol })
  );
}

/** True for the marker of hundredths in "50¢" and, with a pound sign, in "50p". */
export function isMinorUnitMarker(
  text: string,
  currencySymbol: string,
): boolean {
  return (
    text !== currencySymbol &&
    (text === '¢' || (text === 'p' && currencySymbol === '£'))
  );
}

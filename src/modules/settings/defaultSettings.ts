import currencySymbolMap from 'currency-symbol-map/map';
import { currencySymbolSchema } from './currencySymbol';
import type { DeviceLocale, Settings } from './types';

/** Currencies whose shelf prices are whole numbers, whatever ISO 4217 defines. */
const WHOLE_NUMBER_CURRENCIES = new Set(
  `AFN ALL AMD BIF CLP COP CRC DJF GNF HUF IDR IQD IRR ISK JPY KHR KMF KRW KZT LAK LBP
   MGA MMK MNT PKR PYG RWF SOS SYP TWD TZS UGX UZS VND VUV XAF XOF XPF YER`.split(
    /\s+/,
  ),
);

export function createDefaultSettings(locale: DeviceLocale): Settings {
  const { languageTag, currencyCode, decimalSeparator } = locale;
  const sample = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currencyCode,
  }).format(1);
  return {
    language: 'auto',
    theme: 'auto',
    currencySymbol:
      currencySymbolSchema.safeParse(currencySymbolMap[currencyCode]).data ??
      currencyCode,
    symbolPosition: sample.startsWith('1') ? 'after' : 'before',
    decimalDelimiter: decimalSeparator === ',' ? ',' : '.',
    fractionDigits: WHOLE_NUMBER_CURRENCIES.has(currencyCode) ? 0 : 2,
    defaultIndicator: 'bar',
    isLiveReadingOn: true,
    monthlyBudgetMinor: null,
    onboardingDone: false,
    lastBackupAt: null,
    dismissedReminderTripCount: 0,
  };
}

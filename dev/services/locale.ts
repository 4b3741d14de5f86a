import type { DeviceLocale } from '../../src/modules/settings/types';

const EURO_REGIONS =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM'.split(
    ' ',
  );

/** An ISO 4217 code begins with the ISO 3166-1 code of its region. */
const NATIONAL_CURRENCY_CODES = `
  AED ARS AUD BDT BHD BRL CAD CHF CLP CNY COP CZK DKK EGP GBP HKD HUF IDR ILS
  INR ISK JOD JPY KES KRW KWD KZT LYD MAD MXN MYR NGN NOK NZD OMR PEN PHP PKR
  PLN RON RSD RUB SAR SEK SGD THB TND TRY TWD UAH USD UYU VND ZAR`
  .trim()
  .split(/\s+/);

function getCurrencyCode(region: string): string {
  if (EURO_REGIONS.includes(region)) {
    return 'EUR';
  }
  return NATIONAL_CURRENCY_CODES.find(code => code.startsWith(region)) ?? 'USD';
}

export function getBrowserLocale(): DeviceLocale {
  // Chromium on Linux can append a POSIX modifier, as in "en-US@posix".
  const languageTag = navigator.language.replace(/@.*/, '');
  const region = new Intl.Locale(languageTag).maximize().region ?? 'US';
  const numberParts = new Intl.NumberFormat(languageTag).formatToParts(1.5);
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
  return {
    languageTag,
    region,
    currencyCode: getCurrencyCode(region),
    decimalSeparator:
      numberParts.find(part => part.type === 'decimal')?.value ?? '.',
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
  };
}

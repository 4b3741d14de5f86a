import { useWindowDimensions } from 'react-native';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import type { SystemPreferences } from '../device';

export function createNativeSystemPreferences(): SystemPreferences {
  return {
    getLocale: () => ({
      languageTag: getLocales()[0]?.languageTag ?? 'en-US',
      region: getCountry(),
      currencyCode: getCurrencies()[0] ?? 'USD',
      decimalSeparator: getNumberFormatSettings().decimalSeparator,
      uses24HourClock: uses24HourClock(),
    }),
    useFontScale: () => useWindowDimensions().fontScale,
  };
}

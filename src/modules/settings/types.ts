import type { LanguagePreference } from '../languages/languages';
import type { CurrencySettings, MinorAmount } from '../money/types';
import type { IndicatorStyle, IsoTimestamp } from '../trips/types';

export const THEME_PREFERENCES = ['light', 'dark', 'auto'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const MAX_CURRENCY_SYMBOL_LENGTH = 4;

export interface Settings extends CurrencySettings {
  language: LanguagePreference;
  theme: ThemePreference;
  defaultIndicator: IndicatorStyle;
  isLiveReadingOn: boolean;
  monthlyBudgetMinor: MinorAmount | null;
  onboardingDone: boolean;
  lastBackupAt: IsoTimestamp | null;
  /** How many finished trips were in no backup when the reminder was dismissed. */
  dismissedReminderTripCount: number;
}

export interface DeviceLocale {
  /** BCP 47, such as "de-DE". */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  region: string;
  /** ISO 4217. */
  currencyCode: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

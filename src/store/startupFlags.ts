import { LANGUAGE_PREFERENCES } from '../modules/languages/languages';
import { THEME_PREFERENCES, type Settings } from '../modules/settings/types';
import type { FlagStorage } from '../services/device';

/** A copy of the settings that are needed before, or without, the database. */
export type StartupFlags = Pick<
  Settings,
  'language' | 'theme' | 'onboardingDone'
>;

export function readStartupFlags(flagStorage: FlagStorage): StartupFlags {
  const storedTheme = flagStorage.getString('theme');
  const storedLanguage = flagStorage.getString('language');
  return {
    language:
      LANGUAGE_PREFERENCES.find(language => language === storedLanguage) ??
      'auto',
    theme: THEME_PREFERENCES.find(theme => theme === storedTheme) ?? 'auto',
    onboardingDone: flagStorage.getString('onboardingDone') === 'true',
  };
}

export function writeStartupFlags(
  flagStorage: FlagStorage,
  flags: StartupFlags,
): void {
  try {
    flagStorage.setString('language', flags.language);
    flagStorage.setString('theme', flags.theme);
    flagStorage.setString('onboardingDone', String(flags.onboardingDone));
  } catch {
    // SQLite holds the committed values, and the next launch copies them again.
  }
}

import { useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createTranslator } from '../../i18n/createTranslator';
import {
  resolveLanguageTag,
  type LanguagePreference,
} from '../../modules/languages/languages';
import type { SystemPreferences } from '../../services/device';

/** An i18next instance that follows `preference`, and the device's language on each return to the app. */
export function useTranslator(
  preference: LanguagePreference,
  { getLocale }: SystemPreferences,
) {
  const [translator] = useState(() =>
    createTranslator(resolveLanguageTag(preference, getLocale().languageTag)),
  );
  useLayoutEffect(() => {
    function applyLanguage() {
      const languageTag = resolveLanguageTag(
        preference,
        getLocale().languageTag,
      );
      if (languageTag !== translator.language) {
        translator.changeLanguage(languageTag);
      }
    }
    applyLanguage();
    const subscription = AppState.addEventListener('change', applyLanguage);
    return () => subscription.remove();
  }, [getLocale, preference, translator]);
  return translator;
}

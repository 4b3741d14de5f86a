// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { americanEnglish } from './americanEnglish';
import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import * as pt from './pt';

/** A regional `languageTag` such as "de-AT" falls back to its language. */
export function createTranslator(languageTag: string): i18n {
  const translator = createInstance();
  translator.init({
    lng: languageTag,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: en },
      'en-US': { translation: americanEnglish },
      de: { translation: de },
      es: { translation: es },
      fr: { translation: fr },
      pt: { translation: pt },
    },
  });
  return translator;
}

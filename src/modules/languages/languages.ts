export const LANGUAGES = ['en', 'de', 'fr', 'es', 'pt'] as const;
export const LANGUAGE_PREFERENCES = ['auto', ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

/**
 * The BCP 47 tag for messages and dates. It keeps the device's region when the
 * languages agree: preference="auto", deviceTag="de-AT" gives "de-AT".
 */
export function resolveLanguageTag(
  preference: LanguagePreference,
  deviceTag: string,
): string {
  const deviceLanguage = LANGUAGES.find(
    language => language === deviceTag.split('-')[0],
  );
  const language =
    preference === 'auto' ? (deviceLanguage ?? 'en') : preference;
  if (language === deviceLanguage) {
    return deviceTag;
  }
  if (language === 'en') {
    return deviceTag.endsWith('-US') ? 'en-US' : 'en-GB';
  }
  return language;
}

const NUL_OR_SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/**
 * Substitutes U+FFFD for NUL, at which the SQL driver truncates text, and for
 * unpaired surrogates, which UTF-8 cannot encode. Empty text gives null.
 */
export function toStorableText(text: string | null | undefined): string | null {
  return (
    text?.replace(NUL_OR_SURROGATES, match =>
      match.length === 2 ? match : '\ufffd',
    ) || null
  );
}

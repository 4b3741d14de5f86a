export const GTIN_LENGTH = 14;

/** Replacements that restore the zeros suppressed in the six digits of a UPC-E. */
const UPC_E_EXPANSIONS: [RegExp, string][] = [
  [/^(\d{2})(\d{3})([0-2])$/, '$1$3 0000 $2'],
  [/^(\d{3})(\d{2})3$/, '$1 00000 $2'],
  [/^(\d{4})(\d)4$/, '$1 00000 $2'],
  [/^(\d{5})([5-9])$/, '$1 0000 $2'],
];

function calculateCheckDigit(dataDigits: string): string {
  const sum = Array.from(dataDigits)
    .reverse()
    .reduce(
      (total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3),
      0,
    );
  return String((10 - (sum % 10)) % 10);
}

/** Pads a GTIN-8, -12, -13 or -14 to 14 digits; null for a wrong check digit. */
export function normalizeGtin(digits: string): string | null {
  return /^(\d{8}|\d{12,14})$/.test(digits) &&
    // Label templates use zeros for "no GTIN", which would merge their products.
    /[1-9]/.test(digits) &&
    digits.endsWith(calculateCheckDigit(digits.slice(0, -1)))
    ? digits.padStart(GTIN_LENGTH, '0')
    : null;
}

/**
 * Returns the GTIN of a UPC-E, whose number system and check digit may be
 * omitted. Seven digits start with the number system when the first is 0 or 1.
 */
export function expandUpcE(digits: string): string | null {
  const [, numberSystem = '0', compressedDigits, checkDigit] =
    /^([01])?(\d{6})(\d)?$/.exec(digits) ?? [];
  if (compressedDigits === undefined) {
    return null;
  }
  const dataDigits =
    numberSystem +
    UPC_E_EXPANSIONS.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      compressedDigits,
    ).replace(/ /g, '');
  return normalizeGtin(
    dataDigits + (checkDigit ?? calculateCheckDigit(dataDigits)),
  );
}

/** Removes the padding of `gtin`, leaving 8, 12, 13 or 14 digits. */
export function shortenGtin(gtin: string): string {
  return gtin.replace(/^(0{6}|0{1,2})/, '');
}

import { distance } from 'fastest-levenshtein';
import { getOverlapRatio } from '../geometry/frames';
import type { Frame } from '../geometry/types';
import type { RecognizedLine } from '../priceTags/types';
import { createShapeKey } from '../products/nameMatching';
import type { FrameReading } from './types';

/**
 * How much two readings of one tag can differ. `sizePattern` matches the start of
 * a size, which must be equal in both.
 */
const TOLERANCES = {
  sharp: {
    minSharedTextRatio: 0.4,
    maxMisreadRatio: 0.25,
    sizePattern: /^\d[\d.,]*\D?/,
  },
  blurred: {
    minSharedTextRatio: 0.2,
    maxMisreadRatio: 0.37,
    sizePattern: /^\d[\d.,]*/,
  },
};
/** A less certain price is more likely misread than another tag's. */
export const MIN_DISTINCT_CONFIDENCE = 0.7;

/**
 * The text in `framingBox`, and `name` where that lies outside it. Ignores case,
 * accents, spaces, punctuation and look-alike characters. Empty for an empty box.
 */
export function createTextKey(
  lines: RecognizedLine[],
  framingBox: Frame | undefined,
  name: string | null,
): string {
  const boxKey = lines
    .filter(
      ({ frame }) =>
        !frame || !framingBox || getOverlapRatio(frame, framingBox) > 0,
    )
    .map(({ text }) => createShapeKey(text))
    .join('');
  const nameKey = createShapeKey(name ?? '');
  return boxKey === '' || boxKey.includes(nameKey) ? boxKey : nameKey + boxKey;
}

export function listSubstrings(text: string, length: number): string[] {
  return Array.from({ length: text.length - length + 1 }, (_, index) =>
    text.slice(index, index + length),
  );
}

/** The share of the trigrams of `part` that `text` contains; 1 when it has none. */
function getSharedRatio(part: string, text: string): number {
  const trigrams = listSubstrings(part, 3);
  const missingCount = trigrams.filter(
    trigram => !text.includes(trigram),
  ).length;
  return 1 - missingCount / Math.max(1, trigrams.length);
}

function containsWord(
  textKey: string,
  word: string,
  { maxMisreadRatio, sizePattern }: typeof TOLERANCES.sharp,
): boolean {
  const size = sizePattern.exec(word)?.[0];
  const wordKey = createShapeKey(size ?? word);
  const maxErrorCount = Math.round(wordKey.length * maxMisreadRatio) || 1;
  // Engines drop narrow letters, so the text can be shorter than the word.
  const lengths = [wordKey.length, wordKey.length - maxErrorCount];
  return (
    textKey.includes(wordKey) ||
    (!size &&
      lengths.some(length =>
        listSubstrings(textKey, length).some(
          text => distance(text, wordKey) <= maxErrorCount,
        ),
      ))
  );
}

/** Tolerates misread letters, but neither another word nor another size. */
export function hasVisibleName(
  { suggestedName }: FrameReading,
  { textKey }: FrameReading,
  tolerance = TOLERANCES.sharp,
): boolean {
  return (suggestedName ?? '')
    .split(' ')
    .every(word => containsWord(textKey, word, tolerance));
}

/** Whether `reading` is sure of a price that `other` neither contains nor nearly reads. */
function hasForeignPrice(reading: FrameReading, other: FrameReading): boolean {
  const [price] = reading.candidates;
  const [otherPrice] = other.candidates;
  if (!price || !otherPrice || price.confidence < MIN_DISTINCT_CONFIDENCE) {
    return false;
  }
  const digits = String(price.amountMinor);
  return (
    distance(digits, String(otherPrice.amountMinor)) > 1 &&
    !other.textKey
      .replace(/[.,]/g, '')
      .includes(createShapeKey(digits.replace(/00$/, '')))
  );
}

/** False for unrelated tags. Neighbours on one shelf can still pass. */
export function hasSimilarText(
  first: FrameReading,
  second: FrameReading,
  { minSharedTextRatio } = TOLERANCES.sharp,
): boolean {
  return (
    Math.max(
      getSharedRatio(first.textKey, second.textKey),
      getSharedRatio(second.textKey, first.textKey),
    ) >= minSharedTextRatio
  );
}

/**
 * One frame can lack a line of the other's name. Large digits stay legible where
 * a name is blurred, so equal prices allow more misread letters.
 */
export function isSameTag(first: FrameReading, second: FrameReading): boolean {
  if (first.gtin && second.gtin) {
    return first.gtin === second.gtin;
  }
  const hasSamePrice =
    first.candidates[0]?.amountMinor === second.candidates[0]?.amountMinor;
  const tolerance = TOLERANCES[hasSamePrice ? 'blurred' : 'sharp'];
  return (
    hasSimilarText(first, second, tolerance) &&
    !(hasForeignPrice(first, second) && hasForeignPrice(second, first)) &&
    (hasVisibleName(first, second, tolerance) ||
      hasVisibleName(second, first, tolerance))
  );
}

/** Stricter than `isSameTag`: "Oat drink" is not "Chocolate oat drink". */
export function isSameProduct(
  first: FrameReading,
  second: FrameReading,
): boolean {
  return (
    isSameTag(first, second) &&
    hasVisibleName(first, second) &&
    hasVisibleName(second, first)
  );
}

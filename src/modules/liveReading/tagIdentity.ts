import { getOverlapRatio } from '../geometry/frames';
import type { Frame } from '../geometry/types';
import type { RecognizedLine } from '../priceTags/types';
import { createShapeKey } from '../products/nameMatching';
import type { FrameReading } from './types';

const MIN_SHARED_TEXT_RATIO = 0.4;
const MIN_SHARED_WORD_RATIO = 0.4;
const MIN_WORD_LENGTH = 4;

/** Ignores case, accents, spaces, punctuation and look-alike characters. */
export function createTextKey(
  lines: RecognizedLine[],
  framingBox: Frame | undefined,
): string {
  return lines
    .filter(
      ({ frame }) =>
        !frame || !framingBox || getOverlapRatio(frame, framingBox) > 0,
    )
    .map(({ text }) => createShapeKey(text))
    .join('');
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

/** Tolerates a misread letter, but neither another word nor another size. */
export function hasVisibleName(
  { suggestedName }: FrameReading,
  { textKey }: FrameReading,
): boolean {
  return (suggestedName ?? '').split(' ').every(word => {
    const wordKey = createShapeKey(word);
    return /^\d/.test(word)
      ? textKey.includes(wordKey)
      : wordKey.length < MIN_WORD_LENGTH ||
          getSharedRatio(wordKey, textKey) >= MIN_SHARED_WORD_RATIO;
  });
}

/** False for unrelated tags. Neighbours on one shelf can still pass. */
export function hasSimilarText(
  first: FrameReading,
  second: FrameReading,
): boolean {
  return (
    Math.max(
      getSharedRatio(first.textKey, second.textKey),
      getSharedRatio(second.textKey, first.textKey),
    ) >= MIN_SHARED_TEXT_RATIO
  );
}

export function isSameTag(first: FrameReading, second: FrameReading): boolean {
  if (first.gtin && second.gtin) {
    return first.gtin === second.gtin;
  }
  return (
    hasSimilarText(first, second) &&
    (hasVisibleName(first, second) || hasVisibleName(second, first))
  );
}

import { sortBy } from '../../collections';
import { createLazyValue } from '../../createLazyValue';
import type { Frame } from '../../geometry/types';
import { compilePhrases } from '../../vocabulary/phrases';
import type { TagLine, TextRegion } from '../lines/normalizeLines';
import { canShareTag, getFramingWeight } from '../lines/textLayout';

/** The packaging above a shelf tag can show one or two such lines. */
const MIN_LINE_COUNT = 3;
const MIN_FRAMING_WEIGHT = 0.5;

const getPatterns = createLazyValue(() => ({
  caption: new RegExp(compilePhrases(['{packCaption}'])),
  information: new RegExp(compilePhrases(['{packCaption}, {foodInformation}'])),
}));

/**
 * The topmost line of ingredients, nutrition values or dates on a pack's own price
 * label. Undefined on a shelf tag.
 */
export function findFoodInformation(
  price: TextRegion,
  lines: TagLine[],
  framingBox?: Frame,
): TagLine | undefined {
  const { caption, information } = getPatterns();
  if (
    !lines.some(line => canShareTag(line, price) && caption.test(line.text))
  ) {
    return undefined;
  }
  const matches = lines.filter(line => information.test(line.text));
  const framedMatches = matches.filter(
    line => getFramingWeight(line, framingBox) > MIN_FRAMING_WEIGHT,
  );
  return framedMatches.length >= MIN_LINE_COUNT
    ? sortBy(matches, line => line.frame?.top ?? line.lineIndex)[0]
    : undefined;
}

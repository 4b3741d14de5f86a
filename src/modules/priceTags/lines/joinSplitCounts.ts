import { sortBy } from '../../collections';
import { createLazyValue } from '../../createLazyValue';
import { expandTerms } from '../../vocabulary/phrases';
import type { TagLine } from './normalizeLines';
import { getTextDistance, isBefore } from './textLayout';

const COUNT_LINE = /^(?:any ?)?(?:[2-9]|1[02])$/;
const getConnectorPattern = createLazyValue(
  () =>
    new RegExp(
      expandTerms(
        '^(?:(?:{item}\\.? ?)?{multiBuy}|x|/) ?(?:$|¤|\\d+(?:$|[.,:¤]))',
      ),
    ),
);
const MAX_DISTANCE = 0.75;
/** More than the tags in one photo; keeps the pairwise search linear. */
const MAX_CONNECTOR_COUNT = 10;

/** An engine can attach the total's raised "$" to the count. */
function getCountText({ text, printedText }: TagLine): string {
  return printedText.endsWith('$') ? text.slice(0, -1) : text;
}

/** Joins the large "2" and the small "FOR" of a multi-buy into one line. */
export function joinSplitCounts(lines: TagLine[]): TagLine[] {
  // From the left, since the total can look like a count too.
  const counts = sortBy(
    lines.filter(line => COUNT_LINE.test(getCountText(line))),
    line => line.frame?.left ?? 0,
  );
  const connectors = lines.filter(
    ({ text }) => counts.length > 0 && getConnectorPattern().test(text),
  );
  const replacements = new Map<TagLine, TagLine[]>();
  for (const connector of connectors.slice(0, MAX_CONNECTOR_COUNT)) {
    const count = counts.find(
      line =>
        isBefore(line, connector) &&
        getTextDistance(line, connector) <= MAX_DISTANCE,
    );
    if (count) {
      const text = `${getCountText(count)} ${connector.text}`;
      replacements.set(count, []).set(connector, [{ ...connector, text }]);
    }
  }
  return lines.flatMap(line => replacements.get(line) ?? line);
}

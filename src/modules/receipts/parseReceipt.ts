import type { AmountSyntax } from '../money/types';
import type { RecognizedLine } from '../priceTags/types';
import { chooseReading, type ScoredReading } from './balance/chooseReading';
import { joinSections } from './joinSections';
import { alignAmounts } from './layout/alignAmounts';
import { deskewLines } from './layout/deskew';
import { flattenCurl } from './layout/flattenCurl';
import { groupRows } from './layout/groupRows';
import { matchRole } from './rows/matchRole';
import { readRows } from './rows/readRows';
import { repairText } from './rows/repairText';
import type { RoleMatch } from './rows/types';
import type { ReceiptReading } from './types';

/** How far below its label an amount is assumed to lie, in rows. */
const AMOUNT_OFFSETS = [0, 1, -1];
/** By how much a less likely layout or join must beat the best one so far. */
const MIN_SCORE_GAIN = 0.3;
const ROLES_WITH_AMOUNT = ['subtotal', 'total', 'amountDue', 'tax', 'change'];

/** Every layout meets the same labels again. */
function createRoleMatcher(): (label: string) => RoleMatch {
  const matches = new Map<string, RoleMatch>();
  return label => {
    const match = matches.get(label) ?? matchRole(label);
    matches.set(label, match);
    return match;
  };
}

/** The rows of one photo, for each way in which it may be turned. */
function listOrientations(lines: RecognizedLine[]) {
  const repairedLines = lines
    .map(line => ({ ...line, text: repairText(line.text) }))
    .filter(line => line.text !== '');
  return deskewLines(repairedLines).map(fragments =>
    groupRows(flattenCurl(fragments)),
  );
}

/**
 * Reads a receipt from the recognized lines of its photos, which are in order
 * from top to bottom and may overlap. Every line of the result is a printed row.
 */
export function parseReceipt(
  sections: RecognizedLine[][],
  syntax: AmountSyntax,
): ReceiptReading {
  const context = { syntax, matchRole: createRoleMatcher() };
  const requiresAmount = (label: string) => {
    const { role, isRoleCertain } = context.matchRole(label);
    return isRoleCertain && ROLES_WITH_AMOUNT.includes(role ?? '');
  };
  const orientations = sections.map(listOrientations);
  const isSideways = orientations.some(section => section.length > 1);
  const layouts = AMOUNT_OFFSETS.flatMap(expectedOffset =>
    (isSideways ? [0, 1] : [0]).map(side => ({ expectedOffset, side })),
  );

  let best: ScoredReading | undefined;
  for (const { expectedOffset, side } of layouts) {
    const sectionRows = orientations.map(section => {
      const rows = section[side] ?? section[0] ?? [];
      return readRows(
        alignAmounts(rows, { expectedOffset, requiresAmount }),
        context,
      );
    });
    for (const rows of joinSections(sectionRows)) {
      const result = chooseReading(rows);
      // Shifted amounts give wrong labels, and can turn a tax into the change.
      const isEligible =
        expectedOffset === 0 ||
        (result.isConclusive &&
          (result.isTotalLabelled ||
            result.reading.totalMinor === best?.reading.totalMinor));
      if (!best || (isEligible && result.score > best.score + MIN_SCORE_GAIN)) {
        best = result;
      }
      if (best.isConclusive) {
        return best.reading;
      }
    }
  }
  return (best ?? chooseReading([])).reading;
}

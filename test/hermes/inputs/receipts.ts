import fc from 'fast-check';
import { ENGLISH_RECEIPTS } from '../../modules/receipts/support/englishReceipts';
import { EUROPEAN_RECEIPTS } from '../../modules/receipts/support/europeanReceipts';
import { generateReceipt } from '../../modules/receipts/support/generateReceipt';
import { photographRows } from '../../modules/receipts/support/photographRows';

const seedArbitrary = fc.integer({ min: 1, max: 1_000_000 });
const OVERLAP_ROW_COUNT = 2;

/** A constructed receipt with OCR noise, whole or in two overlapping sections. */
export const receiptParameters = fc
  .tuple(
    fc.constantFrom(
      ...Object.values({ ...ENGLISH_RECEIPTS, ...EUROPEAN_RECEIPTS }),
    ),
    seedArbitrary,
    fc.integer({ min: -6, max: 6 }),
    fc.boolean(),
  )
  .map(([{ rows, syntax }, seed, skewDegrees, isSplit]) => {
    const middle = Math.floor(rows.length / 2);
    const sections = isSplit
      ? [
          rows.slice(0, middle + OVERLAP_ROW_COUNT),
          rows.slice(middle - OVERLAP_ROW_COUNT),
        ]
      : [rows];
    const options = { seed, skewDegrees, hasNoise: true };
    return [sections.map(section => photographRows(section, options)), syntax];
  });

/** A generated receipt, and its trip in reverse order with one amount lowered. */
export const receiptCheckParameters = fc
  .tuple(seedArbitrary, fc.integer({ min: 1, max: 25 }), fc.nat(30))
  .map(([seed, itemCount, reductionMinor]) => {
    const { lines, syntax, charges } = generateReceipt(seed, itemCount);
    const tripCharges = charges.map((charge, index) => ({
      ...charge,
      amountMinor: charge.amountMinor - (index === 0 ? reductionMinor : 0),
    }));
    return [[lines], syntax, tripCharges.reverse()];
  });

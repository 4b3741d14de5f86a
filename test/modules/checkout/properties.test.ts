import fc from 'fast-check';
import {
  sumLines,
  updateLineSums,
} from '../../../src/modules/checkout/lineSums';
import { calculateLineTotals } from '../../../src/modules/checkout/lineTotals';
import { previewLine } from '../../../src/modules/checkout/previewLine';
import { basketArbitrary, calculateBasket } from './baskets';
import { calculateExpectedTotals } from './oracle';

function assertForBaskets(predicate, numRuns = 400) {
  fc.assert(fc.property(basketArbitrary, fc.nat(), predicate), {
    seed: 11,
    numRuns,
  });
}

test('the totals equal those of a unit-by-unit calculation', () => {
  assertForBaskets(basket => {
    expect(calculateBasket(basket)).toMatchObject(
      calculateExpectedTotals(basket),
    );
  }, 2000);
});

test('the breakdown sums to the total and has no negative row', () => {
  assertForBaskets(basket => {
    const totals = calculateBasket(basket);
    expect(
      totals.grossMinor -
        totals.discountMinor -
        totals.couponMinor +
        totals.taxMinor +
        totals.depositTotalMinor +
        totals.feeMinor -
        totals.voucherMinor,
    ).toBe(totals.totalMinor);
    const amounts = [totals, ...totals.pricedLines].flatMap(Object.values);
    expect(
      amounts.filter(Number.isFinite).filter(amount => amount < 0),
    ).toEqual([]);
  });
});

test('an offer never raises a line or the total', () => {
  assertForBaskets(basket => {
    const withOffers = calculateBasket(basket);
    const withoutOffers = calculateBasket({
      ...basket,
      lines: basket.lines.map(line => ({ ...line, offer: null })),
    });
    expect(withOffers.totalMinor).toBeLessThanOrEqual(withoutOffers.totalMinor);
    withOffers.netMinor.forEach((netMinor, index) =>
      expect(netMinor).toBeLessThanOrEqual(withoutOffers.netMinor[index]),
    );
  });
});

test('recalculating one group updates the sums after a deletion and its Undo', () => {
  assertForBaskets((basket, seed) => {
    const { pricedLines } = calculateBasket(basket);
    const deletedLine = pricedLines[seed % pricedLines.length];
    const isKept = line => line.id !== deletedLine.id;
    const group = pricedLines.filter(
      line =>
        !isKept(line) ||
        (line.offerGroup && line.offerGroup === deletedLine.offerGroup),
    );
    const reducedGroup = calculateLineTotals(
      group.filter(isKept),
      basket.fractionDigits,
    );
    const sums = updateLineSums(sumLines(pricedLines), group, reducedGroup);
    const expected = calculateBasket({
      ...basket,
      lines: basket.lines.filter(isKept),
    });
    expect(sums).toEqual(sumLines(expected.pricedLines));

    const restoredGroup = calculateLineTotals(group, basket.fractionDigits);
    expect(updateLineSums(sums, reducedGroup, restoredGroup)).toEqual(
      sumLines(pricedLines),
    );
  });
});

test('previewLine predicts the totals with a line added or replaced', () => {
  assertForBaskets(({ lines: [pricing, ...lines], ...trip }, seed) => {
    const items = calculateBasket({ ...trip, lines }).pricedLines.reverse();
    const index = seed % (lines.length + 1);
    const expected = calculateExpectedTotals({
      ...trip,
      lines: [...lines.slice(0, index), pricing, ...lines.slice(index + 1)],
    });
    expect(
      previewLine(
        { trip, items },
        pricing,
        trip.fractionDigits,
        lines[index]?.id,
      ),
    ).toMatchObject({
      netMinor: expected.netMinor[index],
      tripTotalMinor: expected.totalMinor,
    });
  });
});

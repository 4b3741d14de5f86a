import { createRandom } from '../../dev/sampleData/random';
import { sumLines } from '../../src/modules/checkout/lineSums';
import { calculateLineTotals } from '../../src/modules/checkout/lineTotals';
import { calculateTripTotals } from '../../src/modules/checkout/tripTotals';
import { expectIntegrity, readState } from './support/deviceState';
import {
  createModel,
  createRandomPricing,
  createRandomTripFields,
  runRandomAction,
} from './support/randomActions';
import { openTestDevice } from './support/testDevice';

const STEP_COUNT = 200;

/** Calculates the whole trip at once, whereas storage updates it incrementally. */
function createExpectedTrip({ id, state, draft, items }) {
  const lines = calculateLineTotals(
    [...items].sort((a, b) => a.itemNumber - b.itemNumber),
    2,
  );
  const sums = sumLines(lines);
  const totals = calculateTripTotals(sums, draft, 2);
  return {
    id,
    state,
    ...draft,
    ...totals,
    spentMinor: draft.paidMinor ?? totals.totalMinor,
    itemCount: lines.length,
    unitCount: sums.unitCount,
    items: lines.reverse(),
  };
}

test.each([1, 2, 3, 4])(
  'random actions with restarts match the model: seed %d',
  async seed => {
    const random = createRandom(seed);
    const device = await openTestDevice();
    const model = createModel();
    for (let step = 0; step < STEP_COUNT; step++) {
      await runRandomAction(device, model, random);
      const { trips, storeNames } = await readState(device);
      expect(trips).toMatchObject(model.trips.map(createExpectedTrip));
      expect(new Set(storeNames)).toEqual(
        new Set(model.trips.flatMap(trip => trip.draft.storeName ?? [])),
      );
    }
    await expectIntegrity(device);
  },
);

test.each([2, 0])(
  'Undo of any deletions restores every amount: fractionDigits=%d',
  async fractionDigits => {
    const random = createRandom(7);
    const device = await openTestDevice();
    const { trips, items, settings } = device.storage;
    await settings.updateSettings({ fractionDigits });
    const { id } = await device.startTrip();
    for (let run = 0; run < 25; run++) {
      await trips.updateTrip(id, createRandomTripFields(random));
      await device.addItem(id, createRandomPricing(random));
      const expected = await trips.getActiveTrip();
      const deletedItems = [];
      for (const item of expected.items.filter(() => random.getBoolean(0.3))) {
        deletedItems.push((await items.deleteItem(item.id)).item);
      }
      await items.restoreItems(id, deletedItems);
      expect(await trips.getActiveTrip()).toEqual(expected);
    }
  },
);

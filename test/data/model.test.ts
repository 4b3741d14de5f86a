import { createRandom } from '../../dev/sampleData/random';
import { expectIntegrity, readState } from './support/deviceState';
import { createTripDraft, openTestDevice } from './support/testDevice';

const STEP_COUNT = 200;

/** Integer arithmetic that is independent of the app's decimal.js rules. */
function calculateExpectedNet({ unitPriceMinor, quantity, discountValue }) {
  const scaledNet =
    unitPriceMinor *
    Math.round(quantity * 1000) *
    (100 - Number(discountValue));
  return Math.floor((scaledNet + 50_000) / 100_000);
}

function createExpectedTrip(trip) {
  const items = trip.items
    .map(item => ({ ...item, netMinor: calculateExpectedNet(item) }))
    .sort((first, second) => second.itemNumber - first.itemNumber);
  return {
    ...trip.draft,
    id: trip.id,
    state: trip.state,
    items,
    itemCount: items.length,
    totalMinor: items.reduce((sum, item) => sum + item.netMinor, 0),
  };
}

/** The actions that are valid for `model`. Each changes the device and the model. */
function listActions(device, model, random) {
  const { trips, items } = device.storage;
  const anyTrip = random.pickElement(model.trips);
  const trip = model.trips.find(({ state }) => state === 'active');
  const item = trip && random.pickElement(trip.items);
  const photo = random.getBoolean(0.5)
    ? `photo ${random.getInteger(0, 1e6)}`
    : null;
  const draft = createTripDraft({
    storeName: random.pickElement([null, 'A', 'B', 'C']),
    budgetMinor: random.getInteger(1, 50_000),
  });
  const pricing = {
    unitPriceMinor: random.getInteger(0, 9999),
    quantity: random.getInteger(1, 5000) / 1000,
    discountType: 'percent',
    discountValue: String(random.getInteger(0, 100)),
  };

  async function startTrip() {
    const { id } = await trips.startTrip(draft);
    model.trips.push({ id, draft, state: 'active', items: [], addedCount: 0 });
  }
  async function updateTrip() {
    await trips.updateTrip(trip.id, draft);
    trip.draft = draft;
  }
  async function finishTrip() {
    await trips.finishTrip(trip.id);
    trip.state = 'completed';
  }
  async function reopenTrip() {
    await trips.reopenTrip(anyTrip.id);
    anyTrip.state = 'active';
  }
  async function deleteTrip() {
    await trips.deleteTrip(anyTrip.id);
    model.trips = model.trips.filter(other => other !== anyTrip);
  }
  async function addItem() {
    const { id } = (await device.addItem(trip.id, pricing, photo)).item;
    trip.items.push({ ...pricing, id, photo, itemNumber: ++trip.addedCount });
  }
  async function updatePricing() {
    await items.updateItem(item.id, pricing);
    Object.assign(item, pricing);
  }
  async function updatePhoto() {
    const change = photo ? device.createPhoto(photo) : { type: 'remove' };
    await items.updateItem(item.id, {}, change);
    item.photo = photo;
  }
  async function deleteItem() {
    const { item: storedItem } = await items.deleteItem(item.id);
    trip.items = trip.items.filter(other => other !== item);
    model.deletion = { trip, item, storedItem };
  }
  async function restoreItem() {
    await items.restoreItem(model.deletion.storedItem);
    trip.items.push(model.deletion.item);
    model.deletion = null;
  }
  async function restart() {
    await device.restart();
    model.deletion = null;
  }
  async function deleteAllData() {
    await device.storage.deleteAllData();
    model.trips = [];
  }

  return [
    [restart, device.storage.deleteOrphanFiles],
    trip ? [addItem, addItem, addItem, updateTrip] : [startTrip, startTrip],
    item && [updatePricing, updatePhoto, deleteItem, finishTrip],
    trip && model.deletion?.trip === trip && [restoreItem, restoreItem],
    anyTrip && !trip && [reopenTrip],
    anyTrip && random.getBoolean(0.2) && [deleteTrip],
    random.getBoolean(0.03) && [deleteAllData],
  ].flatMap(actions => actions || []);
}

test.each([1, 2, 3, 4])(
  'random actions with restarts match the model: seed %d',
  async seed => {
    const random = createRandom(seed);
    const device = await openTestDevice();
    const model = { trips: [], deletion: null };
    for (let step = 0; step < STEP_COUNT; step++) {
      await random.pickElement(listActions(device, model, random))();
      const { trips, storeNames } = await readState(device);
      expect(trips).toMatchObject(model.trips.map(createExpectedTrip));
      expect(new Set(storeNames)).toEqual(
        new Set(model.trips.flatMap(trip => trip.draft.storeName ?? [])),
      );
    }
    await expectIntegrity(device);
  },
);

import { createTripDraft } from './testDevice';

const OFFERS = [
  { type: 'multiBuy', count: 3, totalMinor: 5000 },
  { type: 'buyGet', buyCount: 1, getCount: 1, percent: '50' },
  { type: 'quantityTier', tiers: [{ minQuantity: 4, unitPriceMinor: 2000 }] },
];

export const createModel = () => ({ trips: [], deletions: [] });

export function createRandomPricing(random) {
  const offer = random.pickElement([null, null, ...OFFERS]);
  return {
    unitPriceMinor: random.getInteger(0, 9999),
    quantity: offer
      ? random.getInteger(1, 4)
      : random.getInteger(1, 5000) / 1000,
    saleUnit: offer ? 'each' : 'kg',
    offer,
    offerGroup:
      offer && random.getBoolean(0.7) ? `${OFFERS.indexOf(offer)}` : null,
    depositMinor: offer ? random.pickElement([0, 25]) : 0,
    taxRateIndex: random.pickElement([null, 0, 1]),
    referencePriceMinor: random.pickElement([null, 9000]),
    discountType: 'percent',
    discountValue: String(random.getInteger(0, 100)),
  };
}

export function createRandomTripFields(random) {
  return createTripDraft({
    storeName: random.pickElement([null, 'A', 'B', 'C']),
    budgetMinor: random.getInteger(1, 50_000),
    taxRates: [random.pickElement(['8.875', '10']), '2.25'],
    paidMinor: random.pickElement([null, 1234]),
    adjustments: [
      { type: 'percentCoupon', percent: '12.5' },
      { type: 'voucher', amountMinor: random.getInteger(1, 5000) },
      { type: 'fee', amountMinor: 30 },
    ].filter(() => random.getBoolean(0.5)),
  });
}

/** The actions that are valid for `model`. Each changes the device and the model. */
function listActions(device, model, random) {
  const { trips, items, settings, products, shoppingList } = device.storage;
  const anyTrip = random.pickElement(model.trips);
  const trip = model.trips.find(({ state }) => state === 'active');
  const item = trip && random.pickElement(trip.items);
  const photo = random.getBoolean(0.5)
    ? `photo ${random.getInteger(0, 1e6)}`
    : null;
  const draft = createRandomTripFields(random);
  const name = random.pickElement(['Milk', 'Rice', 'Tea', 'Eggs', 'Soap']);
  const pricing = { ...createRandomPricing(random), name };
  const deletions = model.deletions.filter(deletion => deletion.trip === trip);

  async function startTrip() {
    const { id } = await trips.startTrip(draft);
    Object.assign(draft, { adjustments: [], paidMinor: null });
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
    model.deletions.push({ trip, item, storedItem });
  }
  async function restoreItems() {
    await items.restoreItems(
      trip.id,
      deletions.map(deletion => deletion.storedItem),
    );
    trip.items.push(...deletions.map(deletion => deletion.item));
    model.deletions = [];
  }
  async function stepQuantity() {
    await items.stepItemQuantity(item.id, 1);
    item.quantity = Math.round(item.quantity * 1000 + 1000) / 1000;
  }
  async function renameProduct() {
    const [{ productId }] = (await trips.getActiveTrip()).items;
    await products.renameProduct(productId, `Best ${name}`);
  }
  const addEntry = () => shoppingList.addEntries([{ name }]);
  const setBudget = () =>
    settings.updateSettings({ monthlyBudgetMinor: draft.paidMinor });
  async function restart() {
    await device.restart();
    model.deletions = [];
  }
  async function deleteAllData() {
    await device.storage.deleteAllData();
    model.trips = [];
  }

  return [
    [restart, device.storage.deleteOrphanFiles, addEntry, setBudget],
    trip ? [addItem, addItem, addItem, updateTrip] : [startTrip, startTrip],
    item && [updatePricing, updatePhoto, deleteItem, finishTrip],
    item && [stepQuantity, renameProduct],
    deletions.length > 0 && [restoreItems],
    anyTrip && !trip && [reopenTrip],
    anyTrip && random.getBoolean(0.2) && [deleteTrip],
    random.getBoolean(0.03) && [deleteAllData],
  ].flatMap(actions => actions || []);
}

export function runRandomAction(device, model, random, excludedNames = []) {
  const actions = listActions(device, model, random);
  return random.pickElement(
    actions.filter(({ name }) => !excludedNames.includes(name)),
  )();
}

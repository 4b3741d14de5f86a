import { screen } from '@testing-library/react-native';
import { openStorage } from '../../src/data/openStorage';
import { createItemDraft } from '../../src/modules/trips/items';
import { createTripDraft, DEFAULT_SETTINGS } from '../data/support/testDevice';
import {
  advanceTime,
  createServicesWithTrip,
  expectText,
  fillField,
  pressButton,
  renderActiveTrip,
  renderApp,
} from './renderApp';

async function openList() {
  await pressButton('Back');
  await pressButton(/^Shopping list,/);
}

test('an unknown entry is ticked off by its scan, and returns when its item is deleted', async () => {
  await renderActiveTrip();
  await openList();
  await fillField('Add to list', '2x milk\n');
  await expectText('1 entry has no price');
  await pressButton('Continue trip');
  await pressButton('2 × milk');
  await pressButton('Capture');
  await pressButton('Add');
  await pressButton('Save');
  expect(await screen.findByTestId('trip-total')).toHaveTextContent('$9.98');
  expect(screen.queryByText('To get')).toBeNull();

  await pressButton(/^milk,/);
  await pressButton('Delete');
  await expectText('To get');
});

test.each([
  [
    Array.from({ length: 501 }, (_, index) => `Entry ${index}`).join('\n'),
    /at most 500 entries/,
  ],
  [`milk\n${'a'.repeat(121)}`, /longer than 120 characters/],
  ['Dairy:\n---', /no entry in this text/],
])('refused text stays in the field (%#)', async (text, expectedMessage) => {
  await renderActiveTrip();
  await openList();
  await fillField('Add to list', text);
  await expectText(expectedMessage);
  expect(screen.getByLabelText('Add to list')).toHaveProp('value', text);
  await expectText('0 entries');
});

test('the monthly budget includes the active trip, and Home moves on at midnight', async () => {
  jest.setSystemTime(new Date(2026, 11, 31, 23, 59));
  const services = await createServicesWithTrip([{ unitPriceMinor: 500 }]);
  const { trips, items, settings, close } = await openStorage(services, {
    defaultSettings: DEFAULT_SETTINGS,
  });
  await trips.finishTrip((await trips.getActiveTrip()).trip.id);
  const trip = await trips.startTrip(createTripDraft());
  await items.addItem(trip.id, createItemDraft({ unitPriceMinor: 200 }));
  await settings.updateSettings({ monthlyBudgetMinor: 10000 });
  await close();
  renderApp(services);
  await pressButton('Back');
  await expectText('$93.00 left of $100.00 · 1 day to go');

  await advanceTime(65_000);
  await expectText('Spent in January');
  await expectText('$98.00 left of $100.00 · 31 days to go');
  await expectText(/Dec 31, 2026/);
});

import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { openStorage } from '../../src/data/openStorage';
import { createDefaultSettings } from '../../src/modules/settings/defaultSettings';
import { US_LOCALE } from '../fakes/services';
import {
  advanceTime,
  createServicesWithTrip,
  expectText,
  fillField,
  pressButton,
  renderApp,
} from './renderApp';

const ITEMS = [
  { name: 'Whole milk', unitPriceMinor: 129 },
  { name: 'Brown rice', unitPriceMinor: 235 },
  { name: 'Green tea', unitPriceMinor: 300 },
];
const TRANSITION_TIMEOUT_MS = 1000;

async function pressButtons(...labels) {
  for (const label of labels) {
    await pressButton(label);
    await advanceTime(TRANSITION_TIMEOUT_MS);
    // The mocked modal does not report its dismissal as iOS does.
    for (const { props } of screen.UNSAFE_queryAllByType(Modal)) {
      await act(async () => props.visible || props.onDismiss());
    }
  }
}

/** Opens the check of a finished trip of 6.64 while another trip is active. */
async function openReceiptCheck() {
  const services = await createServicesWithTrip(ITEMS);
  const storage = await openStorage(services, {
    defaultSettings: createDefaultSettings(US_LOCALE),
  });
  const { trip } = await storage.trips.getActiveTrip();
  await storage.trips.finishTrip(trip.id);
  await storage.trips.startTrip({
    storeName: 'Bakery',
    budgetMinor: 500,
    indicatorStyle: 'bar',
  });
  await storage.close();
  renderApp(services);
  await pressButtons('Back', /^Corner Market,/, 'Check the receipt');
  return {
    services,
    showReceipt(...rows) {
      services.priceReader.readLines = async () =>
        rows.map(text => ({ text, height: 20 }));
    },
  };
}

test('a long receipt is joined from sections, and a missed line joins the trip', async () => {
  const { services, showReceipt } = await openReceiptCheck();
  showReceipt(
    'GUM 0.99',
    'VOID GUM -0.99',
    'WHL MILK 1.29',
    'BRN RICE 2.55',
    'PAPER BAG 0.10',
  );
  await pressButtons('Photograph it', 'Capture');
  await expectText('5 lines so far');
  await pressButtons('Capture');
  await expectText('No new lines in that photo');
  showReceipt('BRN RICE 2.55', 'PAPER BAG 0.10', 'GRN TEA 3.00', 'TOTAL 6.94');
  await pressButtons('Capture');

  await expectText('$0.30 more');
  await expectText('Expected $2.35 · receipt $2.55');
  expect([...services.fileSystem.files.keys()]).toEqual([]);
  await pressButtons(/^PAPER BAG,/, 'Add to the trip');
  await expectText('$0.20 more');
  await expectText('3 other lines match');
});

test('an unbalanced reading marks no line until it is corrected', async () => {
  const { showReceipt } = await openReceiptCheck();
  showReceipt('WHL MILK 7.29', 'BRN RICE 2.55', 'GRN TEA 3.00', 'TOTAL 6.84');
  await pressButtons('Photograph it', 'Capture');
  await expectText('The lines do not add up to the total');
  expect(screen.queryByText('Charged more')).toBeNull();

  await pressButtons(/^Whole milk, Expected/, /^Change \$7\.29/);
  await fillField('Amount on the receipt', '1.29');
  await pressButtons('Save');
  await expectText('Charged more');
  await expectText('+$0.20');
});

test('a photo that is no receipt leads to a typed total, which is saved and removed', async () => {
  const { showReceipt } = await openReceiptCheck();
  showReceipt('Cheddar', '$4.99');
  await pressButtons('Photograph it', 'Capture');
  await expectText('No receipt found in that photo');
  await pressButtons('Type the total');
  await fillField('Total on the receipt', '6,5');
  await pressButtons('Compare');
  await expectText('$0.14 less');

  await pressButtons('Save $6.50 as paid');
  await expectText('Your total was $6.64');
  await pressButtons('Remove paid total');
  expect(screen.queryByText('Your total was $6.64')).toBeNull();
  await pressButtons('Undo');
  await expectText('Your total was $6.64');
});

test('a typed total and a corrected amount survive another section', async () => {
  const { showReceipt } = await openReceiptCheck();
  showReceipt(
    'GUM 0.99',
    'MINTS 0.75',
    'WHL MILK 7.29',
    'BRN RICE 2.55',
    'PAPER BAG 0.10',
  );
  await pressButtons('Photograph it', 'Capture', 'Done', 'Type the total');
  await fillField('Total on the receipt', '8.68');
  await pressButtons('Compare', /^Whole milk, Expected/, /^Change \$7\.29/);
  await fillField('Amount on the receipt', '1.29');
  await pressButtons('Save');

  showReceipt('BRN RICE 2.55', 'PAPER BAG 0.10', 'GRN TEA 3.00');
  await pressButtons('Add the next part', 'Photograph it', 'Capture', 'Done');
  await expectText('Charged more');
  await expectText('$2.04 more');
});

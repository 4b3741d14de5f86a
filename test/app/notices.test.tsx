import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  expectText,
  fillField,
  performRowAction,
  pressButton,
  renderActiveTrip,
} from './renderApp';

const ITEMS = [
  { name: 'Milk', unitPriceMinor: 100 },
  { name: 'Eggs', unitPriceMinor: 700 },
];

async function expectTotal(total) {
  expect(await screen.findByLabelText(`Total, ${total}`)).toBeOnTheScreen();
}

test('successive deletions share one Undo, which outlasts another change', async () => {
  await renderActiveTrip([...ITEMS, { name: 'Tea', unitPriceMinor: 10 }]);
  await performRowAction(/^Milk,/, 'delete');
  await pressButton('Remove Eggs');
  await expectText('Removed Milk, Eggs');
  await pressButton('One more Tea');
  await expectTotal('$0.20');
  await pressButton('Undo');
  await expectTotal('$8.20');
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('Undo can be repeated after it fails', async () => {
  const { sqlDriver } = await renderActiveTrip(ITEMS);
  await performRowAction(/^Milk,/, 'delete');
  await expectTotal('$7.00');
  sqlDriver.disk.isFull = true;
  await pressButton('Undo');
  await expectText(/could not be saved/);
  sqlDriver.disk.isFull = false;
  await pressButton('Undo');
  await expectTotal('$8.00');
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test('a warning follows the total, and goes when the total is corrected', async () => {
  await renderActiveTrip(ITEMS);
  await pressButton('One more Eggs', { tapCount: 2 });
  await expectText('You are $2.00 over your limit.');
  expect(screen.queryByText('Remaining')).toBeNull();
  await pressButton('One more Milk');
  await expectText('You are $3.00 over your limit.');
  await pressButton('One fewer Eggs');
  await expectTotal('$16.00');
  expect(screen.queryByText(/your limit/)).toBeNull();
  await pressButton('One more Milk', { tapCount: 2 });
  await expectText(/90% of your limit/);
  await pressButton('One more Milk', { tapCount: 2 });
  await expectText('You have reached your limit exactly.');
  await pressButton('One more Milk');
  await expectText('You are $1.00 over your limit.');
});

test('a repeated Save removes the failure notice', async () => {
  const { sqlDriver } = await renderActiveTrip();
  await pressButton('Add manually');
  await fillField('Unit price', '3');
  sqlDriver.disk.isFull = true;
  await pressButton('Save');
  await expectText(/could not be saved/);
  sqlDriver.disk.isFull = false;
  await pressButton('Save');
  await expectTotal('$3.00');
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test('the centre button and Add manually refuse a 501st line', async () => {
  await renderActiveTrip(Array(500).fill({ unitPriceMinor: 1 }));
  await pressButton('Back');
  await advanceTime(500);
  await pressButton('Scan price');
  await expectText(/at most 500 items/);
  await pressButton('Add manually');
  expect(screen.queryByLabelText(/^(Capture|Unit price)$/)).toBeNull();
});

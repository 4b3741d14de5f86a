import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  expectText,
  fillField,
  pressButton,
  renderActiveTrip,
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

test('the monthly budget counts the trip once, and Home moves on at midnight', async () => {
  jest.setSystemTime(new Date(2026, 11, 31, 23, 59));
  await renderActiveTrip([{ unitPriceMinor: 500 }]);
  await pressButton('Back');
  await pressButton('Set budget');
  await advanceTime(500);
  await fillField('Budget per month', '100');
  await pressButton('Save');
  await advanceTime(1000);
  await expectText('$95.00 left of $100.00 · 1 day to go');

  await pressButton('Continue trip');
  await pressButton('Finish');
  await advanceTime(500);
  await pressButton('Finish trip');
  await advanceTime(500);
  await advanceTime(500);
  await pressButton('Done');
  await expectText('1 trip');
  await expectText('$95.00 left of $100.00 · 1 day to go');

  await advanceTime(65_000);
  await expectText('Spent in January');
  await expectText('$100.00 left of $100.00 · 31 days to go');
  await expectText(/Dec 31, 2026/);
});

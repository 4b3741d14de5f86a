import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  expectText,
  fillField,
  performRowAction,
  pressButton,
  renderActiveTrip,
} from './renderApp';

test('a failed write is reported, keeps the typed text and can be repeated', async () => {
  const { sqlDriver } = await renderActiveTrip();
  await pressButton('Add manually');
  await fillField('Unit price', '3,49');
  await fillField('Name', 'Eggs');
  sqlDriver.disk.isFull = true;
  await pressButton('Save');
  await expectText(/could not be saved because storage is full/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Eggs');

  sqlDriver.disk.isFull = false;
  await pressButton('Save', { tapCount: 2 });
  await expectText('1 item');
  expect(screen.getByTestId('trip-total')).toHaveTextContent('$3.49');
});

test('a failed deletion leaves the row and the total', async () => {
  const { sqlDriver } = await renderActiveTrip([{ unitPriceMinor: 500 }]);
  sqlDriver.onStatement = () => {
    throw new Error('disk I/O error');
  };
  await performRowAction(/^Item 1,/, 'delete');
  await expectText('That could not be saved. Please try again.');
  expect(screen.getByLabelText('Item 1, $5.00')).toBeOnTheScreen();
  expect(screen.getByTestId('trip-total')).toHaveTextContent('$5.00');
});

test('a jump past both thresholds announces one warning with the total', async () => {
  const { haptics } = await renderActiveTrip();
  await pressButton('Add manually');
  await fillField('Unit price', '25');
  await pressButton('Save');
  await expectText('Over by $5.00');
  expect(haptics.triggerEffect.mock.calls).toEqual([['error']]);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['You are $5.00 over your limit. Total $25.00. Over by $5.00.'],
  ]);
});

test('an item needs a price until one is typed, and 0 is a price', async () => {
  await renderActiveTrip([{ name: 'Sample' }]);
  await performRowAction(/^Sample,/, 'activate');
  await fillField('Quantity', '2');
  await pressButton('Save');
  await expectText('1 item needs a price and counts as zero.');

  await performRowAction('Sample, Quantity 2, Needs price', 'activate');
  await fillField('Unit price', '0');
  await pressButton('Save');
  expect(
    await screen.findByLabelText('Sample, 2 × $0.00, $0.00'),
  ).toBeOnTheScreen();
});

test('a photo that fails to load becomes a placeholder', async () => {
  const { photoPicker, fileSystem } = await renderActiveTrip();
  photoPicker.pickPhoto.mockResolvedValue({
    status: 'picked',
    path: '/missing.jpg',
  });
  fileSystem.getImageUri = () => Promise.reject(new Error('ENOENT'));
  await pressButton('Add manually');
  await pressButton('Gallery');
  expect(await screen.findByLabelText('Photo unavailable')).toBeOnTheScreen();
});

test('a small typed fixed discount is not treated as multi-buy rounding', async () => {
  await renderActiveTrip([
    {
      unitPriceMinor: 10,
      quantity: 100,
      discountType: 'fixed',
      discountValue: '0.50',
    },
  ]);
  await performRowAction(/^Item 1,/, 'activate');
  await fillField('Quantity', '150');
  await fillField('Unit price', '0.08');
  await pressButton('Save');
  expect(
    await screen.findByLabelText('Item 1, 150 × $0.08, $11.50, −$0.50'),
  ).toBeOnTheScreen();
});

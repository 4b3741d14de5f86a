import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import {
  advanceTime,
  createServicesWithTrip,
  expectText,
  fillField,
  pressButton,
  renderActiveTrip,
  renderApp,
} from './renderApp';

const THREE_FOR_FIVE = { type: 'multiBuy', count: 3, totalMinor: 500 };

async function openNewItem(fields = {}) {
  await pressButton('Add manually');
  for (const [label, text] of Object.entries(fields)) {
    await fillField(label, text);
  }
}

async function saveAndExpectTotal(expectedTotal) {
  await pressButton('Save');
  expect(await screen.findByTestId('trip-total')).toHaveTextContent(
    expectedTotal,
  );
}

const expectValue = (label, value) =>
  expect(screen.getByLabelText(label)).toHaveDisplayValue(value);

test('a fixed discount starts empty, is checked at once, and outlasts a scan', async () => {
  await renderActiveTrip();
  await openNewItem({ 'Unit price': '5' });
  await pressButton('Percent');
  await fillField('Discount value', '10');
  await pressButton('Fixed');
  expectValue('Discount value', '');
  await fillField('Discount value', '6');
  await expectText('The discount cannot be more than the price, $5.00.');

  await fillField('Quantity', '24');
  await pressButton('Scan price');
  await pressButton('Capture');
  await pressButton('Use this price');
  await saveAndExpectTotal('$113.76');
});

test('one tap joins two lines with the same offer, and one separates them', async () => {
  await renderActiveTrip([
    { name: 'Beans', unitPriceMinor: 200, quantity: 2, offer: THREE_FOR_FIVE },
  ]);
  await openNewItem({ 'Unit price': '2', Name: 'Peas' });
  await pressButton('Add offer');
  await fillField('Offer quantity', '0');
  await expectText('Enter a whole number from 1 to 9999.');
  await fillField('Offer quantity', '3');
  await fillField('Offer price', '5');
  await expectText('$14.00 left after this');
  await pressButton('Count together with Beans');
  await expectText('$15.00 left after this');
  await saveAndExpectTotal('$5.00');

  await pressButton(/^Beans,/);
  await pressButton('Count together with Peas');
  await saveAndExpectTotal('$6.00');
});

test('removing a bulk price keeps the other one', async () => {
  const tiers = [
    { minQuantity: 2, unitPriceMinor: 100 },
    { minQuantity: 3, unitPriceMinor: 150 },
  ];
  await renderActiveTrip([
    {
      unitPriceMinor: 200,
      quantity: 3,
      offer: { type: 'quantityTier', tiers },
    },
  ]);
  await pressButton(/^Item 1,/);
  await pressButton('Remove bulk price');
  expectValue('From quantity', '2');
  await saveAndExpectTotal('$3.00');
});

test('"Save & add next" empties the form, and a suggestion brings no offer', async () => {
  await renderActiveTrip([
    {
      name: 'Water',
      unitPriceMinor: 200,
      depositMinor: 25,
      offer: THREE_FOR_FIVE,
    },
  ]);
  await openNewItem({ Name: 'Wa', Quantity: '3' });
  await pressButton('Water · $2.00');
  await screen.findByLabelText('Price history');
  await pressButton('Save & add next', { tapCount: 2 });
  await expectText(/Water added/);
  expectValue('Name', '');
  expect(screen.queryByLabelText('Deposit per unit')).toBeNull();
  expect(screen.queryByText('Enter a price.')).toBeNull();
  await pressButton('Back');
  expect(await screen.findByTestId('trip-total')).toHaveTextContent('$9.00');
});

test('Back during a slow Save does not offer to discard it', async () => {
  const services = await createServicesWithTrip();
  services.photoPicker.pickPhoto.mockResolvedValue({
    status: 'picked',
    path: '/photo.jpg',
  });
  services.fileSystem.files.set('/photo.jpg', new Uint8Array(1));
  const { resizeImage } = services.imageResizer;
  services.imageResizer.resizeImage = async (...parameters) => {
    await new Promise(resolve => setTimeout(resolve, 5000));
    return resizeImage(...parameters);
  };
  renderApp(services);
  await openNewItem({ 'Unit price': '3' });
  await pressButton('Gallery');
  await pressButton('Save');
  await pressButton('Back');
  await advanceTime(1000);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expectValue('Unit price', '3');
  await advanceTime(5000);
  expect(await screen.findByTestId('trip-total')).toHaveTextContent('$3.00');
});

test('a keyboard from the previous screen closes before the price takes the focus', async () => {
  await renderActiveTrip();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const emitEvent = name =>
    act(async () =>
      DeviceEventEmitter.emit(name, { endCoordinates: { height: 300 } }),
    );
  await emitEvent('keyboardDidShow');
  await openNewItem();
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.getByLabelText('Unit price')).toHaveProp('autoFocus', false);
  await emitEvent('keyboardDidHide');
  expect(screen.getByLabelText('Unit price')).toHaveProp('autoFocus', true);
});

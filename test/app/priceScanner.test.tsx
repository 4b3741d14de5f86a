import { act, screen, waitFor } from '@testing-library/react-native';
import { openStorage } from '../../src/data/openStorage';
import { createDefaultSettings } from '../../src/modules/settings/defaultSettings';
import { createItemDraft } from '../../src/modules/trips/items';
import { createTagLines } from '../fakes/priceReader';
import { US_LOCALE } from '../fakes/services';
import {
  createServicesWithTrip,
  expectText,
  fillField,
  pressButton,
  renderActiveTrip,
  renderApp,
  setAppState,
} from './renderApp';

async function captureTag(layout, items = []) {
  const services = await renderActiveTrip(items);
  services.priceReader.readLines = async () => createTagLines(layout);
  await pressButton('Scan price');
  await pressButton('Capture');
  return services;
}

const expectCost = amount =>
  expect(screen.getByTestId('scan-cost')).toHaveTextContent(amount);

describe('Capture', () => {
  test('a double tap adds one item, and the warning joins Undo over the camera', async () => {
    const { fileSystem } = await renderActiveTrip([{ unitPriceMinor: 1400 }]);
    await pressButton('Scan price');
    await pressButton('Capture', { tapCount: 2 });
    await pressButton('Add & scan next', { tapCount: 2 });
    await expectText('$18.99 of $20.00');
    await expectText(/90% of your limit/);
    expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Capture')).toBeEnabled();
    expect([...fileSystem.files.keys()]).toEqual([
      expect.stringMatching(/tag.*\.jpg$/i),
    ]);
  });

  test('a late result does not replace a newer capture', async () => {
    const { priceReader } = await renderActiveTrip();
    let resolveFirstPass;
    jest
      .spyOn(priceReader, 'readLines')
      .mockReturnValueOnce(
        new Promise(resolve => (resolveFirstPass = resolve)),
      );
    await pressButton('Scan price');
    await pressButton('Capture');
    await expectText('Reading the tag…');
    await pressButton('Cancel');
    await pressButton('Capture');
    await act(async () => resolveFirstPass([{ text: '$1.11', height: 80 }]));
    expect(await screen.findByLabelText('$4.99')).toBeChecked();
    expect(screen.queryByLabelText('$1.11')).toBeNull();
  });

  test('a second scan in the editor replaces a multi-buy whole', async () => {
    const { priceReader } = await renderActiveTrip();
    await pressButton('Add manually');
    for (const [text, expectedNet] of [
      ['3 for $5.00', '$5.00'],
      ['$2.00', '$2.00'],
    ]) {
      priceReader.readLines = async () => [{ text, height: 80 }];
      await pressButton('Scan price');
      await pressButton('Capture');
      await pressButton('Use this price');
      expect(await screen.findByTestId('net-price')).toHaveTextContent(
        expectedNet,
      );
    }
  });

  test('an engine error offers typing and leaves no file', async () => {
    const { priceReader, fileSystem } = await renderActiveTrip();
    priceReader.readLines = () =>
      Promise.reject(new Error('Text recognition failed'));
    await pressButton('Scan price');
    await pressButton('Capture');
    await expectText('No price found – retake or type');
    await expectText(/^Text recognition failed/);
    await pressButton('Type price');
    expect(await screen.findByLabelText('Unit price')).toHaveDisplayValue('');
    expect([...fileSystem.files.keys()]).toEqual([]);
  });

  test('permission is checked again on return, and the background stops the camera', async () => {
    const { camera } = await renderActiveTrip();
    camera.isGranted = false;
    await pressButton('Scan price');
    await pressButton('Open settings');
    expect(camera.openSystemSettings).toHaveBeenCalledTimes(1);
    camera.isGranted = true;
    await setAppState('active');
    expect(camera.viewProps.isActive).toBe(true);
    await setAppState('background');
    expect(camera.viewProps.isActive).toBe(false);
  });
});

describe('the panel', () => {
  test('a multi-buy applies once the quantity reaches it', async () => {
    await captureTag('Tomatoes 400 g | 3 for $5.00@60 | $1.89 each');
    expect(await screen.findByLabelText(/^\$1\.89 each/)).toBeChecked();
    await expectText('$2.14/lb');
    await pressButton('Increase quantity');
    expectCost('$3.78');
    await expectText('1 more costs $1.22');
    await pressButton('Make it 3');
    expectCost('$5.00');
    await expectText('You save $0.67');
    await fillField('Quantity', '4');
    expectCost('$6.89');
    await expectText('$13.11 left after this');
    await fillField('Quantity', '1.5');
    await pressButton('Add');
    await expectText(/needs whole items/);
  });

  test('a typed quantity survives a chip change, and the card price is remembered', async () => {
    await captureTag(
      'Olive oil | Member price | $2.50@60 | Regular price $3.25',
    );
    expect(await screen.findByLabelText('$3.25, Regular')).toBeChecked();
    await fillField('Quantity', '3');
    await pressButton('$2.50, With card');
    expectCost('$7.50');
    await pressButton('Add & scan next');
    await pressButton('Capture');
    expect(await screen.findByLabelText('$2.50, With card')).toBeChecked();
  });

  test('a per-weight tag asks for the weight in the unit of the scale', async () => {
    await captureTag('Sliced ham | $1.29 per 100 g@60');
    await pressButton('Add & scan next');
    await expectText('Enter the weight.');
    await fillField('Weight', '250');
    await pressButton('Add & scan next');
    await expectText('$3.23 of $20.00');
  });

  test('one tap removes the deposit', async () => {
    await captureTag('Water | $0.89@60 | plus $0.25 deposit');
    await fillField('Quantity', '6');
    expectCost('$6.84');
    await pressButton('Remove deposit');
    expectCost('$5.34');
  });

  test('a doubtful price is corrected in the panel', async () => {
    await captureTag('Peanut butter | 35@60');
    await expectText('Check this price');
    await fillField('Price', '3.59');
    await pressButton('Add & scan next');
    await expectText('$3.59 of $20.00');
  });

  test.each(['Greek yogurt | $4.99@60', '$4.99@60'])(
    '"%s" again raises the quantity, and Undo lowers it',
    async layout => {
      await captureTag(layout);
      await pressButton('Add & scan next');
      await pressButton('Capture');
      await expectText(/^1 in /);
      await pressButton('Add & scan next');
      await expectText(/^Now 2 × /);
      await pressButton('Undo');
      await expectText('$4.99 of $20.00');
    },
  );

  test('a typed name and quantity survive a lost camera and "Type price"', async () => {
    const { camera } = await captureTag('$4.99@60');
    await fillField('Name', 'Honey');
    await fillField('Quantity', '2');
    await act(async () => camera.viewProps.onUnavailable());
    await pressButton('Type price');
    expect(await screen.findByLabelText('Unit price')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Honey');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
  });

  test('a known product gets its spelling, its price change and a cheaper store', async () => {
    const services = await createServicesWithTrip([
      { name: 'Ground Coffee', unitPriceMinor: 599 },
    ]);
    const storage = await openStorage(services, {
      defaultSettings: createDefaultSettings(US_LOCALE),
    });
    const startTrip = storeName =>
      storage.trips.startTrip({
        storeName,
        budgetMinor: 2000,
        indicatorStyle: 'bar',
      });
    await storage.trips.finishTrip(
      (await storage.trips.getActiveTrip()).trip.id,
    );
    const { id } = await startTrip('Discounter');
    await storage.items.addItem(
      id,
      createItemDraft({ name: 'Ground Coffee', unitPriceMinor: 549 }),
    );
    await storage.trips.finishTrip(id);
    await startTrip('Corner Market');
    await storage.close();
    services.priceReader.readLines = async () =>
      createTagLines('GROUND COFEEE | $6.49@60');
    renderApp(services);
    await pressButton('Scan price');
    await pressButton('Capture');
    await expectText('$0.50 more than last time');
    await expectText('$5.49 at Discounter recently');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ground Coffee');
  });
});

test.each(['Close', 'Add', 'Type price'])(
  '%s stops the camera before it unmounts',
  async label => {
    const { camera } = await captureTag('$4.99@60');
    await pressButton(label);
    await waitFor(() => expect(screen.queryByLabelText('Torch')).toBeNull());
    expect(camera.viewProps.isActive).toBe(false);
  },
);

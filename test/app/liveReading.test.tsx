import { act, fireEvent, screen } from '@testing-library/react-native';
import { openStorage } from '../../src/data/openStorage';
import { createDefaultSettings } from '../../src/modules/settings/defaultSettings';
import { createTagLines } from '../fakes/priceReader';
import { US_LOCALE } from '../fakes/services';
import {
  advanceTime,
  createServicesWithTrip,
  renderApp,
  expectText,
  fillField,
  pressButton,
  renderActiveTrip,
  setAppState,
} from './renderApp';

const MILK = 'Whole milk | $1.29@60';
const COFFEE = 'Ground coffee | $6.49@60';

async function openScanner(layout) {
  const services = await renderActiveTrip();
  async function showTag(nextLayout) {
    services.priceReader.readLines = async () => createTagLines(nextLayout);
    for (let step = 0; step < 16; step++) {
      await advanceTime(50);
    }
  }
  services.camera.hasSnapshots = true;
  services.priceReader.readLines = async () => [];
  await pressButton('Scan price');
  await showTag(layout);
  return { ...services, showTag };
}

const sendTouchEvent = name =>
  act(async () => fireEvent(screen.getByLabelText('Name'), name));

test('a tag is offered with one haptic, added by one tap, and cleared when it leaves', async () => {
  const { showTag, haptics, fileSystem } = await openScanner(MILK);
  expect(haptics.triggerEffect.mock.calls).toEqual([['selection']]);
  await expectText('$0.00 of $20.00');
  await pressButton('Add & scan next');
  await expectText('$1.29 of $20.00');
  await showTag(COFFEE);
  expect(screen.getByLabelText('$6.49')).toBeChecked();
  await showTag('');
  expect(screen.queryByLabelText('Add & scan next')).toBeNull();
  await showTag(COFFEE);
  await pressButton('Close');
  await advanceTime(1000);
  expect(await fileSystem.listNames(fileSystem.temporaryDirectory)).toEqual([]);
});

test('the panel does not change under a finger', async () => {
  const { showTag } = await openScanner(MILK);
  await sendTouchEvent('touchStart');
  await showTag(COFFEE);
  expect(screen.getByLabelText('$1.29')).toBeChecked();
  await sendTouchEvent('touchEnd');
  await showTag(COFFEE);
  expect(screen.getByLabelText('$6.49')).toBeChecked();
});

test('an edited panel stays until "Scan again"', async () => {
  const { showTag } = await openScanner(MILK);
  await pressButton('Increase quantity');
  await showTag(COFFEE);
  expect(screen.getByTestId('scan-cost')).toHaveTextContent('$2.58');
  await pressButton('Scan again');
  await showTag(COFFEE);
  expect(screen.getByTestId('scan-cost')).toHaveTextContent('$6.49');
});

test('Capture keeps a typed name', async () => {
  await openScanner(MILK);
  await fillField('Name', 'Milk for Ann');
  await pressButton('Capture');
  await screen.findByLabelText('Retake');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Milk for Ann');
});

test('the background stops the frames', async () => {
  const { camera, showTag } = await openScanner(MILK);
  await setAppState('background');
  camera.captureSnapshot.mockClear();
  await showTag(COFFEE);
  expect(camera.captureSnapshot).not.toHaveBeenCalled();
  await setAppState('active');
  await showTag(COFFEE);
  expect(screen.getByLabelText('$6.49')).toBeChecked();
});

test('30 s without text pause it until Resume', async () => {
  const { showTag } = await openScanner('');
  await advanceTime(30_000);
  await showTag(MILK);
  await expectText('Live reading is paused');
  await pressButton('Resume');
  await showTag(MILK);
  expect(screen.getByLabelText('$1.29')).toBeChecked();
});

test('the setting turns it off, and Capture still works', async () => {
  const services = await createServicesWithTrip();
  const storage = await openStorage(services, {
    defaultSettings: createDefaultSettings(US_LOCALE),
  });
  await storage.settings.updateSettings({ isLiveReadingOn: false });
  await storage.close();
  renderApp(services);
  await pressButton('Scan price');
  await advanceTime(1000);
  await pressButton('Capture');
  expect(await screen.findByLabelText('$4.99')).toBeChecked();
  expect(services.camera.captureSnapshot).not.toHaveBeenCalled();
});

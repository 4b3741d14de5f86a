import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  advanceTime,
  createServicesWithTrip,
  expectText,
  performRowAction,
  pressButton,
  renderActiveTrip,
  renderApp,
} from './renderApp';

const DATABASE_NAME = 'tagtally-1.db';

test('Retry opens a database that has become readable', async () => {
  const services = await createServicesWithTrip([{ unitPriceMinor: 500 }]);
  const intactBytes = services.sqlDriver.copyFiles().get(DATABASE_NAME);
  services.sqlDriver.writeFile(DATABASE_NAME, new Uint8Array(4096).fill(7));
  renderApp(services);
  await expectText('Your trips could not be read');

  services.sqlDriver.writeFile(DATABASE_NAME, intactBytes);
  await pressButton('Retry');
  expect(await screen.findByTestId('trip-total')).toHaveTextContent('$5.00');
});

test('starting afresh keeps a newer database unchanged', async () => {
  const services = await createServicesWithTrip();
  const database = await services.sqlDriver.openDatabase(DATABASE_NAME);
  await database.execute('PRAGMA user_version = 999');
  await database.close();
  const expectedBytes = services.sqlDriver.copyFiles().get(DATABASE_NAME);
  services.flagStorage.setString('onboardingDone', 'true');
  renderApp(services);
  await expectText('Update TagTally to continue');

  // react-native-modal uses the deprecated InteractionManager.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await pressButton('Start afresh');
  await expectText('Start with no trips?');
  await pressButton('Start afresh');
  await advanceTime(1000);
  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
  await expectText('Step 4 of 4');
  expect(services.sqlDriver.copyFiles().get(DATABASE_NAME)).toEqual(
    expectedBytes,
  );
});

test('damage found after start-up opens the recovery screen', async () => {
  const { sqlDriver } = await renderActiveTrip([{ unitPriceMinor: 500 }]);
  sqlDriver.onStatement = statement => {
    if (statement.startsWith('DELETE')) {
      throw new Error('database disk image is malformed');
    }
  };
  await performRowAction(/^Item 1,/, 'delete');
  await expectText('Your trips could not be read');
  await pressButton('Retry');
  await expectText('1 item');
});

test('a render error shows the crash screen, and Retry returns to the trip', async () => {
  const { camera } = await renderActiveTrip([{ unitPriceMinor: 500 }]);
  const logError = jest.spyOn(console, 'error').mockImplementation();
  camera.View = () => {
    throw new Error('Camera view failed');
  };
  await pressButton('Scan price');
  await expectText('Something went wrong');
  logError.mockRestore();
  await pressButton('Retry');
  await expectText('1 item');
});

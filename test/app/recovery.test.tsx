import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { editDatabase } from '../data/support/fixtureDevice';
import { DATABASE_NAME } from '../data/support/testDevice';
import {
  advanceTime,
  createServicesWithTrip,
  expectText,
  performRowAction,
  pressButton,
  renderActiveTrip,
  renderApp,
} from './renderApp';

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

/** Completes a dialog's exit as iOS does. */
async function hideDialog() {
  await advanceTime(1000);
  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
}

test.each([
  ['PRAGMA user_version = 999', 'Update TagTally to continue'],
  [
    'ALTER TABLE items RENAME source TO origin',
    'Your trips could not be opened',
  ],
])('after %s, only Retry is offered', async (statement, expectedTitle) => {
  const services = await createServicesWithTrip();
  await editDatabase(services, statement);
  renderApp(services);
  await expectText(expectedTitle);
  expect(screen.queryByText('Start afresh')).toBeNull();
  expect(screen.queryByText('Rescue my trips')).toBeNull();
});

describe('with a dialog', () => {
  // react-native-modal uses the deprecated InteractionManager.
  beforeAll(() => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  });

  test('starting afresh keeps the damaged database unchanged', async () => {
    const services = await createServicesWithTrip();
    const expectedBytes = new Uint8Array(4096).fill(7);
    services.sqlDriver.writeFile(DATABASE_NAME, expectedBytes);
    services.flagStorage.setString('onboardingDone', 'true');
    renderApp(services);
    await pressButton('Start afresh');
    await expectText('Start with no trips?');
    await pressButton('Start afresh');
    await hideDialog();
    await expectText('Step 4 of 4');
    expect(services.sqlDriver.copyFiles().get(DATABASE_NAME)).toEqual(
      expectedBytes,
    );
  });

  test('a rescue of an open database reports its result and returns to the trip', async () => {
    const { sqlDriver } = await renderActiveTrip([{ unitPriceMinor: 500 }]);
    sqlDriver.onStatement = () => {
      sqlDriver.onStatement = () => {};
      throw new Error('database disk image is malformed');
    };
    await performRowAction(/^Item 1,/, 'delete');
    await pressButton('Rescue my trips');
    await hideDialog();
    await expectText('1 trip rescued');
    await expectText('No trip or photo was lost.');
    await pressButton('Continue');
    expect(await screen.findByTestId('trip-total')).toHaveTextContent('$5.00');
  });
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

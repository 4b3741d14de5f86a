import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  advanceTime,
  createServicesWithTrip,
  expectText,
  pressButton,
  renderApp,
} from './renderApp';

const COMMIT_DELAY_MS = 5000;

test('no screen of the active trip outlasts a slow Finish', async () => {
  const services = await createServicesWithTrip([{ unitPriceMinor: 500 }]);
  const { openDatabase } = services.sqlDriver;
  services.sqlDriver.openDatabase = async name => {
    const connection = await openDatabase(name);
    return {
      ...connection,
      async transaction(callback) {
        await new Promise(resolve => setTimeout(resolve, COMMIT_DELAY_MS));
        return connection.transaction(callback);
      },
    };
  };
  renderApp(services);
  await pressButton('Finish');
  await advanceTime(500);
  await pressButton('Finish trip');
  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
  await pressButton('Add manually');
  await advanceTime(COMMIT_DELAY_MS);
  await pressButton('Done');
  await expectText('Recent trips');
  expect(screen.queryByLabelText('Continue trip')).toBeNull();
});

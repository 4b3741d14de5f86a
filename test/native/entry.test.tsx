import '../services/mocks/nativeModules';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { disk } from '../services/mocks/fileModule';
import { sqliteDisk } from '../services/mocks/sqliteModule';

const START_UP_TIMEOUT_MS = 20_000;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [registeredName, getRootComponent] = registerComponent.mock.calls[0];
const RootComponent = getRootComponent();

/** The mocked phone's language is de-CH. */
const findFirstPanel = () =>
  screen.findByText(
    'Halte aufs Preisschild',
    {},
    { timeout: START_UP_TIMEOUT_MS },
  );

test('a first launch shows onboarding and creates a database outside backups', async () => {
  expect(registeredName).toBe(appName);
  render(<RootComponent />);

  expect(await findFirstPanel()).toBeOnTheScreen();
  await waitFor(() => expect(sqliteDisk.files.size).toBeGreaterThan(0));
  expect(disk.backupExclusions.size).toBe(3);
});

test('the app mounts again in the same runtime, as when Android recreates its activity', async () => {
  render(<RootComponent />);
  await findFirstPanel();
  screen.unmount();

  render(<RootComponent />);

  expect(await findFirstPanel()).toBeOnTheScreen();
});

import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/App';
import { openStorage } from '../../src/data/openStorage';
import { createDefaultSettings } from '../../src/modules/settings/defaultSettings';
import { createItemDraft } from '../../src/modules/trips/items';
import { createFakeServices, US_LOCALE } from '../fakes/services';

configure({ asyncUtilTimeout: 3000 });

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
});

export function setAppState(state) {
  return act(async () =>
    appStateListeners.forEach(listener => listener(state)),
  );
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Services whose database holds an active trip with a limit of 20.00. */
export async function createServicesWithTrip(items = []) {
  const services = createFakeServices();
  const storage = await openStorage(services, {
    defaultSettings: createDefaultSettings(US_LOCALE),
  });
  await storage.settings.updateSettings({ onboardingDone: true });
  const trip = await storage.trips.startTrip({
    storeName: 'Corner Market',
    budgetMinor: 2000,
    indicatorStyle: 'bar',
  });
  for (const item of items) {
    await storage.items.addItem(trip.id, createItemDraft(item));
  }
  await storage.close();
  return services;
}

export function renderApp(services) {
  render(<App services={services} />);
}

export async function renderActiveTrip(items = []) {
  const services = await createServicesWithTrip(items);
  renderApp(services);
  await screen.findByLabelText('Add manually');
  return services;
}

export async function pressButton(label, { tapCount = 1 } = {}) {
  const button = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => {
    for (let index = 0; index < tapCount; index++) {
      fireEvent.press(button, { nativeEvent: {} });
    }
  });
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function performRowAction(label, actionName) {
  const row = await screen.findByLabelText(label);
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFakeServices } from '../fakes/services';
import { pressButton, renderApp } from './renderApp';

test('Android’s Back returns to the previous step, and exits only from the first', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () =>
    act(async () => addListener.mock.calls.some(([, listener]) => listener()));
  renderApp(createFakeServices());
  await pressButton('Next');
  expect(screen.getByText('Stay within your limit')).toBeOnTheScreen();
  expect(await pressBack()).toBe(true);
  expect(screen.getByText('Point at the price tag')).toBeOnTheScreen();
  expect(await pressBack()).toBe(false);
});

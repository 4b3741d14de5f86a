import { nativeModules } from './mocks/nativeModules';
import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createNativeServices } from '../../src/services/native/createNativeServices';

const { flagStorage, haptics, systemPreferences } = createNativeServices();

test('a flag is undefined until it is set', () => {
  expect(flagStorage.getString('theme')).toBeUndefined();
  flagStorage.setString('theme', 'dark');
  expect(flagStorage.getString('theme')).toBe('dark');
});

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
])(
  'the %s effect triggers %s and respects the system setting',
  (effect, type) => {
    haptics.triggerEffect(effect);
    expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
      type,
      expect.objectContaining({ ignoreAndroidSystemSettings: false }),
    );
  },
);

test('the locale comes from the first preferred language', () => {
  expect(systemPreferences.getLocale()).toEqual({
    languageTag: 'de-CH',
    region: 'CH',
    currencyCode: 'CHF',
    decimalSeparator: '.',
    uses24HourClock: true,
  });
});

test('the font scale follows the system text size', () => {
  const { result } = renderHook(systemPreferences.useFontScale);
  act(() =>
    Dimensions.set({
      window: { ...Dimensions.get('window'), fontScale: 1.35 },
    }),
  );
  expect(result.current).toBe(1.35);
});

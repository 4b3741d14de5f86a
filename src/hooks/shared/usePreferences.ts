import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { formatAmount } from '../../modules/money/formatNumber';
import type { MinorAmount } from '../../modules/money/types';
import { useRuntime } from './contexts';

/** The settings, with the device's region and digit grouping. */
export function usePreferences() {
  return useStore(
    useRuntime().settingsStore,
    useShallow(({ settings, locale, digitGrouping }) => ({
      ...settings,
      region: locale.region,
      digitGrouping,
    })),
  );
}

export function useAmountFormatter() {
  const settings = usePreferences();
  return (amountMinor: MinorAmount) => formatAmount(amountMinor, settings);
}

export function useDateFormatter() {
  return useStore(useRuntime().settingsStore, state => state.dateFormatter);
}

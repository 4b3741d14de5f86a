import { useStore } from 'zustand';
import { formatAmount } from '../../modules/money/formatNumber';
import type { MinorAmount } from '../../modules/money/types';
import { useRuntime } from './contexts';

export function usePreferences() {
  return useStore(useRuntime().settingsStore, state => state.settings);
}

export function useAmountFormatter() {
  const settings = usePreferences();
  return (amountMinor: MinorAmount) => formatAmount(amountMinor, settings);
}

export function useDateFormatter() {
  return useStore(useRuntime().settingsStore, state => state.dateFormatter);
}

export function useRegion() {
  return useStore(useRuntime().settingsStore, state => state.locale.region);
}

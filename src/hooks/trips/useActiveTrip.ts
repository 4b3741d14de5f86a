import { useRef } from 'react';
import { useStore } from 'zustand';
import { calculateBudgetStatus } from '../../modules/budget/budgetStatus';
import { useRuntime } from '../shared/contexts';

export function useHasActiveTrip(): boolean {
  return useStore(
    useRuntime().activeTripStore,
    state => state.activeTrip !== null,
  );
}

/** Keeps returning the last active trip after it ends, while its screens animate out. */
export function useActiveTrip() {
  const storedTrip = useStore(
    useRuntime().activeTripStore,
    state => state.activeTrip,
  );
  const lastTrip = useRef(storedTrip);
  lastTrip.current = storedTrip ?? lastTrip.current;
  if (!lastTrip.current) {
    throw new Error(
      'useActiveTrip requires an active trip when its component mounts',
    );
  }
  return {
    ...lastTrip.current,
    budgetStatus: calculateBudgetStatus(lastTrip.current.trip),
  };
}

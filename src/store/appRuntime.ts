import { QueryCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../data/errors';
import { openStorage } from '../data/openStorage';
import type { Storage } from '../data/repositories';
import { getMonthKey } from '../modules/history/months';
import { createDefaultSettings } from '../modules/settings/defaultSettings';
import type { Services } from '../services/services';
import { createActiveTripStore } from './activeTripStore';
import { createMonthQuery, createRecentTripsQuery } from './homeQueries';
import { queryKeys } from './queryKeys';
import { createSettingsStore } from './settingsStore';
import { readStartupFlags } from './startupFlags';

/** The open storage and the in-memory state that is derived from it. */
export type AppRuntime = Awaited<ReturnType<typeof createAppRuntime>>;

function createQueryClient(onError: (error: unknown) => void): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    // The default network mode pauses queries while the device is offline.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: 0,
        refetchOnWindowFocus: false,
      },
    },
  });
  queryClient.setQueryDefaults(queryKeys.createHistoryKey(), {
    staleTime: Infinity,
  });
  return queryClient;
}

async function createAppRuntime(
  services: Services,
  storage: Storage,
  onDamage: (error: unknown) => void,
) {
  /** SQLite detects a damaged page only when a statement reads it, which can be long after start-up. */
  function checkForDamage(error: unknown) {
    if (hasErrorCode(error, 'damagedDatabase')) {
      onDamage(error);
    }
  }
  const startupFlags = readStartupFlags(services.flagStorage);
  const queryClient = createQueryClient(checkForDamage);
  const reloadPurchases = () =>
    queryClient.invalidateQueries({ queryKey: queryKeys.createPurchaseKey() });
  const reloadHistory = () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: queryKeys.createHistoryKey() }),
      reloadPurchases(),
    ]);
  const [settingsStore, activeTripStore] = await Promise.all([
    createSettingsStore(storage.settings, services),
    createActiveTripStore(storage, reloadHistory),
    // Home then renders once, without its loading state.
    queryClient.prefetchQuery(
      createMonthQuery(storage, getMonthKey(new Date())),
    ),
    queryClient.prefetchQuery(createRecentTripsQuery(storage)),
  ]);
  activeTripStore.subscribe(reloadPurchases);
  const reloadListeners = new Set<() => void>();

  return {
    storage,
    startupFlags,
    queryClient,
    settingsStore,
    activeTripStore,
    checkForDamage,
    reloadHistory,
    reloadPurchases,
    /** Follows a write that bypasses the stores: a restore or "Delete all data". */
    async reloadState() {
      reloadListeners.forEach(listener => listener());
      await Promise.all([
        settingsStore.getState().reloadSettings(),
        activeTripStore.getState().reloadActiveTrip(),
        reloadHistory(),
      ]);
    },
    /** For unsaved input that must not outlive `reloadState`. Returns the unsubscribe function. */
    subscribeToReload(listener: () => void) {
      reloadListeners.add(listener);
      return () => {
        reloadListeners.delete(listener);
      };
    },
    /** The month, time zone or clock format can change while the app is in the background. */
    reloadCalendar() {
      settingsStore.getState().reloadLocale();
      reloadHistory();
    },
  };
}

export async function openAppRuntime(
  services: Services,
  onDamage: (error: unknown) => void,
): Promise<AppRuntime> {
  const defaultSettings = createDefaultSettings(
    services.systemPreferences.getLocale(),
  );
  const storage = await openStorage(services, { defaultSettings });
  try {
    return await createAppRuntime(services, storage, onDamage);
  } catch (error) {
    await storage.close();
    throw error;
  }
}

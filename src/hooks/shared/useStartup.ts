import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { createNextGeneration } from '../../data/database/generations';
import { rescueStorage } from '../../data/openStorage';
import type { TransferOptions } from '../../data/types';
import { createDefaultSettings } from '../../modules/settings/defaultSettings';
import type { Services } from '../../services/services';
import { openAppRuntime, type AppRuntime } from '../../store/appRuntime';
import { readStartupFlags } from '../../store/startupFlags';

export type Startup = ReturnType<typeof useStartup>;

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; runtime: AppRuntime };

/** Keeps file maintenance, whose cost grows with the photo count, out of the launch. */
const ORPHAN_DELETION_DELAY_MS = 3000;

/**
 * A database cannot be opened twice, so a retry waits for the previous close. So
 * does a new mount: Android recreates the root view in the same JavaScript runtime.
 */
const pendingCloses = new WeakMap<Services, Promise<unknown>>();

function waitForCloses(services: Services): Promise<unknown> {
  return Promise.resolve(pendingCloses.get(services));
}

function addPendingClose(services: Services, closing: Promise<unknown>): void {
  pendingCloses.set(
    services,
    Promise.allSettled([waitForCloses(services), closing]),
  );
}

function useRuntimeMaintenance(runtime: AppRuntime | null) {
  useEffect(() => {
    if (!runtime) {
      return;
    }
    const timer = setTimeout(
      () => runtime.storage.deleteOrphanFiles().catch(runtime.checkForDamage),
      ORPHAN_DELETION_DELAY_MS,
    );
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        runtime.reloadCalendar();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [runtime]);
}

/** Opens the storage while the app is mounted. */
export function useStartup(services: Services) {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attempt, setAttempt] = useState({ shouldCreateGeneration: false });
  const [{ theme, language }, setFlags] = useState(() =>
    readStartupFlags(services.flagStorage),
  );
  const closeStorage = useRef<() => void>(undefined);

  useEffect(() => {
    const reportFailure = (error: unknown) =>
      setState({ status: 'failed', error });
    const opening = waitForCloses(services).then(async () => {
      setState({ status: 'loading' });
      if (attempt.shouldCreateGeneration) {
        await createNextGeneration(services);
      }
      const runtime = await openAppRuntime(services, reportFailure);
      setFlags(runtime.settingsStore.getState().settings);
      runtime.settingsStore.subscribe(({ settings }) => setFlags(settings));
      setState({ status: 'ready', runtime });
      return runtime;
    });
    opening.catch(reportFailure);
    closeStorage.current = () =>
      addPendingClose(
        services,
        opening.then(runtime => runtime.storage.close()),
      );
    return closeStorage.current;
  }, [services, attempt]);

  /** Damage that a query met leaves the storage open. */
  function rescueTrips(options: TransferOptions) {
    const defaultSettings = createDefaultSettings(
      services.systemPreferences.getLocale(),
    );
    closeStorage.current?.();
    const rescue = waitForCloses(services).then(() =>
      rescueStorage(services, { ...options, defaultSettings }),
    );
    addPendingClose(services, rescue);
    return rescue;
  }

  useRuntimeMaintenance(state.status === 'ready' ? state.runtime : null);

  return {
    state,
    theme,
    language,
    rescueTrips,
    retryStartup: () => setAttempt({ shouldCreateGeneration: false }),
    startWithEmptyStorage: () => setAttempt({ shouldCreateGeneration: true }),
  };
}

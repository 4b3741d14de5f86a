import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createNextGeneration } from '../../data/openStorage';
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
  const [attempt, setAttempt] = useState({ shouldSetAside: false });
  const [{ theme, language }, setFlags] = useState(() =>
    readStartupFlags(services.flagStorage),
  );

  useEffect(() => {
    const reportFailure = (error: unknown) =>
      setState({ status: 'failed', error });
    const opening = Promise.resolve(pendingCloses.get(services)).then(
      async () => {
        setState({ status: 'loading' });
        if (attempt.shouldSetAside) {
          await createNextGeneration(services);
        }
        const runtime = await openAppRuntime(services, reportFailure);
        setFlags(runtime.settingsStore.getState().settings);
        runtime.settingsStore.subscribe(({ settings }) => setFlags(settings));
        setState({ status: 'ready', runtime });
        return runtime;
      },
    );
    opening.catch(reportFailure);
    return () => {
      pendingCloses.set(
        services,
        Promise.allSettled([opening.then(runtime => runtime.storage.close())]),
      );
    };
  }, [services, attempt]);

  useRuntimeMaintenance(state.status === 'ready' ? state.runtime : null);

  return {
    state,
    theme,
    language,
    retryStartup: () => setAttempt({ shouldSetAside: false }),
    startWithEmptyStorage: () => setAttempt({ shouldSetAside: true }),
  };
}

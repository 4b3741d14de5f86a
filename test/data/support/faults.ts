import type { StorageServices } from './testDevice';

/** Calls the result's `onStep` before each SQL statement and each file call. */
export function interceptSteps({ sqlDriver, fileSystem }: StorageServices) {
  const interceptor = { onStep() {} };

  function interceptMethod(service, name) {
    const method = service[name];
    service[name] = async (...parameters) => {
      interceptor.onStep();
      return method(...parameters);
    };
  }

  sqlDriver.onStatement = () => interceptor.onStep();
  ['openDatabase', 'listFileNames', 'deleteFile'].forEach(name =>
    interceptMethod(sqlDriver, name),
  );
  Object.keys(fileSystem)
    .filter(name => typeof fileSystem[name] === 'function')
    .forEach(name => interceptMethod(fileSystem, name));
  return interceptor;
}

/**
 * Repeats `run` with an `onStep` that throws `failureCount` times from step 0,
 * then from step 1, and so on until a run ends before its first failing step.
 */
export async function failAtEachStep(
  failureCount: number,
  run: (onStep: () => void) => Promise<void>,
) {
  for (let firstFailingStep = 0; ; firstFailingStep++) {
    let stepCount = 0;
    await run(() => {
      const failureIndex = stepCount++ - firstFailingStep;
      if (failureIndex >= 0 && failureIndex < failureCount) {
        throw new Error(`Injected failure at step ${stepCount - 1}`);
      }
    });
    if (stepCount <= firstFailingStep) {
      return;
    }
  }
}

import { wrap, type Remote } from 'comlink';

export type CallWorker<Api> = <Result>(
  request: (api: Remote<Api>) => Promise<Result>,
) => Promise<Result>;

/**
 * Starts the worker on the first call. Calls reject when its script fails to
 * load, where comlink alone would never settle.
 */
export function connectWorker<Api>(
  createWorker: () => Worker,
): CallWorker<Api> {
  const pendingRejections = new Set<(error: Error) => void>();
  let api: Remote<Api> | undefined;

  function startWorker(): Remote<Api> {
    const worker = createWorker();
    worker.addEventListener('error', event => {
      worker.terminate();
      api = undefined;
      const error = new Error(
        `Worker failed: ${event.message ?? 'script not loaded'}`,
      );
      pendingRejections.forEach(reject => reject(error));
    });
    return wrap<Api>(worker);
  }

  return request =>
    new Promise((resolve, reject) => {
      api ??= startWorker();
      pendingRejections.add(reject);
      request(api)
        .then(resolve, reject)
        .finally(() => pendingRejections.delete(reject));
    });
}

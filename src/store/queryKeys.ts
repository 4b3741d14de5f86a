/**
 * A key's first element says which writes invalidate it. Without arguments, each
 * factory gives the prefix of all its keys.
 */
export const queryKeys = {
  /** For queries that read only completed trips. */
  createHistoryKey: (...parts: unknown[]) => ['history', ...parts],
  /** For queries that also read the active trip: purchases, stores, the list. */
  createPurchaseKey: (...parts: unknown[]) => ['purchases', ...parts],
  createImageKey: (path: string, revision: number) => ['image', path, revision],
};

import type { Storage } from '../../data/repositories';
import type { ListChange } from '../../data/shoppingList/entryRows';
import { useRuntime } from '../shared/contexts';
import { showNotices } from '../shared/notices';
import { useWriteRunner } from '../shared/useWriteRunner';

/**
 * Returns a function that changes the list and resolves whether it succeeded. With
 * `describeChange`, a notice offers Undo.
 */
export function useListWriter() {
  const { storage, reloadPurchases } = useRuntime();
  const runWrite = useWriteRunner();
  return async function writeList(
    write: (list: Storage['shoppingList']) => Promise<ListChange>,
    describeChange?: (change: ListChange) => string | null,
  ): Promise<boolean> {
    const change = await runWrite(write(storage.shoppingList));
    if (!change) {
      return false;
    }
    await reloadPurchases();
    const text = describeChange?.(change);
    if (text) {
      const { addedEntries, removedEntries } = change;
      const undoChange = () => writeList(list => list.undoListChange(change));
      showNotices([
        {
          text,
          tone: addedEntries.length > 0 ? 'success' : 'neutral',
          onUndo:
            addedEntries.length + removedEntries.length > 0
              ? undoChange
              : undefined,
        },
      ]);
    }
    return true;
  };
}

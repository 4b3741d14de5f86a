import { useTranslation } from 'react-i18next';
import type { EntryDraft } from '../../modules/shoppingList/types';
import { useListWriter } from './useListWriter';

/** Returns a function that adds entries, reports the outcome and resolves whether it succeeded. */
export function useAddToList({ isListVisible = false } = {}) {
  const { t } = useTranslation();
  const writeList = useListWriter();
  return (drafts: EntryDraft[]) =>
    writeList(
      list => list.addEntries(drafts),
      ({ addedEntries, removedEntries }) => {
        if (addedEntries.length > 1) {
          return t('shoppingList.addedSeveral', { count: addedEntries.length });
        }
        const name = addedEntries[0]?.name;
        if (!name) {
          return t('shoppingList.alreadyListed');
        }
        // A new first row confirms itself, and a toast would cover the field.
        return isListVisible && removedEntries.length === 0
          ? null
          : t('shoppingList.added', { name });
      },
    );
}

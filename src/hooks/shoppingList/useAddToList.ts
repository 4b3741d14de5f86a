import { useTranslation } from 'react-i18next';
import type { EntryDraft } from '../../modules/shoppingList/types';
import { useListWriter } from './useListWriter';

/** Returns a function that adds entries, reports the outcome and resolves whether it succeeded. */
export function useAddToList() {
  const { t } = useTranslation();
  const writeList = useListWriter();
  return (drafts: EntryDraft[]) =>
    writeList(
      list => list.addEntries(drafts),
      ({ addedEntries }) => {
        if (addedEntries.length > 1) {
          return t('shoppingList.addedSeveral', { count: addedEntries.length });
        }
        const name = addedEntries[0]?.name;
        return name
          ? t('shoppingList.added', { name })
          : t('shoppingList.alreadyListed');
      },
    );
}

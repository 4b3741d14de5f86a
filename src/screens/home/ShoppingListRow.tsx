import { useTranslation } from 'react-i18next';
import { ListRowButton } from '../../components/ui/layout/ListRow';
import { Icon } from '../../components/ui/primitives/Icon';
import { useStackNavigation } from '../../hooks/shared/routes';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { useShoppingList } from '../../hooks/shoppingList/useShoppingList';
import { getEntryName } from '../../modules/shoppingList/entryMatching';

const MAX_NAME_COUNT = 3;
const MAX_PREVIEW_LENGTH = 26;

export function ShoppingListRow() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatAmount = useAmountFormatter();
  const { openEntries, tickedEntries, estimate } = useShoppingList();

  function describeEntries() {
    if (openEntries.length === 0) {
      return t(
        tickedEntries.length > 0
          ? 'shoppingList.allTicked'
          : 'shoppingList.homeHint',
      );
    }
    const previewNames = openEntries
      .slice(0, MAX_NAME_COUNT)
      .map(getEntryName)
      .filter(
        (_, index, names) =>
          names.slice(0, index + 1).join(', ').length <= MAX_PREVIEW_LENGTH,
      );
    const names = previewNames.join(', ');
    const count = openEntries.length - previewNames.length;
    if (names === '') {
      return t('shoppingList.entries', { count });
    }
    return count > 0 ? t('shoppingList.andMore', { names, count }) : names;
  }

  return (
    <ListRowButton
      leading={<Icon name="format-list-checks" color="brandText" />}
      title={t('shoppingList.title')}
      subtitle={describeEntries()}
      amount={
        estimate.totalMinor === null
          ? undefined
          : `≈\u00a0${formatAmount(estimate.totalMinor)}`
      }
      onPress={() => navigation.navigate('ShoppingList')}
    />
  );
}

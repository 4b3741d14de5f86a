import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { SearchField } from '../../components/products/SearchField';
import { Chip } from '../../components/ui/primitives/Chip';
import { ChoiceGroup } from '../../components/ui/primitives/ChoiceGroup';
import {
  HISTORY_VIEWS,
  type HistoryFilterState,
} from '../../hooks/history/useHistoryFilter';
import { useDateFormatter } from '../../hooks/shared/usePreferences';
import { PRODUCT_ORDERS } from '../../modules/products/types';
import { createStyleHook } from '../../theme/appTheme';
import { space } from '../../theme/tokens';

interface ChipListProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(option: Value): void;
}

/** A radio group on one scrolling line. */
function ChipList<Value>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChipListProps<Value>) {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      data={options}
      keyExtractor={String}
      renderItem={({ item: option }) => (
        <Chip
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      )}
      initialNumToRender={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

export function HistoryFilters({ filter }: { filter: HistoryFilterState }) {
  const { t } = useTranslation();
  const { formatShortMonth } = useDateFormatter();
  const { view, updateFilter } = filter;
  return (
    <>
      <ChoiceGroup
        label={t('history.view')}
        options={HISTORY_VIEWS}
        value={view}
        getOptionLabel={option => t(`history.views.${option}`)}
        onChange={option => updateFilter({ view: option })}
      />
      <SearchField
        label={t(view === 'trips' ? 'history.search' : 'products.search')}
        value={filter.searchText}
        onChangeText={searchText => updateFilter({ searchText })}
      />
      {view === 'trips' ? (
        <ChipList
          key={view}
          label={t('history.monthFilter')}
          options={[null, ...(filter.overview?.months ?? [])]}
          value={filter.month}
          getOptionLabel={month =>
            month ? formatShortMonth(month) : t('history.allMonths')
          }
          onChange={month => updateFilter({ month })}
        />
      ) : (
        <ChipList
          key={view}
          label={t('products.order')}
          options={PRODUCT_ORDERS}
          value={filter.order}
          getOptionLabel={order => t(`products.orders.${order}`)}
          onChange={order => updateFilter({ order })}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ pageMargin }) => ({
  list: { flexGrow: 0, marginHorizontal: -pageMargin },
  listContent: { paddingHorizontal: pageMargin },
  chip: { marginRight: space.sm },
}));

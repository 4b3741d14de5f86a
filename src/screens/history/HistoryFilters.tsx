import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { TextField } from '../../components/ui/fields/TextField';
import { Chip } from '../../components/ui/primitives/Chip';
import { Icon } from '../../components/ui/primitives/Icon';
import { IconButton } from '../../components/ui/primitives/IconButton';
import type { TripHistory } from '../../hooks/history/useTripHistory';
import { useDateFormatter } from '../../hooks/shared/usePreferences';
import { createStyleHook } from '../../theme/appTheme';
import { space } from '../../theme/tokens';

export function HistoryFilters({ history }: { history: TripHistory }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortMonth } = useDateFormatter();
  const { searchText, setSearchText } = history;
  return (
    <>
      <TextField
        label={t('history.search')}
        placeholder={t('history.search')}
        value={searchText}
        onChangeText={setSearchText}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        leading={<Icon name="magnify" color="mutedText" size={20} />}
        trailing={
          searchText !== '' && (
            <IconButton
              variant="plain"
              icon="close"
              label={t('history.clearSearch')}
              onPress={() => setSearchText('')}
            />
          )
        }
        frameStyle={styles.searchField}
      />
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={t('history.monthFilter')}
        data={[null, ...(history.overview?.months ?? [])]}
        keyExtractor={String}
        renderItem={({ item: month }) => (
          <Chip
            label={month ? formatShortMonth(month) : t('history.allMonths')}
            isSelected={month === history.month}
            onPress={() => history.selectMonth(month)}
            style={styles.month}
          />
        )}
        initialNumToRender={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.months}
        contentContainerStyle={styles.monthsContent}
      />
    </>
  );
}

const useStyles = createStyleHook(({ pageMargin }) => ({
  searchField: { paddingRight: 2 },
  months: { flexGrow: 0, marginHorizontal: -pageMargin },
  monthsContent: { paddingHorizontal: pageMargin },
  month: { marginRight: space.sm },
}));

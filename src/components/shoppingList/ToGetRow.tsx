import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePricingText } from '../../hooks/items/usePricingText';
import { useStackNavigation } from '../../hooks/shared/routes';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { useBuyEntry } from '../../hooks/shoppingList/useBuyEntry';
import { useListWriter } from '../../hooks/shoppingList/useListWriter';
import {
  useShoppingList,
  type ShoppingList,
} from '../../hooks/shoppingList/useShoppingList';
import {
  findSimilarEntry,
  getEntryName,
} from '../../modules/shoppingList/entryMatching';
import { createEntryItem } from '../../modules/shoppingList/entryPricing';
import type { ListEntry } from '../../modules/shoppingList/types';
import type { Trip } from '../../modules/trips/types';
import { space } from '../../theme/tokens';
import { ChipRow, NamedPriceChip } from '../ui/fields/ChipRow';
import { Row } from '../ui/layout/Row';
import { SectionHeading } from '../ui/layout/SectionHeading';
import { ActionButton } from '../ui/primitives/ActionButton';
import { AppText } from '../ui/primitives/AppText';
import { Chip } from '../ui/primitives/Chip';
import { EstimateWarning } from './EstimateWarning';

/** The row is not virtualized; later entries move up as earlier ones are bought. */
const MAX_CHIP_COUNT = 30;

function EntryChips({ entries, trip }: { entries: ListEntry[]; trip: Trip }) {
  const { t } = useTranslation();
  const { formatQuantity, formatUnitPrice } = usePricingText();
  const buyEntry = useBuyEntry(trip);
  return entries.map(entry => {
    const draft = createEntryItem(entry);
    const line = draft ?? entry;
    const countPrefix = line.quantity === 1 ? '' : `${formatQuantity(line)} × `;
    const prefix =
      line.saleUnit === 'each' ? countPrefix : `${formatQuantity(line)} `;
    return (
      <NamedPriceChip
        key={entry.id}
        name={prefix + getEntryName(entry)}
        price={draft && formatUnitPrice(draft)}
        icon={draft ? undefined : 'line-scan'}
        accessibilityHint={t(
          draft ? 'shoppingList.addHint' : 'shoppingList.scanHint',
        )}
        onPress={() => buyEntry(entry)}
      />
    );
  });
}

/** Asks whether the newest item is an entry that its name only resembles. */
function TickOffQuestion({
  activeTrip,
  openEntries,
  unlistedItems,
}: ShoppingList) {
  const { t } = useTranslation();
  const writeList = useListWriter();
  const item = unlistedItems.find(other => other === activeTrip?.items[0]);
  const entry = item?.name && findSimilarEntry(openEntries, item.name);
  const productId = item?.productId;
  if (!entry || !item.name || !productId) {
    return null;
  }
  return (
    <Row style={styles.question}>
      <AppText
        testID="user-text"
        variant="detail"
        color="secondaryText"
        numberOfLines={3}
        style={styles.questionText}
      >
        {t('shoppingList.tickOffQuestion', {
          item: item.name,
          entry: entry.name,
        })}
      </AppText>
      <ActionButton
        isCompact
        variant="link"
        icon="check"
        label={t('shoppingList.tickOff')}
        onPress={() =>
          writeList(list => list.setEntryProduct(entry.id, productId))
        }
      />
    </Row>
  );
}

/** The entries that the active trip still lacks. Renders nothing without any. */
export function ToGetRow() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatAmount = useAmountFormatter();
  const list = useShoppingList();
  const { activeTrip, openEntries, estimate } = list;
  if (!activeTrip || openEntries.length === 0) {
    return null;
  }
  const openList = () => navigation.navigate('ShoppingList');
  return (
    <View style={styles.section}>
      <SectionHeading title={t('shoppingList.toGet')}>
        <ActionButton
          isCompact
          variant="link"
          icon="format-list-checks"
          label={
            estimate.totalMinor === null
              ? t('shoppingList.openList')
              : t(
                  estimate.unpricedCount > 0
                    ? 'shoppingList.atLeast'
                    : 'shoppingList.about',
                  {
                    amount: formatAmount(estimate.totalMinor),
                  },
                )
          }
          accessibilityHint={t('shoppingList.title')}
          onPress={openList}
          style={styles.listButton}
        />
      </SectionHeading>
      <ChipRow label={t('shoppingList.toGet')}>
        <EntryChips
          entries={openEntries.slice(0, MAX_CHIP_COUNT)}
          trip={activeTrip.trip}
        />
        {openEntries.length > MAX_CHIP_COUNT && (
          <Chip label={t('shoppingList.openList')} onPress={openList} />
        )}
      </ChipRow>
      <EstimateWarning estimate={estimate} />
      <TickOffQuestion {...list} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, paddingBottom: space.md },
  listButton: { marginVertical: -6 },
  question: { rowGap: 0 },
  questionText: { flexGrow: 1, flexBasis: 180 },
});

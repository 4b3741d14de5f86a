import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowStepper } from '../../components/trips/RowStepper';
import { NamedPriceChip } from '../../components/ui/fields/ChipRow';
import { Row } from '../../components/ui/layout/Row';
import { AppText } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { IconButton } from '../../components/ui/primitives/IconButton';
import { usePricingText } from '../../hooks/items/usePricingText';
import { useProductSuggestions } from '../../hooks/items/useProductSuggestions';
import { useBuyEntry } from '../../hooks/shoppingList/useBuyEntry';
import { useListWriter } from '../../hooks/shoppingList/useListWriter';
import { isCountedLine } from '../../modules/checkout/itemPricing';
import { getEntryName } from '../../modules/shoppingList/entryMatching';
import type { ListEntry } from '../../modules/shoppingList/types';
import type { Trip } from '../../modules/trips/types';
import { createStyleHook } from '../../theme/appTheme';
import { space } from '../../theme/tokens';

interface EntryRowProps {
  entry: ListEntry;
  /** The active trip. */
  trip: Trip | undefined;
  listedProductIds: Set<string | undefined>;
}

/** Offers the usual product for a general word: "Whole milk 1 L" for "milk". */
function ProductProposal({ entry, trip, listedProductIds }: EntryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatUnitPrice } = usePricingText();
  const writeList = useListWriter();
  const [product] = useProductSuggestions({
    searchText: entry.name,
    storeName: trip?.storeName ?? null,
    limit: 1,
  });
  if (!product?.lastPurchase || listedProductIds.has(product.productId)) {
    return null;
  }
  const { productId } = product;
  const name = product.name ?? entry.name;
  return (
    <NamedPriceChip
      name={t('shoppingList.useProduct', { name })}
      price={formatUnitPrice(product.lastPurchase)}
      onPress={() =>
        writeList(
          list => list.setEntryProduct(entry.id, productId),
          () => t('shoppingList.added', { name }),
        )
      }
      style={styles.proposal}
    />
  );
}

function BuyButton({ entry, trip }: { entry: ListEntry; trip: Trip }) {
  const { t } = useTranslation();
  const buyEntry = useBuyEntry(trip);
  return (
    <IconButton
      variant="filled"
      iconSize={20}
      icon={entry.product?.lastPurchase ? 'cart-plus' : 'line-scan'}
      label={t('shoppingList.buy', { name: getEntryName(entry) })}
      onPress={() => buyEntry(entry)}
    />
  );
}

export function EntryRow(props: EntryRowProps) {
  const { entry, trip } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { describeUnitPrice, formatQuantity } = usePricingText();
  const writeList = useListWriter();
  const name = getEntryName(entry);
  const lastPurchase = entry.product?.lastPurchase;
  const removeEntry = () =>
    writeList(
      list => list.deleteEntries([entry.id]),
      () => t('item.removed', { name }),
    );
  return (
    <Card style={styles.card}>
      <Row style={styles.line}>
        <View accessible style={styles.text}>
          <AppText testID="user-text" variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" color="mutedText">
            {lastPurchase
              ? describeUnitPrice(lastPurchase)
              : t('shoppingList.noPrice')}
          </AppText>
        </View>
        <Row>
          {isCountedLine(entry) ? (
            <RowStepper
              name={name}
              quantity={entry.quantity}
              onStep={step =>
                writeList(list => list.stepEntryQuantity(entry.id, step))
              }
              onRemove={removeEntry}
            />
          ) : (
            <>
              <AppText variant="strong">{formatQuantity(entry)}</AppText>
              <IconButton
                icon="close"
                iconSize={18}
                label={t('item.remove', { name })}
                onPress={removeEntry}
              />
            </>
          )}
          {trip && <BuyButton entry={entry} trip={trip} />}
        </Row>
      </Row>
      {!entry.product && <ProductProposal {...props} />}
    </Card>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  card: { paddingVertical: 10, paddingRight: 10, gap: space.sm },
  line: { justifyContent: 'flex-end' },
  text: { minWidth: 0, flexGrow: 1, flexShrink: 1, flexBasis: 96 * fontScale },
  proposal: { alignSelf: 'flex-start' },
}));

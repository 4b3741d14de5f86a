import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemPhoto } from '../../components/trips/ItemPhoto';
import { ItemPricingDetails } from '../../components/trips/ItemRow';
import { useItemRow } from '../../components/trips/useItemRow';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import {
  AmountText,
  AppText,
  Caption,
} from '../../components/ui/primitives/AppText';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import { useStackNavigation } from '../../hooks/shared/routes';
import { useSheet } from '../../hooks/shared/useSheet';
import type { Item } from '../../modules/trips/types';

function Detail({ label, text }: { label: string; text: string | null }) {
  return (
    text !== null && (
      <View accessible>
        <Caption>{label}</Caption>
        <AppText selectable>{text}</AppText>
      </View>
    )
  );
}

/** A read-only item with its photo, notes and code. */
export function ItemDetailSheet({
  item,
  onClosed,
}: {
  item: Item;
  onClosed(): void;
}) {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const navigation = useStackNavigation();
  const row = useItemRow(item);
  const { title, amount, photoFile } = row;
  const { productId } = item;
  return (
    <BottomSheet controller={sheet} title={title}>
      {photoFile && (
        <ItemPhoto file={photoFile} resizeMode="contain" style={styles.photo} />
      )}
      <View accessible>
        {amount !== '' && <AmountText variant="display">{amount}</AmountText>}
        <ItemPricingDetails row={row} />
      </View>
      <Detail label={t('item.notes')} text={item.notes} />
      <Detail label={t('item.code')} text={item.codeValue} />
      {productId !== null && (
        <MenuRow
          icon="chart-line"
          label={t('item.priceHistory')}
          onPress={() =>
            sheet.closeSheet(() =>
              navigation.navigate('Product', { productId }),
            )
          }
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1 },
});

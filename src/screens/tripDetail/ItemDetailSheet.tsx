import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemPhoto } from '../../components/trips/ItemPhoto';
import { useItemRow } from '../../components/trips/useItemRow';
import { Row } from '../../components/ui/layout/Row';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import {
  AmountText,
  AppText,
  Caption,
} from '../../components/ui/primitives/AppText';
import { Badge } from '../../components/ui/primitives/Badge';
import { useItemPhotoFile } from '../../hooks/items/usePhotoFile';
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
  const photoFile = useItemPhotoFile(item);
  const { title, subtitle, amount, badge } = useItemRow(item);
  return (
    <BottomSheet controller={sheet} title={title}>
      {photoFile && (
        <ItemPhoto file={photoFile} resizeMode="contain" style={styles.photo} />
      )}
      <Row accessible>
        <View>
          {amount !== undefined && (
            <AmountText variant="display">{amount}</AmountText>
          )}
          <AppText color="mutedText">{subtitle}</AppText>
        </View>
        {badge && <Badge {...badge} />}
      </Row>
      <Detail label={t('item.notes')} text={item.notes} />
      <Detail label={t('item.code')} text={item.codeValue} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1 },
});

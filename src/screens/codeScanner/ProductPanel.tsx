import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScannerPanel } from '../../components/camera/ScannerPanel';
import { createNeedsPriceBadge } from '../../components/trips/useItemRow';
import {
  getRowLabel,
  ListRow,
  type ListRowProps,
} from '../../components/ui/layout/ListRow';
import { Row, rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { Badge } from '../../components/ui/primitives/Badge';
import { Icon } from '../../components/ui/primitives/Icon';
import type { CodeOffer } from '../../hooks/scanning/useCodeScanning';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { usePurchaseLabel } from '../../hooks/items/usePurchaseLabel';
import { formatAmount, formatDecimal } from '../../modules/money/formatNumber';

/** The GS1 field separator and other control characters have no glyph. */
const CONTROL_CHARACTERS = /\p{Cc}+/gu;

function useOfferRow({
  product,
  lastPurchase,
  draft,
  matchingItem,
}: CodeOffer): ListRowProps {
  const { t } = useTranslation();
  const format = usePreferences();
  const getPurchaseLabel = usePurchaseLabel();
  const title = draft.name ?? '';
  const basketLabel =
    matchingItem &&
    t('codeScanner.inBasket', {
      quantity: formatDecimal(matchingItem.quantity, format.decimalDelimiter),
    });
  if (draft.needsPrice) {
    return {
      title,
      leading: (
        <Icon
          name={product.isWeighedGoods ? 'scale' : 'barcode'}
          color="brandText"
        />
      ),
      subtitle: product.isWeighedGoods
        ? t('codeScanner.weighedGoods')
        : (basketLabel ?? t('codeScanner.newProduct')),
      badge: createNeedsPriceBadge(t),
    };
  }
  const isRecalled = product.priceMinor === null && lastPurchase !== null;
  return {
    title,
    tone: 'brand',
    leading: (
      <Icon name={isRecalled ? 'history' : 'qrcode'} color="brandText" />
    ),
    subtitle: isRecalled
      ? getPurchaseLabel(lastPurchase)
      : t('codeScanner.priceFromCode'),
    amount: formatAmount(draft.unitPriceMinor, format),
    badge: basketLabel ? { label: basketLabel, tone: 'success' } : undefined,
  };
}

export function ProductPanel({
  offer,
  onNewPrice,
}: {
  offer: CodeOffer;
  onNewPrice(): void;
}) {
  const { t } = useTranslation();
  const row = useOfferRow(offer);
  const actions = (
    <>
      {!offer.draft.needsPrice && (
        <ActionButton
          variant="secondary"
          label={t('codeScanner.newPrice')}
          onPress={onNewPrice}
          style={rowItem.growLeast}
        />
      )}
      <ActionButton
        label={t('common.add')}
        disabled={offer.isLocked}
        onPress={offer.acceptOffer}
        style={rowItem.grow}
      />
    </>
  );
  return (
    <ScannerPanel
      announcement={getRowLabel({ ...row, badge: undefined })}
      actions={actions}
    >
      <Row>
        <AppText variant="strong" numberOfLines={2} style={styles.value}>
          {offer.code.value.replace(CONTROL_CHARACTERS, ' ')}
        </AppText>
        <Badge
          label={t(`codeScanner.formats.${offer.code.format}`)}
          tone="neutral"
        />
      </Row>
      <View accessible testID="code-offer">
        <ListRow {...row} />
      </View>
    </ScannerPanel>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexBasis: '60%' },
});

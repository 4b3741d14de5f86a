import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BareInput } from '../../components/ui/fields/BareInput';
import { FormField } from '../../components/ui/fields/FormField';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { Icon } from '../../components/ui/primitives/Icon';
import { IconButton } from '../../components/ui/primitives/IconButton';
import { usePricingText } from '../../hooks/items/usePricingText';
import { compareWithHistory } from '../../modules/products/priceComparison';
import type { ScannedProduct } from '../../modules/products/types';
import type { ItemDraft } from '../../modules/trips/types';
import { useAppTheme } from '../../theme/appTheme';
import { size, space } from '../../theme/tokens';
import type { TagPanelProps } from './types';

const DIFFERENCE_COLORS = {
  brand: 'mutedText',
  warning: 'warningText',
  success: 'withinText',
} as const;

function HistoryHint({
  draft,
  product,
}: {
  draft: ItemDraft;
  product: ScannedProduct;
}) {
  const { t } = useTranslation();
  const { describePriceDifference, formatUnitPrice } = usePricingText();
  const { differenceMinor, cheaperPurchase } = compareWithHistory(
    draft,
    product,
  );
  const difference =
    differenceMinor !== null && describePriceDifference(differenceMinor);
  return (
    <View style={styles.hint}>
      {difference && (
        <AppText variant="detail" color={DIFFERENCE_COLORS[difference.tone]}>
          {difference.label}
        </AppText>
      )}
      {cheaperPurchase && (
        <AppText
          testID="user-text"
          variant="detail"
          color="mutedText"
          numberOfLines={1}
        >
          {t('priceScanner.cheaperAt', {
            amount: formatUnitPrice(cheaperPurchase),
            storeName: cheaperPurchase.storeName ?? '',
          })}
        </AppText>
      )}
    </View>
  );
}

function CameraButton({ scanner }: Pick<TagPanelProps, 'scanner'>) {
  const { t } = useTranslation();
  const { width, fontScale } = useAppTheme();
  const props = scanner.capture
    ? ({
        icon: 'camera-retake-outline',
        label: t('priceScanner.retake'),
        onPress: scanner.resumeCamera,
      } as const)
    : ({
        icon: 'camera-outline',
        label: t('priceScanner.capture'),
        disabled: scanner.session.status !== 'ready',
        onPress: scanner.startCapture,
      } as const);
  return width / fontScale < size.narrowDisplay ? (
    <IconButton {...props} />
  ) : (
    <ActionButton
      isCompact
      variant="secondary"
      style={styles.cameraButton}
      {...props}
    />
  );
}

/** The editable name, what history says about the price, and Capture or Retake. */
export function TagHeader({ scanner, form }: TagPanelProps) {
  const { t } = useTranslation();
  return (
    <View>
      <FormField error={form.nameError}>
        <View style={styles.row}>
          <Icon name="pencil-outline" color="mutedText" size={16} />
          <BareInput
            label={t('item.name')}
            variant="strong"
            placeholder={t('priceScanner.namePlaceholder')}
            value={form.values.name}
            onFocus={() => scanner.editTag()}
            onChangeText={name => scanner.editTag({ name })}
            style={styles.name}
          />
          <CameraButton scanner={scanner} />
        </View>
      </FormField>
      {form.product && (
        <HistoryHint
          draft={form.scannedItem?.draft ?? form.tagDraft}
          product={form.product}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1, minHeight: size.touchTarget },
  cameraButton: { paddingHorizontal: space.md },
  hint: { marginTop: -space.xs },
});

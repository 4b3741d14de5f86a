import { useTranslation } from 'react-i18next';
import { ScannerPanel } from '../../components/camera/ScannerPanel';
import { rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import type { PriceScanner } from '../../hooks/scanning/usePriceScanner';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { createBundlePricing } from '../../modules/money/pricing';
import type { PriceTagReading } from '../../modules/priceTags/types';

export function NoPricePanel({
  scanner,
  reading,
}: {
  scanner: PriceScanner;
  reading: PriceTagReading;
}) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { weightPrice, suggestedName: name } = reading;
  const hint = scanner.capture?.isDiskFull
    ? t('priceScanner.diskFullHint')
    : t('priceScanner.noPriceHint');
  const actions = (
    <>
      <ActionButton
        variant="secondary"
        label={t('scanner.typePrice')}
        onPress={() => scanner.typePrice({ name })}
        style={rowItem.growLeast}
      />
      <ActionButton
        variant={weightPrice ? 'secondary' : 'primary'}
        icon="camera-retake-outline"
        label={t('priceScanner.retake')}
        onPress={scanner.resumeCamera}
        style={rowItem.grow}
      />
    </>
  );
  return (
    <ScannerPanel announcement={t('priceScanner.noPrice')} actions={actions}>
      <AppText role="heading" variant="strong">
        {t('priceScanner.noPrice')}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {weightPrice
          ? t('priceScanner.weightPriceHint', {
              amount: formatAmount(weightPrice.amountMinor),
              unit: weightPrice.unit,
            })
          : hint}
      </AppText>
      {weightPrice && (
        <ActionButton
          icon="scale"
          label={t('priceScanner.soldByWeight')}
          onPress={() =>
            scanner.sendToEditor({
              name,
              pricing: createBundlePricing(weightPrice.amountMinor, 1),
              weightUnit: weightPrice.unit,
            })
          }
        />
      )}
    </ScannerPanel>
  );
}

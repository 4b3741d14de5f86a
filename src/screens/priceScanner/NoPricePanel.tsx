import { ScannerPanel } from '../../components/camera/ScannerPanel';
import { rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import type { PriceScanner } from '../../hooks/scanning/usePriceScanner';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { messages } from '../../i18n/messages';
import { createBundlePricing } from '../../modules/money/pricing';
import type { PriceTagReading } from '../../modules/priceTags/types';

const text = messages.priceScanner;

export function NoPricePanel({
  scanner,
  reading,
}: {
  scanner: PriceScanner;
  reading: PriceTagReading;
}) {
  const formatAmount = useAmountFormatter();
  const { weightPrice, suggestedName: name } = reading;
  const hint = scanner.capture?.isDiskFull
    ? text.diskFullHint
    : text.noPriceHint;
  const actions = (
    <>
      <ActionButton
        variant="secondary"
        label={messages.scanner.typePrice}
        onPress={() => scanner.typePrice({ name })}
        style={rowItem.growLeast}
      />
      <ActionButton
        variant={weightPrice ? 'secondary' : 'primary'}
        icon="camera-retake-outline"
        label={text.retake}
        onPress={scanner.resumeCamera}
        style={rowItem.grow}
      />
    </>
  );
  return (
    <ScannerPanel announcement={text.noPrice} actions={actions}>
      <AppText role="heading" variant="strong">
        {text.noPrice}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {weightPrice
          ? text.weightPriceHint(
              formatAmount(weightPrice.amountMinor),
              weightPrice.unit,
            )
          : hint}
      </AppText>
      {weightPrice && (
        <ActionButton
          icon="scale"
          label={text.soldByWeight}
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

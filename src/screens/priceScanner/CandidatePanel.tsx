import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScannerPanel } from '../../components/camera/ScannerPanel';
import { BareInput } from '../../components/ui/fields/BareInput';
import { FormField } from '../../components/ui/fields/FormField';
import { QuantityStepper } from '../../components/ui/fields/QuantityStepper';
import { Row, rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { Icon } from '../../components/ui/primitives/Icon';
import type { PriceScanner } from '../../hooks/scanning/usePriceScanner';
import type { ScannedTag } from '../../hooks/shared/routes';
import { useFinalAction } from '../../hooks/shared/useExclusiveAction';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import {
  calculateBudgetStatus,
  type BudgetUsage,
} from '../../modules/budget/budgetStatus';
import { itemNameSchema } from '../../modules/forms/itemForm';
import { createBundlePricing } from '../../modules/money/pricing';
import type {
  PriceCandidate,
  PriceTagReading,
} from '../../modules/priceTags/types';
import { createStyleHook } from '../../theme/appTheme';
import { size, space } from '../../theme/tokens';
import { CandidateChips } from './CandidateChips';
import { useCandidateLabel } from './useCandidateLabel';

function BalanceForecast(usage: BudgetUsage) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatAmount = useAmountFormatter();
  const { level, differenceMinor } = calculateBudgetStatus(usage);
  const isOver = level === 'overLimit';
  return (
    <AppText
      variant="detail"
      color={isOver ? 'dangerText' : 'mutedText'}
      style={styles.flexibleText}
    >
      {t(isOver ? 'priceScanner.overAfter' : 'priceScanner.leftAfter', {
        amount: formatAmount(differenceMinor),
      })}
    </AppText>
  );
}

function CandidateActions({
  scanner,
  tag,
}: {
  scanner: PriceScanner;
  tag: ScannedTag | null;
}) {
  const { t } = useTranslation();
  const submitTag = useFinalAction(
    async (submit: (tag: ScannedTag) => Promise<boolean> | void) =>
      tag !== null && ((await submit(tag)) ?? true),
  );
  if (scanner.target === 'editor') {
    return (
      <ActionButton
        label={t('priceScanner.usePrice')}
        onPress={() => submitTag(scanner.sendToEditor)}
        style={rowItem.grow}
      />
    );
  }
  return (
    <>
      <ActionButton
        variant="secondary"
        label={t('common.add')}
        onPress={() => submitTag(scanner.addAndEdit)}
        style={rowItem.grow}
      />
      <ActionButton
        label={t('priceScanner.addAndScanNext')}
        onPress={() => submitTag(scanner.addAndResume)}
        style={rowItem.grow}
      />
    </>
  );
}

interface CandidatePanelProps {
  scanner: PriceScanner;
  reading: PriceTagReading;
  selectedCandidate: PriceCandidate;
}

export function CandidatePanel({
  scanner,
  reading,
  selectedCandidate,
}: CandidatePanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getLabel = useCandidateLabel();
  const [nameText, setNameText] = useState(reading.suggestedName ?? '');
  // A multi-buy is bought in whole bundles; any other price has bundles of one.
  const [bundleCount, setBundleCount] = useState(1);
  const quantity = selectedCandidate.quantity * bundleCount;
  const netMinor = selectedCandidate.amountMinor * bundleCount;
  const name = itemNameSchema.safeParse(nameText);
  const tag = name.success
    ? { name: name.data, pricing: createBundlePricing(netMinor, quantity) }
    : null;

  return (
    <ScannerPanel
      announcement={getLabel(selectedCandidate)}
      actions={<CandidateActions scanner={scanner} tag={tag} />}
    >
      <FormField error={name.error?.issues[0]?.message}>
        <Row>
          <View style={[styles.nameField, styles.flexibleText]}>
            <Icon name="pencil-outline" color="mutedText" size={18} />
            <BareInput
              label={t('item.name')}
              variant="strong"
              placeholder={t('priceScanner.namePlaceholder')}
              value={nameText}
              onChangeText={setNameText}
              style={styles.nameInput}
            />
          </View>
          <ActionButton
            isCompact
            variant="link"
            icon="camera-retake-outline"
            label={t('priceScanner.retake')}
            onPress={scanner.resumeCamera}
          />
        </Row>
      </FormField>
      <CandidateChips
        candidates={reading.candidates}
        selectedIndex={scanner.selectedIndex}
        onSelect={scanner.selectCandidate}
        onTypePrice={() => scanner.typePrice({ name: nameText, quantity })}
      />
      {scanner.target === 'trip' && (
        <Row>
          <BalanceForecast
            totalMinor={scanner.trip.totalMinor + netMinor}
            budgetMinor={scanner.trip.budgetMinor}
          />
          <QuantityStepper
            quantity={quantity}
            step={selectedCandidate.quantity}
            onChange={nextQuantity =>
              setBundleCount(nextQuantity / selectedCandidate.quantity)
            }
          >
            <AppText
              testID="scan-quantity"
              variant="strong"
              isCentered
              style={styles.quantity}
            >
              {quantity}
            </AppText>
          </QuantityStepper>
        </Row>
      )}
    </ScannerPanel>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  flexibleText: { flexGrow: 1, flexBasis: 120 * fontScale },
  nameField: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  nameInput: { flex: 1, minHeight: size.touchTarget },
  quantity: { minWidth: 24 },
}));

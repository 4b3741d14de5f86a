import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createNeedsPriceBadge } from '../../components/trips/useItemRow';
import { Row } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import {
  AmountText,
  AppText,
  Caption,
} from '../../components/ui/primitives/AppText';
import { Badge } from '../../components/ui/primitives/Badge';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import type { PricingFormOutput } from '../../modules/forms/itemForm';
import {
  calculateGrossMinor,
  calculateNetMinor,
} from '../../modules/money/pricing';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { space } from '../../theme/tokens';

interface NetPriceProps {
  /** Undefined while a pricing field is invalid. */
  pricing: PricingFormOutput | undefined;
}

function NetPrice({ pricing }: NetPriceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxWidth = useAppTheme().contentWidth / 2;
  const formatAmount = useAmountFormatter();
  if (!pricing) {
    return (
      <AppText variant="title" color="mutedText">
        –
      </AppText>
    );
  }
  if (pricing.needsPrice) {
    return <Badge {...createNeedsPriceBadge(t)} />;
  }
  const netMinor = calculateNetMinor(pricing);
  const grossMinor = calculateGrossMinor(pricing);
  return (
    <>
      <AmountText testID="net-price" variant="title" maxWidth={maxWidth}>
        {formatAmount(netMinor)}
      </AmountText>
      {grossMinor > netMinor && (
        <AmountText
          aria-hidden
          variant="detail"
          color="mutedText"
          maxWidth={maxWidth}
          style={styles.gross}
        >
          {formatAmount(grossMinor)}
        </AmountText>
      )}
    </>
  );
}

export function NetPriceBar({
  pricing,
  onSave,
}: NetPriceProps & { onSave(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View accessible style={styles.summary}>
        <Caption>{t('item.netPrice')}</Caption>
        <Row style={styles.amounts}>
          <NetPrice pricing={pricing} />
        </Row>
      </View>
      <ActionButton
        label={t('common.save')}
        onPress={onSave}
        style={styles.saveButton}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ palette, pageMargin }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: -space.md,
    marginHorizontal: -pageMargin,
    paddingTop: space.md,
    paddingHorizontal: pageMargin,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  summary: { flex: 1 },
  amounts: {
    minHeight: 30,
    justifyContent: 'flex-start',
    alignContent: 'center',
    rowGap: 0,
  },
  gross: { textDecorationLine: 'line-through' },
  saveButton: { width: '46%' },
}));

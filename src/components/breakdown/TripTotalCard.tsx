import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateBudgetStatus } from '../../modules/budget/budgetStatus';
import { getAdjustmentKind } from '../../modules/forms/adjustmentForm';
import type { Trip } from '../../modules/trips/types';
import { size } from '../../theme/tokens';
import { BudgetCard } from '../budget/BudgetCard';
import { Row } from '../ui/layout/Row';
import { AppText } from '../ui/primitives/AppText';
import { Icon } from '../ui/primitives/Icon';
import { Touchable } from '../ui/primitives/Touchable';

interface TripTotalCardProps extends PropsWithChildren {
  trip: Trip;
  onOpenBreakdown(): void;
}

/** Names what the total holds besides the items. A plain trip renders nothing. */
function ExtrasLink({ trip, onOpenBreakdown }: TripTotalCardProps) {
  const { t } = useTranslation();
  const extras = new Set([
    ...(trip.taxMinor > 0 ? (['tax'] as const) : []),
    ...(trip.depositTotalMinor > 0 ? (['deposits'] as const) : []),
    ...trip.adjustments
      .map(getAdjustmentKind)
      .map(kind => (kind === 'percentCoupon' ? 'voucher' : kind)),
  ]);
  if (extras.size === 0) {
    return null;
  }
  const summary = t('breakdown.includes', {
    extras: [...extras].map(extra => t(`breakdown.extras.${extra}`)).join(', '),
  });
  return (
    <Touchable
      aria-label={t('breakdown.details')}
      accessibilityHint={summary}
      onPress={onOpenBreakdown}
      style={styles.link}
    >
      <Row style={styles.line}>
        <AppText variant="detail" color="mutedText" style={styles.summary}>
          {summary}
        </AppText>
        <View style={styles.action}>
          <AppText variant="label" color="brandText">
            {t('breakdown.details')}
          </AppText>
          <Icon name="chevron-right" color="brandText" size={18} />
        </View>
      </Row>
    </Touchable>
  );
}

/** A finished trip leads with the amount paid, where that is known. */
export function TripTotalCard({ children, ...props }: TripTotalCardProps) {
  const { t } = useTranslation();
  const { trip, onOpenBreakdown } = props;
  const paidMinor = trip.state === 'completed' ? trip.paidMinor : null;
  return (
    <BudgetCard
      caption={paidMinor === null ? undefined : t('tripDetail.paid')}
      status={calculateBudgetStatus({
        totalMinor: paidMinor ?? trip.totalMinor,
        budgetMinor: trip.budgetMinor,
      })}
      indicatorStyle={trip.indicatorStyle}
      savedMinor={trip.savedMinor}
      onPressTotal={onOpenBreakdown}
    >
      {children}
      <ExtrasLink {...props} />
    </BudgetCard>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    marginTop: -6,
    marginBottom: -10,
  },
  line: { rowGap: 0 },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  action: { flexDirection: 'row', alignItems: 'center' },
});

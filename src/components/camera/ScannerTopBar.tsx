import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CameraSession } from '../../hooks/scanning/useCameraSession';
import { useStackNavigation } from '../../hooks/shared/routes';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { useActiveTrip } from '../../hooks/trips/useActiveTrip';
import { FontScaleLimitProvider } from '../../theme/appTheme';
import { size, space } from '../../theme/tokens';
import { BudgetIndicator } from '../budget/BudgetIndicator';
import { AppText } from '../ui/primitives/AppText';
import { Card } from '../ui/primitives/Card';
import { IconButton } from '../ui/primitives/IconButton';

function TripTotal() {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { trip, budgetStatus } = useActiveTrip();
  return (
    <Card
      tone={budgetStatus.level === 'overLimit' ? 'danger' : 'plain'}
      style={styles.card}
    >
      <AppText variant="label" isCentered>
        {t('budget.totalOfLimit', {
          total: formatAmount(trip.totalMinor),
          limit: formatAmount(trip.budgetMinor),
        })}
      </AppText>
      <BudgetIndicator
        status={budgetStatus}
        indicatorStyle={trip.indicatorStyle}
      />
    </Card>
  );
}

interface ScannerTopBarProps {
  session: CameraSession;
  title: string | undefined;
}

export function ScannerTopBar({ session, title }: ScannerTopBarProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isTorchOn } = session.viewProps;

  return (
    <FontScaleLimitProvider>
      <View style={styles.bar}>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        {title === undefined ? (
          <TripTotal />
        ) : (
          <Card style={[styles.card, styles.title]}>
            <AppText role="heading" variant="label" isCentered>
              {title}
            </AppText>
          </Card>
        )}
        <IconButton
          icon="flashlight"
          label={t('scanner.torch')}
          role="switch"
          aria-checked={isTorchOn}
          variant={isTorchOn ? 'filled' : 'outlined'}
          disabled={session.status !== 'ready' || !session.hasTorch}
          onPress={session.toggleTorch}
        />
      </View>
    </FontScaleLimitProvider>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { minHeight: size.touchTarget, justifyContent: 'center' },
  card: {
    flex: 1,
    gap: 0,
    paddingTop: 6,
    paddingBottom: space.xs,
    paddingHorizontal: space.md,
  },
});

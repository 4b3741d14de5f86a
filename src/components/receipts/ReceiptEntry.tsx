import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showNotices } from '../../hooks/shared/notices';
import { useStackNavigation } from '../../hooks/shared/routes';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { useTripDetailActions } from '../../hooks/trips/useTripDetail';
import type { Trip } from '../../modules/trips/types';
import { Row } from '../ui/layout/Row';
import { ActionButton } from '../ui/primitives/ActionButton';
import { AppText } from '../ui/primitives/AppText';

/** Opens the receipt check of a finished trip, and shows the calculated total beside a paid one. */
export function ReceiptEntry({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatAmount = useAmountFormatter();
  const { updateTrip } = useTripDetailActions(trip.id);
  const { paidMinor } = trip;

  async function removePaidTotal() {
    if (await updateTrip({ paidMinor: null })) {
      const onUndo = () => updateTrip({ paidMinor });
      showNotices([
        { text: t('receipt.paidRemoved'), tone: 'neutral', onUndo },
      ]);
    }
  }

  return (
    <>
      {paidMinor !== null && (
        <Row style={styles.paid}>
          <AppText variant="detail" color="secondaryText">
            {t('receipt.calculatedTotal', {
              amount: formatAmount(trip.totalMinor),
            })}
          </AppText>
          <ActionButton
            variant="link"
            isCompact
            label={t('receipt.removePaid')}
            onPress={removePaidTotal}
          />
        </Row>
      )}
      <ActionButton
        variant="accent"
        icon="receipt-text-check-outline"
        label={t('receipt.check')}
        onPress={() => navigation.navigate('ReceiptCheck', { tripId: trip.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({ paid: { rowGap: 0, paddingLeft: 4 } });

import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import type { ScreenProps } from '../../hooks/shared/routes';
import { useTripQuery } from '../../hooks/trips/useTripDetail';
import { FinishedTrip } from './FinishedTrip';

export function TripDetailScreen({
  navigation,
  route,
}: ScreenProps<'TripDetail'>) {
  const { t } = useTranslation();
  const { tripId, isJustFinished } = route.params;
  const tripQuery = useTripQuery(tripId);
  if (tripQuery.data) {
    return <FinishedTrip {...tripQuery.data} isJustFinished={isJustFinished} />;
  }
  return (
    <Screen
      header={
        <TitleBar title={t('tripDetail.title')} onBack={navigation.goBack} />
      }
    >
      <ScreenScrollView>
        {tripQuery.data === null ? (
          <StatusMessage
            icon="cart-off"
            title={t('tripDetail.missingTitle')}
            body={t('tripDetail.missingHint')}
          />
        ) : (
          <QueryFallback query={tripQuery} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

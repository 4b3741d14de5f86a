import { useTranslation } from 'react-i18next';
import { BudgetCard } from '../../components/budget/BudgetCard';
import { BackupReminder } from '../../components/settings/BackupReminder';
import { TripRow } from '../../components/trips/TripRow';
import { ListCell } from '../../components/ui/layout/ListRow';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { useStackNavigation } from '../../hooks/shared/routes';
import { useShopScreen } from '../../hooks/trips/useShopScreen';
import { calculateBudgetStatus } from '../../modules/budget/budgetStatus';
import type { HistoryEntry } from '../../modules/history/types';
import type { Trip } from '../../modules/trips/types';
import { MonthCard } from './MonthCard';
import { ShoppingListRow } from './ShoppingListRow';

function ContinueTripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <BudgetCard
      caption={t('home.tripInProgress')}
      status={calculateBudgetStatus(trip)}
      indicatorStyle={trip.indicatorStyle}
    >
      <AppText variant="detail" color="mutedText">
        {`${trip.storeName ?? t('trip.untitled')} · ${t('common.items', { count: trip.unitCount })}`}
      </AppText>
      <ActionButton
        label={t('home.continueTrip')}
        icon="cart-arrow-right"
        onPress={() => navigation.navigate('ActiveTrip')}
      />
    </BudgetCard>
  );
}

function RecentTrips({ trips }: { trips: HistoryEntry[] }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (trips.length === 0) {
    return (
      <StatusMessage
        icon="basket-outline"
        title={t('home.emptyTitle')}
        body={t('home.emptyHint')}
      />
    );
  }
  return (
    <ListCell>
      <SectionHeading title={t('home.recentTrips')}>
        <ActionButton
          isCompact
          variant="link"
          label={t('home.seeAll')}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'History',
              params: { showsAllTrips: true },
            })
          }
        />
      </SectionHeading>
      {trips.map(trip => (
        <TripRow key={trip.id} trip={trip} />
      ))}
    </ListCell>
  );
}

export function ShopScreen() {
  const { t } = useTranslation();
  const { activeTrip, spending, recentTrips, pendingQuery } = useShopScreen();
  return (
    <Screen
      header={<TitleBar title={t('app.name')} subtitle={t('app.tagline')} />}
    >
      <ScreenScrollView>
        {activeTrip && <ContinueTripCard trip={activeTrip} />}
        {spending && recentTrips ? (
          <>
            <MonthCard
              spending={spending}
              hasActiveTrip={activeTrip !== undefined}
            />
            <ShoppingListRow />
            <BackupReminder />
            {/* The rows omit the current year, so they are formatted again in a new month. */}
            <RecentTrips key={spending.month} trips={recentTrips} />
          </>
        ) : (
          <QueryFallback query={pendingQuery} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

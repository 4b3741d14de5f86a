import { BudgetCard } from '../../components/budget/BudgetCard';
import { TripRow } from '../../components/trips/TripRow';
import { ListCell } from '../../components/ui/layout/ListRow';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { useShopScreen } from '../../hooks/trips/useShopScreen';
import { messages } from '../../i18n/messages';
import { calculateBudgetStatus } from '../../modules/budget/budgetStatus';
import type { HistoryEntry } from '../../modules/history/types';
import type { Trip } from '../../modules/trips/types';
import { useStackNavigation } from '../../navigation/routes';
import { MonthCard } from './MonthCard';

const text = messages.home;

function ContinueTripCard({ trip }: { trip: Trip }) {
  const navigation = useStackNavigation();
  return (
    <BudgetCard
      caption={text.tripInProgress}
      status={calculateBudgetStatus(trip)}
      indicatorStyle={trip.indicatorStyle}
    >
      <AppText variant="detail" color="mutedText">
        {`${trip.storeName ?? messages.trip.untitled} · ${messages.common.items(trip.itemCount)}`}
      </AppText>
      <ActionButton
        label={text.continueTrip}
        icon="cart-arrow-right"
        onPress={() => navigation.navigate('ActiveTrip')}
      />
    </BudgetCard>
  );
}

function RecentTrips({ trips }: { trips: HistoryEntry[] }) {
  const navigation = useStackNavigation();
  if (trips.length === 0) {
    return (
      <StatusMessage
        icon="basket-outline"
        title={text.emptyTitle}
        body={text.emptyHint}
      />
    );
  }
  return (
    <ListCell>
      <SectionHeading title={text.recentTrips}>
        <ActionButton
          isCompact
          variant="link"
          label={text.seeAll}
          onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
        />
      </SectionHeading>
      {trips.map(trip => (
        <TripRow key={trip.id} trip={trip} />
      ))}
    </ListCell>
  );
}

export function ShopScreen() {
  const { activeTrip, summaryQuery } = useShopScreen();
  const summary = summaryQuery.data;
  return (
    <Screen
      header={
        <TitleBar title={messages.app.name} subtitle={messages.app.tagline} />
      }
    >
      <ScreenScrollView>
        {activeTrip ? (
          <ContinueTripCard trip={activeTrip} />
        ) : (
          summary && <MonthCard summary={summary.currentMonth} />
        )}
        {summary ? (
          <RecentTrips trips={summary.recentTrips} />
        ) : (
          <QueryFallback query={summaryQuery} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

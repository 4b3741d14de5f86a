export const home = {
  spentIn: 'Spent in {{month}}',
  noTripsThisMonth: 'Set a limit, then scan as you shop',
  savedWithDiscounts: '{{amount}} saved with discounts',
  startTrip: 'Start trip',
  tripInProgress: 'Trip in progress',
  continueTrip: 'Continue trip',
  recentTrips: 'Recent trips',
  seeAll: 'See all',
  emptyTitle: 'No trips yet',
  emptyHint: 'Your last three trips will show here.',
} as const;

export const history = {
  search: 'Search stores and items',
  clearSearch: 'Clear search',
  monthFilter: 'Month',
  allMonths: 'All months',
  matchedItem: 'Includes {{name}}',
  emptyTitle: 'Finished trips appear here',
  emptyHint: 'Finish a trip to keep what you bought, where and when.',
  noResultsTitle: 'No trips match',
  noResultsHint: 'Try another word or another month.',
  clearFilters: 'Show all trips',
} as const;

export const analytics = {
  subtitle: 'Where your money goes',
  range: 'Range',
  rangeMonths: '{{monthCount}} months',
  shortRangeMonths: '{{monthCount}} mo',
  rangeAll: 'All',
  monthlySpending: 'Monthly spending',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  averageTrip: 'Average trip',
  overBudget: 'Over budget',
  shareOfTrips: '{{percent}}% of trips',
  topStores: 'Top stores',
  expensiveItems: 'Most expensive items',
  emptyTitle: 'No spending to show yet',
  emptyHint:
    'Finish a trip to see your monthly spending, top stores and most expensive items.',
  emptyRangeTitle: 'No trips in this range',
  emptyRangeHint: 'Choose a longer range to see earlier trips.',
} as const;

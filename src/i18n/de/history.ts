export const history = {
  view: 'Anzeigen',
  views: {
    trips: 'Einkäufe',
    products: 'Produkte',
  },
  search: 'Geschäft oder Artikel suchen',
  shortSearch: 'Suchen',
  clearSearch: 'Suche löschen',
  monthFilter: 'Monat',
  allMonths: 'Alle Monate',
  matchedItem: 'Mit {{name}}',
  emptyTitle: 'Beendete Einkäufe erscheinen hier',
  emptyHint:
    'Beende einen Einkauf, um festzuhalten, was du wo und wann gekauft hast.',
  noResultsTitle: 'Kein Einkauf gefunden',
  noResultsHint: 'Versuch ein anderes Wort oder einen anderen Monat.',
  clearFilters: 'Alle Einkäufe zeigen',
};

export const analytics = {
  subtitle: 'Wohin dein Geld geht',
  range: 'Zeitraum',
  rangeMonths: '{{monthCount}} Monate',
  shortRangeMonths: '{{monthCount}} Mon.',
  rangeAll: 'Alle',
  totalSpent: 'Ausgaben gesamt',
  averageMonth: 'Schnitt {{amount}}',
  monthlySpending: 'Pro Monat',
  previousMonth: 'Voriger Monat',
  nextMonth: 'Nächster Monat',
  averageTrip: 'Ø Einkauf',
  overBudget: 'Über dem Limit',
  shareOfTrips: '{{percent}}\u00a0% der Einkäufe',
  saved: 'Gespart',
  topStores: 'Top-Geschäfte',
  priceChanges: 'Preisänderungen',
  previousPrice: 'Vorher {{amount}}',
  expensiveItems: 'Teuerste Artikel',
  byUnitPrice: 'Nach Einzelpreis',
  emptyTitle: 'Noch keine Ausgaben',
  emptyHint:
    'Beende einen Einkauf, um deine Ausgaben pro Monat, deine Geschäfte und die teuersten Artikel zu sehen.',
  emptyRangeTitle: 'Keine Einkäufe in diesem Zeitraum',
  emptyRangeHint:
    'Wähle einen längeren Zeitraum, um frühere Einkäufe zu sehen.',
};

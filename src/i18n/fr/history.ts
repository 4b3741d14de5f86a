export const history = {
  view: 'Afficher',
  views: {
    trips: 'Sorties',
    products: 'Produits',
  },
  search: 'Chercher un magasin, un article',
  shortSearch: 'Chercher',
  clearSearch: 'Effacer la recherche',
  monthFilter: 'Mois',
  allMonths: 'Tous les mois',
  matchedItem: 'Contient {{name}}',
  emptyTitle: 'Vos courses terminées s’affichent ici',
  emptyHint:
    'Terminez vos courses pour garder ce que vous avez acheté, où et quand.',
  noResultsTitle: 'Aucune sortie trouvée',
  noResultsHint: 'Essayez un autre mot ou un autre mois.',
  clearFilters: 'Voir toutes les sorties',
};

export const analytics = {
  subtitle: 'Où va votre argent',
  range: 'Période',
  rangeMonths: '{{monthCount}} mois',
  shortRangeMonths: '{{monthCount}} mois',
  rangeAll: 'Tout',
  totalSpent: 'Total dépensé',
  averageMonth: 'Moyenne {{amount}}',
  monthlySpending: 'Par mois',
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  averageTrip: 'Panier moyen',
  overBudget: 'Hors limite',
  shareOfTrips: '{{percent}}\u00a0% des sorties',
  saved: 'Économisé',
  topStores: 'Principaux magasins',
  priceChanges: 'Évolution des prix',
  previousPrice: 'Avant {{amount}}',
  expensiveItems: 'Articles les plus chers',
  byUnitPrice: 'Par prix unitaire',
  emptyTitle: 'Pas encore de dépenses',
  emptyHint:
    'Terminez vos courses pour voir vos dépenses mensuelles, vos magasins et vos articles les plus chers.',
  emptyRangeTitle: 'Aucune sortie sur cette période',
  emptyRangeHint:
    'Choisissez une période plus longue pour voir les sorties précédentes.',
};

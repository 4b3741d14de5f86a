import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/layout/Screen';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { useHistoryFilter } from '../../hooks/history/useHistoryFilter';
import { useProductCount } from '../../hooks/products/useProductQueries';
import { useAppTheme } from '../../theme/appTheme';
import { HistoryFilters } from './HistoryFilters';
import { ProductList } from './ProductList';
import { TripList } from './TripList';

export function TripHistoryScreen() {
  const { t } = useTranslation();
  const { isShort } = useAppTheme();
  const filter = useHistoryFilter();
  const productCount = useProductCount();
  const tripCount = filter.overview?.tripCount;
  const isEmpty = tripCount === 0 && !productCount;
  const showsTrips = filter.view === 'trips' || isEmpty;
  const count = showsTrips ? tripCount : productCount;
  const List = showsTrips ? TripList : ProductList;
  const filters = !isEmpty && <HistoryFilters filter={filter} />;

  return (
    <Screen
      header={
        <>
          <TitleBar
            title={t('tabs.History')}
            subtitle={
              count === undefined
                ? t('common.loading')
                : t(showsTrips ? 'common.trips' : 'products.count', { count })
            }
          />
          {!isShort && filters}
        </>
      }
    >
      <List filter={filter} header={isShort && filters} />
    </Screen>
  );
}

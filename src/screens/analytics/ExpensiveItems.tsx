import { ListCell, ListRowButton } from '../../components/ui/layout/ListRow';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { AppText } from '../../components/ui/primitives/AppText';
import { usePurchaseLabel } from '../../hooks/items/usePurchaseLabel';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { messages } from '../../i18n/messages';
import type { ExpensiveItem } from '../../modules/analytics/types';
import { getItemTitle } from '../../modules/trips/items';
import { useStackNavigation } from '../../navigation/routes';

export function ExpensiveItems({ items }: { items: ExpensiveItem[] }) {
  const navigation = useStackNavigation();
  const formatAmount = useAmountFormatter();
  const getPurchaseLabel = usePurchaseLabel();
  return (
    items.length > 0 && (
      <ListCell>
        <SectionHeading title={messages.analytics.expensiveItems} />
        {items.map((item, index) => (
          <ListRowButton
            key={item.id}
            leading={
              <AppText variant="strong" color="brandText" maxScale={1.5}>
                {index + 1}
              </AppText>
            }
            title={getItemTitle(item)}
            subtitle={getPurchaseLabel(item)}
            amount={formatAmount(item.unitPriceMinor)}
            onPress={() =>
              navigation.navigate('TripDetail', { tripId: item.tripId })
            }
          />
        ))}
      </ListCell>
    )
  );
}

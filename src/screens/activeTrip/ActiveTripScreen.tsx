import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BudgetCard } from '../../components/budget/BudgetCard';
import { Screen } from '../../components/ui/layout/Screen';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { IconButton } from '../../components/ui/primitives/IconButton';
import type { ScreenProps } from '../../hooks/shared/routes';
import { useActiveTripScreen } from '../../hooks/trips/useActiveTripScreen';
import { useAppTheme } from '../../theme/appTheme';
import { AddItemBar } from './AddItemBar';
import { EditTripSheet } from './EditTripSheet';
import { ItemList } from './ItemList';
import { TripMenu } from './TripMenu';

export function ActiveTripScreen({ navigation }: ScreenProps<'ActiveTrip'>) {
  const { t } = useTranslation();
  const { trip, items, budgetStatus, unpricedCount, ...actions } =
    useActiveTripScreen();
  const { isShort } = useAppTheme();
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | null>(null);
  const unmountSheet = () => setOpenSheet(null);

  const budgetCard = (
    <BudgetCard status={budgetStatus} indicatorStyle={trip.indicatorStyle}>
      {unpricedCount > 0 && (
        <AppText variant="detail" color="warningText">
          {t('trip.unpricedWarning', { count: unpricedCount })}
        </AppText>
      )}
    </BudgetCard>
  );
  const header = (
    <>
      <TitleBar
        title={trip.storeName ?? t('trip.untitled')}
        subtitle={t('common.items', { count: items.length })}
        maxLines={2}
        onBack={navigation.goBack}
      >
        <ActionButton
          isCompact
          variant="accent"
          label={t('trip.finish')}
          onPress={actions.requestFinish}
        />
        <IconButton
          icon="dots-vertical"
          label={t('trip.menu')}
          onPress={() => setOpenSheet('menu')}
        />
      </TitleBar>
      {!isShort && budgetCard}
    </>
  );

  return (
    <Screen header={header} footer={<AddItemBar {...actions.addActions} />}>
      <ItemList
        items={items}
        header={isShort ? budgetCard : null}
        onEdit={actions.editItem}
        onDelete={actions.deleteItem}
      />
      {openSheet === 'menu' && (
        <TripMenu
          title={trip.storeName ?? t('trip.untitled')}
          onEdit={() => setOpenSheet('edit')}
          onDiscard={actions.requestDiscard}
          onClosed={unmountSheet}
        />
      )}
      {openSheet === 'edit' && (
        <EditTripSheet
          trip={trip}
          onSubmit={actions.updateTrip}
          onClosed={unmountSheet}
        />
      )}
    </Screen>
  );
}

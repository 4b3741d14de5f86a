import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TripTotalCard } from '../../components/breakdown/TripTotalCard';
import { ToGetRow } from '../../components/shoppingList/ToGetRow';
import { ListCell } from '../../components/ui/layout/ListRow';
import { Screen } from '../../components/ui/layout/Screen';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { IconButton } from '../../components/ui/primitives/IconButton';
import type { ScreenProps } from '../../hooks/shared/routes';
import { useActiveTripScreen } from '../../hooks/trips/useActiveTripScreen';
import { useAppTheme } from '../../theme/appTheme';
import { AddItemBar } from './AddItemBar';
import { ItemList } from './ItemList';
import { TripSheets, type OpenSheet } from './TripSheets';

export function ActiveTripScreen({ navigation }: ScreenProps<'ActiveTrip'>) {
  const { t } = useTranslation();
  const { trip, items, isEnding, totalWarnings, ...actions } =
    useActiveTripScreen();
  const { isShort } = useAppTheme();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);

  const budgetCard = (
    <TripTotalCard
      trip={trip}
      onOpenBreakdown={() => setOpenSheet('breakdown')}
    >
      {totalWarnings.map(warning => (
        <AppText key={warning} variant="detail" color="warningText">
          {warning}
        </AppText>
      ))}
    </TripTotalCard>
  );
  const header = (
    <>
      <TitleBar
        title={trip.storeName ?? t('trip.untitled')}
        subtitle={t('common.items', { count: trip.unitCount })}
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
    <Screen
      isBusy={isEnding}
      header={header}
      footer={<AddItemBar {...actions.addActions} />}
    >
      <ItemList
        items={items}
        header={
          <>
            {isShort && <ListCell>{budgetCard}</ListCell>}
            <ToGetRow />
          </>
        }
        actions={actions.rowActions}
      />
      <TripSheets
        trip={trip}
        openSheet={openSheet}
        onChangeSheet={setOpenSheet}
        onSubmit={actions.updateTrip}
        onDiscard={actions.requestDiscard}
      />
    </Screen>
  );
}

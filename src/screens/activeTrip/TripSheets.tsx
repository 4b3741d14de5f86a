import {
  BreakdownSheet,
  type BreakdownTarget,
} from '../../components/breakdown/BreakdownSheet';
import type { TripSheetProps } from '../../hooks/trips/tripSheetProps';
import { AdjustmentSheet } from './AdjustmentSheet';
import { EditTripSheet } from './EditTripSheet';
import { TaxSheet } from './TaxSheet';
import { TripMenu } from './TripMenu';

export type OpenSheet = 'menu' | 'edit' | 'breakdown' | BreakdownTarget | null;

interface TripSheetsProps extends Omit<TripSheetProps, 'onClosed'> {
  openSheet: OpenSheet;
  onChangeSheet(openSheet: OpenSheet): void;
  onDiscard(): void;
}

/** Displays one sheet at a time. The breakdown's forms return to it. */
export function TripSheets({
  openSheet,
  onChangeSheet,
  onDiscard,
  ...formProps
}: TripSheetsProps) {
  const closeSheet = () => onChangeSheet(null);
  const openBreakdown = () => onChangeSheet('breakdown');
  switch (openSheet) {
    case null:
      return null;
    case 'menu':
      return (
        <TripMenu
          onEdit={() => onChangeSheet('edit')}
          onOpenBreakdown={openBreakdown}
          onDiscard={onDiscard}
          onClosed={closeSheet}
        />
      );
    case 'edit':
      return <EditTripSheet {...formProps} onClosed={closeSheet} />;
    case 'breakdown':
      return (
        <BreakdownSheet
          trip={formProps.trip}
          onEdit={onChangeSheet}
          onClosed={closeSheet}
        />
      );
    case 'tax':
      return <TaxSheet {...formProps} onClosed={openBreakdown} />;
    default:
      return (
        <AdjustmentSheet
          {...formProps}
          index={openSheet}
          onClosed={openBreakdown}
        />
      );
  }
}

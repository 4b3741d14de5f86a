import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import { useSheet } from '../../hooks/shared/useSheet';

interface TripMenuProps {
  onEdit(): void;
  onOpenBreakdown(): void;
  onDiscard(): void;
  onClosed(): void;
}

export function TripMenu({
  onEdit,
  onOpenBreakdown,
  onDiscard,
  onClosed,
}: TripMenuProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  return (
    <BottomSheet controller={sheet} title={t('trip.menu')}>
      <MenuRow
        icon="pencil-outline"
        label={t('tripForm.editTitle')}
        onPress={() => sheet.closeSheet(onEdit)}
      />
      <MenuRow
        icon="ticket-percent-outline"
        label={t('trip.adjustments')}
        onPress={() => sheet.closeSheet(onOpenBreakdown)}
      />
      <MenuRow
        isDestructive
        icon="trash-can-outline"
        label={t('trip.discard')}
        onPress={() => sheet.closeSheet(onDiscard)}
      />
    </BottomSheet>
  );
}

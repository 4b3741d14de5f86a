import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import { useSheet } from '../../hooks/shared/useSheet';

interface TripMenuProps {
  title: string;
  onEdit(): void;
  onDiscard(): void;
  onClosed(): void;
}

export function TripMenu({
  title,
  onEdit,
  onDiscard,
  onClosed,
}: TripMenuProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  return (
    <BottomSheet controller={sheet} title={title}>
      <MenuRow
        icon="pencil-outline"
        label={t('tripForm.editTitle')}
        onPress={() => sheet.closeSheet(onEdit)}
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

import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import { useSheet } from '../../hooks/shared/useSheet';
import { messages } from '../../i18n/messages';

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
  const sheet = useSheet(onClosed);
  return (
    <BottomSheet controller={sheet} title={title}>
      <MenuRow
        icon="pencil-outline"
        label={messages.tripForm.editTitle}
        onPress={() => sheet.closeSheet(onEdit)}
      />
      <MenuRow
        isDestructive
        icon="trash-can-outline"
        label={messages.trip.discard}
        onPress={() => sheet.closeSheet(onDiscard)}
      />
    </BottomSheet>
  );
}

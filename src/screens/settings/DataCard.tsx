import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import { useDataActions } from '../../hooks/settings/useDataActions';
import {
  useDateFormatter,
  usePreferences,
} from '../../hooks/shared/usePreferences';
import { messages } from '../../i18n/messages';
import { space } from '../../theme/tokens';

const { backup, settings } = messages;

export function DataCard() {
  const { lastBackupAt } = usePreferences();
  const { formatDateTime } = useDateFormatter();
  const { saveBackup, restoreBackup, exportCsv, deleteAllData } =
    useDataActions();
  return (
    <Card style={styles.card}>
      <Caption role="heading">{settings.data}</Caption>
      <AppText variant="detail" color="secondaryText" style={styles.hint}>
        {settings.dataHint}
      </AppText>
      <MenuRow
        icon="tray-arrow-down"
        label={backup.save}
        detail={
          lastBackupAt
            ? backup.lastSaved(formatDateTime(lastBackupAt))
            : backup.neverSaved
        }
        onPress={saveBackup}
      />
      <MenuRow
        icon="backup-restore"
        label={backup.restore}
        onPress={restoreBackup}
      />
      <MenuRow
        icon="table-arrow-right"
        label={backup.exportCsv}
        onPress={exportCsv}
      />
      <MenuRow
        isDestructive
        icon="trash-can-outline"
        label={settings.deleteAll}
        onPress={deleteAllData}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: space.xs },
  card: { gap: space.sm, paddingBottom: space.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import { useDataActions } from '../../hooks/settings/useDataActions';
import { useExportActions } from '../../hooks/settings/useExportActions';
import { useRestoreAction } from '../../hooks/settings/useRestoreAction';
import {
  useDateFormatter,
  usePreferences,
} from '../../hooks/shared/usePreferences';
import { space } from '../../theme/tokens';
import { RestoreSheet } from './RestoreSheet';

export function DataCard() {
  const { t } = useTranslation();
  const { lastBackupAt } = usePreferences();
  const { formatDateTime } = useDateFormatter();
  const { saveBackup, exportSpreadsheet, exportCsv } = useExportActions();
  const { restoreBackup, request } = useRestoreAction();
  const { hasUnrescuedData, rescueEarlierGenerations, deleteAllData } =
    useDataActions();
  return (
    <Card style={styles.card}>
      <Caption role="heading">{t('data.title')}</Caption>
      <AppText variant="detail" color="secondaryText" style={styles.hint}>
        {t('data.hint')}
      </AppText>
      <MenuRow
        icon="tray-arrow-down"
        label={t('backup.save')}
        detail={
          lastBackupAt
            ? t('backup.lastSaved', { date: formatDateTime(lastBackupAt) })
            : t('backup.neverSaved')
        }
        onPress={saveBackup}
      />
      <MenuRow
        icon="backup-restore"
        label={t('backup.restore')}
        onPress={restoreBackup}
      />
      <MenuRow
        icon="table-large"
        label={t('backup.exportSpreadsheet')}
        detail={t('backup.exportSpreadsheetDetail')}
        onPress={exportSpreadsheet}
      />
      <MenuRow
        icon="file-delimited-outline"
        label={t('backup.exportCsv')}
        onPress={exportCsv}
      />
      {hasUnrescuedData && (
        <MenuRow
          icon="lifebuoy"
          label={t('recovery.rescueEarlier')}
          detail={t('recovery.rescueEarlierDetail')}
          onPress={rescueEarlierGenerations}
        />
      )}
      <MenuRow
        isDestructive
        icon="trash-can-outline"
        label={t('data.deleteAll')}
        onPress={deleteAllData}
      />
      {request && <RestoreSheet {...request} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: space.xs },
  card: { gap: space.sm, paddingBottom: space.sm },
});

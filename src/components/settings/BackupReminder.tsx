import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackupReminder } from '../../hooks/settings/useBackupReminder';
import { useExportActions } from '../../hooks/settings/useExportActions';
import { useAppTheme } from '../../theme/appTheme';
import { space } from '../../theme/tokens';
import { ActionButton } from '../ui/primitives/ActionButton';
import { AppText } from '../ui/primitives/AppText';
import { Card } from '../ui/primitives/Card';
import { Icon } from '../ui/primitives/Icon';
import { IconButton } from '../ui/primitives/IconButton';

/** Renders nothing until enough finished trips are in no backup. */
export function BackupReminder() {
  const { t } = useTranslation();
  const { isStacked } = useAppTheme();
  const { isDue, tripCount, dismissReminder } = useBackupReminder();
  const { saveBackup } = useExportActions();
  if (!isDue) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {!isStacked && (
        <View style={styles.icon}>
          <Icon name="shield-outline" color="brandText" />
        </View>
      )}
      <View style={styles.content}>
        <AppText variant="detail" color="secondaryText">
          {t('backup.reminder', { count: tripCount })}
        </AppText>
        <ActionButton
          isCompact
          variant="link"
          label={t('backup.reminderAction')}
          onPress={saveBackup}
          style={styles.action}
        />
      </View>
      <IconButton
        icon="close"
        variant="plain"
        label={t('backup.dismissReminder')}
        onPress={dismissReminder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    padding: space.xs,
    paddingLeft: space.lg,
  },
  icon: { paddingTop: space.md, paddingRight: space.md },
  content: { flex: 1, paddingTop: space.md },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});

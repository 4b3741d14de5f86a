import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { hasErrorCode } from '../../data/errors';
import { useDialogStore } from '../../hooks/shared/contexts';

const NAMED_CAUSES = ['newerDatabase', 'damagedDatabase', 'diskFull'] as const;

interface RecoveryScreenProps {
  error: unknown;
  onRetry(): void;
  /** Sets the unreadable storage aside and starts with an empty one. */
  onReset(): void;
}

export function RecoveryScreen({
  error,
  onRetry,
  onReset,
}: RecoveryScreenProps) {
  const { t } = useTranslation();
  const { showDialog } = useDialogStore().getState();
  const cause =
    NAMED_CAUSES.find(code => hasErrorCode(error, code)) ?? 'unknown';

  async function requestReset() {
    const isConfirmed = await showDialog({
      title: t('recovery.startAfreshTitle'),
      body: t('recovery.startAfreshBody'),
      confirmLabel: t('recovery.startAfresh'),
      dismissLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onReset();
    }
  }

  return (
    <Screen>
      <ScreenScrollView>
        <StatusMessage
          icon="database-alert-outline"
          title={t(`recovery.${cause}.title`)}
          body={t(`recovery.${cause}.body`)}
        >
          <ActionButton label={t('common.retry')} onPress={onRetry} />
          {cause !== 'diskFull' && (
            <ActionButton
              variant="secondary"
              label={t('recovery.startAfresh')}
              onPress={requestReset}
            />
          )}
        </StatusMessage>
      </ScreenScrollView>
    </Screen>
  );
}

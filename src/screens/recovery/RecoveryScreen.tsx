import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { hasErrorCode } from '../../data/errors';
import { useDialogStore } from '../../hooks/shared/contexts';
import { messages } from '../../i18n/messages';

const text = messages.recovery;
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
  const { showDialog } = useDialogStore().getState();
  const cause =
    NAMED_CAUSES.find(code => hasErrorCode(error, code)) ?? 'unknown';

  async function requestReset() {
    const isConfirmed = await showDialog({
      title: text.startAfreshTitle,
      body: text.startAfreshBody,
      confirmLabel: text.startAfresh,
      dismissLabel: messages.common.cancel,
      isDestructive: true,
    });
    if (isConfirmed) {
      onReset();
    }
  }

  return (
    <Screen>
      <ScreenScrollView>
        <StatusMessage icon="database-alert-outline" {...text[cause]}>
          <ActionButton label={messages.common.retry} onPress={onRetry} />
          {cause !== 'diskFull' && (
            <ActionButton
              variant="secondary"
              label={text.startAfresh}
              onPress={requestReset}
            />
          )}
        </StatusMessage>
      </ScreenScrollView>
    </Screen>
  );
}

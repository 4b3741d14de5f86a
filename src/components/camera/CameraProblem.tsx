import type { CameraSession } from '../../hooks/scanning/useCameraSession';
import { messages } from '../../i18n/messages';
import { Screen, ScreenScrollView } from '../ui/layout/Screen';
import { StatusMessage } from '../ui/layout/StatusMessage';
import { ActionButton } from '../ui/primitives/ActionButton';
import { ScannerTopBar } from './ScannerTopBar';

interface CameraProblemProps {
  session: CameraSession;
  onTypePrice(): void;
}

const text = messages.scanner;

/** Replaces a scanner whose camera is denied or unavailable. */
export function CameraProblem({ session, onTypePrice }: CameraProblemProps) {
  const { title, body, ...recoveryAction } =
    session.status === 'denied'
      ? {
          title: text.deniedTitle,
          body: text.deniedBody,
          label: text.openSettings,
          onPress: session.openSystemSettings,
        }
      : {
          title: text.unavailableTitle,
          body: text.unavailableBody,
          label: messages.common.retry,
          onPress: session.restartCamera,
        };
  return (
    <Screen header={<ScannerTopBar session={session} />}>
      <ScreenScrollView>
        <StatusMessage icon="camera-off-outline" title={title} body={body}>
          <ActionButton {...recoveryAction} />
          <ActionButton
            label={text.typePrice}
            variant="secondary"
            onPress={onTypePrice}
          />
        </StatusMessage>
      </ScreenScrollView>
    </Screen>
  );
}

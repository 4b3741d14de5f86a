import { useTranslation } from 'react-i18next';
import type { CameraSession } from '../../hooks/scanning/useCameraSession';
import { Screen, ScreenScrollView } from '../ui/layout/Screen';
import { StatusMessage } from '../ui/layout/StatusMessage';
import { ActionButton } from '../ui/primitives/ActionButton';
import { ScannerTopBar } from './ScannerTopBar';

interface CameraErrorViewProps {
  session: CameraSession;
  onTypePrice(): void;
}

/** Replaces a scanner whose camera is denied or unavailable. */
export function CameraErrorView({
  session,
  onTypePrice,
}: CameraErrorViewProps) {
  const { t } = useTranslation();
  const { title, body, ...recoveryAction } =
    session.status === 'denied'
      ? {
          title: t('scanner.deniedTitle'),
          body: t('scanner.deniedBody'),
          label: t('scanner.openSettings'),
          onPress: session.openSystemSettings,
        }
      : {
          title: t('scanner.unavailableTitle'),
          body: t('scanner.unavailableBody'),
          label: t('common.retry'),
          onPress: session.restartCamera,
        };
  return (
    <Screen header={<ScannerTopBar session={session} />}>
      <ScreenScrollView>
        <StatusMessage icon="camera-off-outline" title={title} body={body}>
          <ActionButton {...recoveryAction} />
          <ActionButton
            label={t('scanner.typePrice')}
            variant="secondary"
            onPress={onTypePrice}
          />
        </StatusMessage>
      </ScreenScrollView>
    </Screen>
  );
}

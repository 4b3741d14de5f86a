import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CameraSession } from '../../hooks/scanning/useCameraSession';
import { Screen, ScreenScrollView } from '../ui/layout/Screen';
import { StatusMessage } from '../ui/layout/StatusMessage';
import { ActionButton } from '../ui/primitives/ActionButton';

interface CameraErrorViewProps {
  session: CameraSession;
  header: ReactNode;
  typePriceLabel: string | undefined;
  onTypePrice(): void;
}

/** Replaces a scanner whose camera is denied or unavailable. */
export function CameraErrorView({
  session,
  header,
  typePriceLabel,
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
    <Screen header={header}>
      <ScreenScrollView>
        <StatusMessage icon="camera-off-outline" title={title} body={body}>
          <ActionButton {...recoveryAction} />
          <ActionButton
            label={typePriceLabel ?? t('scanner.typePrice')}
            variant="secondary"
            onPress={onTypePrice}
          />
        </StatusMessage>
      </ScreenScrollView>
    </Screen>
  );
}

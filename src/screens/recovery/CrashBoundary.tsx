import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { ActionButton } from '../../components/ui/primitives/ActionButton';

function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <StatusMessage
          icon="alert-circle-outline"
          title={t('recovery.crashTitle')}
          body={t('recovery.crashBody')}
        >
          <ActionButton label={t('common.retry')} onPress={onRetry} />
        </StatusMessage>
      </ScreenScrollView>
    </Screen>
  );
}

/** Catches render errors. Retry mounts the screens again from the stored state. */
export class CrashBoundary extends Component<
  PropsWithChildren,
  { hasCrashed: boolean }
> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

import { Component, type PropsWithChildren } from 'react';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { messages } from '../../i18n/messages';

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
    return (
      <Screen>
        <ScreenScrollView>
          <StatusMessage
            icon="alert-circle-outline"
            title={messages.recovery.crashTitle}
            body={messages.recovery.crashBody}
          >
            <ActionButton
              label={messages.common.retry}
              onPress={() => this.setState({ hasCrashed: false })}
            />
          </StatusMessage>
        </ScreenScrollView>
      </Screen>
    );
  }
}

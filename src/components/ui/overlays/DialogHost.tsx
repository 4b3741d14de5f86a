import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useDialogStore } from '../../../hooks/shared/contexts';
import { createStyleHook } from '../../../theme/appTheme';
import { space } from '../../../theme/tokens';
import { ActionButton } from '../primitives/ActionButton';
import { AppText } from '../primitives/AppText';
import { Card } from '../primitives/Card';
import { ProgressBar } from '../primitives/ProgressBar';
import { Overlay } from './Overlay';

/** Displays the dialog store's request. */
export function DialogHost() {
  const styles = useStyles();
  const { request, isOpen, confirmDialog, dismissDialog, handleHidden } =
    useStore(useDialogStore());
  if (!request) {
    return null;
  }
  const { title, body, progress, confirmLabel, dismissLabel, isDestructive } =
    request;

  function handleOutsidePress() {
    // Running work is cancelled only by its button, not by a stray tap.
    if (progress === undefined) {
      dismissDialog();
    }
  }

  return (
    <Overlay
      label={title}
      transition="fade"
      isOpen={isOpen}
      onDismiss={handleOutsidePress}
      onHidden={handleHidden}
    >
      <Card style={styles.dialog}>
        <ScrollView style={styles.scroll} contentContainerStyle={styles.stack}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {body !== undefined && (
            <AppText color="secondaryText">{body}</AppText>
          )}
          {progress !== undefined && (
            <ProgressBar
              ratio={progress}
              accessible
              role="progressbar"
              aria-label={title}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={Math.round(progress * 100)}
            />
          )}
        </ScrollView>
        {dismissLabel !== undefined && (
          <View style={styles.stack}>
            {confirmLabel !== undefined && (
              <ActionButton
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={confirmDialog}
              />
            )}
            <ActionButton
              label={dismissLabel}
              variant="secondary"
              onPress={dismissDialog}
            />
          </View>
        )}
      </Card>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ palette, contentWidth }) => ({
  dialog: {
    width: Math.min(contentWidth, 400),
    maxHeight: '86%',
    alignSelf: 'center',
    padding: space.xl,
    gap: space.xl,
    boxShadow: `0 16px 40px ${palette.shadow}`,
  },
  scroll: { flexGrow: 0 },
  stack: { gap: 10 },
}));

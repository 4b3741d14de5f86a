import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../../theme/appTheme';
import { radius, space } from '../../../theme/tokens';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';

interface StatusMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  body: string;
}

/** An empty or error state. `children` are its actions. */
export function StatusMessage({
  icon,
  title,
  body,
  children,
}: StatusMessageProps) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <View style={styles.iconCircle}>
        <Icon name={icon} color="brandText" size={32} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="detail" color="secondaryText" isCentered>
        {body}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook(({ palette, fontScale, isShort }) => ({
  message: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320 * fontScale,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: isShort ? space.sm : space.xxl,
  },
  iconCircle: {
    padding: space.xl,
    marginBottom: space.sm,
    borderRadius: radius.full,
    backgroundColor: palette.brandTint,
  },
  actions: { alignSelf: 'stretch', gap: space.md, marginTop: space.lg },
}));

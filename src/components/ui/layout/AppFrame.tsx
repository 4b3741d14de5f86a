import { useMemo, type PropsWithChildren } from 'react';
import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';
import { useServices } from '../../../hooks/shared/contexts';
import { useMeasuredSize } from '../../../hooks/shared/useMeasuredSize';
import type { ThemePreference } from '../../../modules/settings/types';
import { AppThemeContext, createAppTheme } from '../../../theme/appTheme';

/** Provides the theme for `preference`, the system text size and the app's own size. */
export function AppFrame({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>) {
  const { useFontScale } = useServices().systemPreferences;
  const fontScale = useFontScale();
  const systemScheme = useColorScheme();
  const windowSize = useWindowDimensions();
  const [measuredSize, handleLayout] = useMeasuredSize();
  const { width, height } = measuredSize ?? windowSize;
  const isDark = (preference === 'auto' ? systemScheme : preference) === 'dark';
  const theme = useMemo(
    () => createAppTheme({ isDark, fontScale, width, height }),
    [isDark, fontScale, width, height],
  );

  return (
    <AppThemeContext value={theme}>
      <View
        testID={isDark ? 'dark-theme' : 'light-theme'}
        onLayout={handleLayout}
        style={[styles.frame, { backgroundColor: theme.palette.page }]}
      >
        {children}
      </View>
    </AppThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});

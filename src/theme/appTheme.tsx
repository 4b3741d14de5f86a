import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Size } from '../modules/geometry/types';
import { darkPalette, lightPalette, type Palette } from './palettes';
import { size, space } from './tokens';

interface ThemeOptions extends Size {
  isDark: boolean;
  fontScale: number;
}

interface AppTheme extends ThemeOptions {
  palette: Palette;
  pageMargin: number;
  /** The width between the page margins. */
  contentWidth: number;
  /** The width inside the padding and border of a full-width card. */
  cardContentWidth: number;
  /** True when text is so large for the width that rows become columns. */
  isStacked: boolean;
  /** True when the height leaves no room for pinned summaries. */
  isShort: boolean;
}

export function createAppTheme(options: ThemeOptions): AppTheme {
  const { isDark, fontScale, width, height } = options;
  const pageMargin = width < size.narrowDisplay ? space.lg : space.xl;
  const contentWidth = Math.min(width, size.maxContentWidth) - 2 * pageMargin;
  return {
    ...options,
    palette: isDark ? darkPalette : lightPalette,
    pageMargin,
    contentWidth,
    cardContentWidth: contentWidth - 2 * (space.lg + 1),
    isStacked: contentWidth / fontScale < 250,
    isShort: height / fontScale < 600,
  };
}

export const AppThemeContext = createContext<AppTheme | null>(null);

export function useAppTheme(): AppTheme {
  const theme = use(AppThemeContext);
  if (!theme) {
    throw new Error('useAppTheme requires an AppThemeContext provider');
  }
  return theme;
}

/** The area that bars and camera panels need at the default text size. */
const MIN_PINNED_SIZE: Size = { width: 280, height: 500 };

/**
 * Limits the system text size in bars, panels and toasts, which do not scroll, so
 * that they leave room for the content. `isDark` overrides the palette.
 */
export function FontScaleLimitProvider({
  isDark,
  children,
}: PropsWithChildren<{ isDark?: boolean }>) {
  const theme = useAppTheme();
  const scopedTheme = useMemo(() => {
    const fittingScale = Math.min(
      theme.width / MIN_PINNED_SIZE.width,
      theme.height / MIN_PINNED_SIZE.height,
    );
    const options = {
      isDark: isDark ?? theme.isDark,
      fontScale: Math.min(theme.fontScale, Math.max(fittingScale, 1)),
    };
    // Style sheets are cached by theme identity.
    const isUnchanged =
      options.isDark === theme.isDark && options.fontScale === theme.fontScale;
    return isUnchanged ? theme : createAppTheme({ ...theme, ...options });
  }, [theme, isDark]);
  return <AppThemeContext value={scopedTheme}>{children}</AppThemeContext>;
}

/** Returns a hook whose style sheet is built once per theme and shared by all callers. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const cache = new WeakMap<AppTheme, Styles>();
  return function useStyles() {
    const theme = useAppTheme();
    const styles = cache.get(theme) ?? StyleSheet.create(buildStyles(theme));
    cache.set(theme, styles);
    return styles;
  };
}

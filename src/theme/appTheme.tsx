import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Size } from '../modules/geometry/types';
import { darkPalette, lightPalette, type Palette } from './palettes';
import { size, space } from './tokens';

export interface AppTheme {
  isDark: boolean;
  palette: Palette;
  fontScale: number;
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

export function createAppTheme(
  options: { isDark: boolean; fontScale: number } & Size,
): AppTheme {
  const { isDark, fontScale, width, height } = options;
  const pageMargin = width < 360 ? space.lg : space.xl;
  const contentWidth = Math.min(width, size.maxContentWidth) - 2 * pageMargin;
  return {
    isDark,
    palette: isDark ? darkPalette : lightPalette,
    fontScale,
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

/** Renders `children` with the dark palette in either theme. */
export function DarkThemeScope({ children }: PropsWithChildren) {
  const theme = useAppTheme();
  const darkTheme = useMemo(
    () => ({ ...theme, isDark: true, palette: darkPalette }),
    [theme],
  );
  return <AppThemeContext value={darkTheme}>{children}</AppThemeContext>;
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

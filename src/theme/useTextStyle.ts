import type { TextStyle } from 'react-native';
import { useAppTheme } from './appTheme';
import { textVariants, type TextVariant } from './tokens';

/** An upper bound of Inter's mean advance in amounts, in em. */
const CHARACTER_WIDTH_EM = 0.66;

/** The largest scale of `variant` at which no word of `text` breaks within `width`. */
export function calculateFittingScale(
  text: string,
  variant: TextVariant,
  width: number,
): number {
  const length = Math.max(...text.split(' ').map(word => word.length));
  return width / (length * CHARACTER_WIDTH_EM * textVariants[variant].fontSize);
}

/**
 * Applies the system text size, so the component must set `allowFontScaling` to
 * false. Layout decisions and rendered text then use the same scale.
 */
export function useTextStyle(
  variant: TextVariant,
  maxScale = Infinity,
): TextStyle {
  const font = textVariants[variant];
  const scale = Math.min(useAppTheme().fontScale, font.maxScale, maxScale);
  return {
    fontFamily: font.fontFamily,
    fontSize: font.fontSize * scale,
    lineHeight: Math.round(font.lineHeight * scale),
    letterSpacing: font.fontSize >= 20 ? -0.02 * font.fontSize * scale : 0,
  };
}

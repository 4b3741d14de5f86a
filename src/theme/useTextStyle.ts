import type { TextStyle } from 'react-native';
import { useAppTheme } from './appTheme';
import { textVariants, type TextVariant } from './tokens';

/** An upper bound of Inter's mean advance in amounts, in em. */
const CHARACTER_WIDTH_EM = 0.66;

/** An upper bound of the width of `text` at the default text size. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  return text.length * CHARACTER_WIDTH_EM * textVariants[variant].fontSize;
}

/** The largest scale of `variant` at which no word of `text` breaks within `width`. */
export function calculateFittingScale(
  text: string,
  variant: TextVariant,
  width: number,
): number {
  const wordWidths = text
    .split(' ')
    .map(word => estimateTextWidth(word, variant));
  return width / Math.max(...wordWidths);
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

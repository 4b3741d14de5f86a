import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppTheme } from '../../../theme/appTheme';
import type { ColorName } from '../../../theme/palettes';
import type { TextVariant } from '../../../theme/tokens';
import {
  calculateFittingScale,
  useTextStyle,
} from '../../../theme/useTextStyle';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  maxScale?: number;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  maxScale = Infinity,
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const { palette, fontScale, cardContentWidth } = useAppTheme();
  // Enlarged text grows only until its longest word fills a line.
  const wordScale =
    fontScale > 1 && typeof props.children === 'string'
      ? Math.max(
          1,
          calculateFittingScale(props.children, variant, cardContentWidth),
        )
      : Infinity;
  const textStyle = useTextStyle(variant, Math.min(maxScale, wordScale));
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        textStyle,
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

/** The small uppercase label above a figure or a group. */
export function Caption(
  props: Pick<AppTextProps, 'children' | 'color' | 'role'>,
) {
  return (
    <AppText
      variant="small"
      color="mutedText"
      style={styles.caption}
      {...props}
    />
  );
}

interface AmountTextProps extends AppTextProps {
  children: string;
  /** The font shrinks until each word fits this width. */
  maxWidth?: number;
}

/** Text in tabular figures. By default it is fitted to the inside of a full-width card. */
export function AmountText({
  variant = 'strong',
  maxWidth,
  style,
  ...props
}: AmountTextProps) {
  const { cardContentWidth } = useAppTheme();
  return (
    <AppText
      variant={variant}
      maxScale={calculateFittingScale(
        props.children,
        variant,
        maxWidth ?? cardContentWidth,
      )}
      style={[styles.amount, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%', textAlign: 'left' },
  centered: { textAlign: 'center' },
  caption: { textTransform: 'uppercase', letterSpacing: 0.6 },
  amount: { fontVariant: ['tabular-nums'] },
});

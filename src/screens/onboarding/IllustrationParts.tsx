import { G, Rect, Text, type TextProps } from 'react-native-svg';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorName } from '../../theme/palettes';
import { textVariants, type TextVariant } from '../../theme/tokens';

interface SvgLabelProps extends Omit<TextProps, 'color'> {
  variant: TextVariant;
  color: ColorName;
}

export function SvgLabel({ variant, color, ...props }: SvgLabelProps) {
  const { palette } = useAppTheme();
  const { fontFamily, fontSize } = textVariants[variant];
  return (
    <Text
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={palette[color]}
      {...props}
    />
  );
}

interface SvgPillProps {
  text: string;
  centerX: number;
  centerY: number;
  fill: ColorName;
  color: ColorName;
}

export function SvgPill({ text, centerX, centerY, fill, color }: SvgPillProps) {
  const { palette } = useAppTheme();
  const width = text.length * 7.4 + 32;
  return (
    <G transform={`translate(${centerX} ${centerY})`}>
      <Rect
        x={-width / 2}
        y={-19}
        width={width}
        height={38}
        rx={19}
        fill={palette[fill]}
      />
      <SvgLabel variant="label" color={color} y={5} textAnchor="middle">
        {text}
      </SvgLabel>
    </G>
  );
}

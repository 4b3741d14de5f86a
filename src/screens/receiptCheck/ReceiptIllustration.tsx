import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/appTheme';

const PAPER = `M50 18a10 10 0 0 1 10-10h120a10 10 0 0 1 10 10v176${'l-10 8-10-8'.repeat(7)}z`;
const NAME_WIDTHS = [58, 42, 64, 50];
const OVERCHARGED_ROW = 2;

/** A receipt with one line marked. */
export function ReceiptIllustration() {
  const { palette } = useAppTheme();
  return (
    <Svg aria-hidden width={240} height={212}>
      <Path
        d={PAPER}
        fill={palette.card}
        stroke={palette.border}
        strokeLinejoin="round"
      />
      <Rect
        x={94}
        y={26}
        width={52}
        height={8}
        rx={4}
        fill={palette.brandText}
      />
      <Rect
        x={58}
        y={93}
        width={124}
        height={22}
        rx={8}
        fill={palette.warningTint}
        stroke={palette.warningText}
      />
      {NAME_WIDTHS.map((width, index) => (
        <G
          key={index}
          fill={
            index === OVERCHARGED_ROW ? palette.warningText : palette.border
          }
        >
          <Rect x={66} y={55 + 23 * index} width={width} height={6} rx={3} />
          <Rect x={152} y={55 + 23 * index} width={22} height={6} rx={3} />
        </G>
      ))}
      <Path d="M66 148h108" stroke={palette.border} strokeDasharray="4 4" />
      <G fill={palette.secondaryText}>
        <Rect x={66} y={164} width={36} height={8} rx={4} />
        <Rect x={144} y={164} width={30} height={8} rx={4} />
      </G>
      <G stroke={palette.brandText} fill="none" strokeLinecap="round">
        <Circle cx={164} cy={104} r={27} strokeWidth={5} />
        <Path d="M185 125l20 20" strokeWidth={8} />
      </G>
    </Svg>
  );
}

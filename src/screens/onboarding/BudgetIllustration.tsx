import { useTranslation } from 'react-i18next';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAppTheme } from '../../theme/appTheme';
import { SvgLabel, SvgPill } from './IllustrationParts';
import { useExampleAmount } from './useExampleAmount';

export function BudgetIllustration() {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const formatExample = useExampleAmount();
  return (
    <>
      <Defs>
        <LinearGradient id="gauge">
          <Stop offset={0.1} stopColor={palette.gradientStart} />
          <Stop offset={0.8} stopColor={palette.gradientMiddle} />
          <Stop offset={1} stopColor={palette.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Path
        d="M28 184A132 132 0 0 1 292 184"
        fill="none"
        stroke="url(#gauge)"
        strokeWidth={22}
        strokeLinecap="round"
      />
      <Circle
        cx={238}
        cy={77}
        r={17}
        fill={palette.gradientMiddle}
        stroke={palette.text}
        strokeWidth={5}
      />
      <SvgLabel
        variant="total"
        color="text"
        x={160}
        y={162}
        fontSize={36}
        textAnchor="middle"
      >
        {formatExample(4218)}
      </SvgLabel>
      <SvgLabel
        variant="body"
        color="mutedText"
        x={160}
        y={190}
        textAnchor="middle"
      >
        {t('trip.limitOf', { amount: formatExample(6000) })}
      </SvgLabel>
      <SvgPill
        text={t('budget.left', { amount: formatExample(1782) })}
        centerX={160}
        centerY={240}
        fill="withinTint"
        color="withinText"
      />
    </>
  );
}

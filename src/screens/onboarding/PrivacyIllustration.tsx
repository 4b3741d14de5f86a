import { useTranslation } from 'react-i18next';
import { Circle, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/appTheme';
import { SvgPill } from './IllustrationParts';

const SHIELD =
  'M160 88L198 103V134C198 160 182 178 160 187C138 178 122 160 122 134V103Z';
const FACT_POSITIONS = [
  { fact: 'account', centerX: 62, centerY: 64 },
  { fact: 'offline', centerX: 254, centerY: 196 },
  { fact: 'tracking', centerX: 68, centerY: 228 },
] as const;

export function PrivacyIllustration() {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  return (
    <>
      <Circle cx={160} cy={140} r={126} fill={palette.brandTint} />
      <Rect
        x={100}
        y={24}
        width={120}
        height={232}
        rx={24}
        fill={palette.field}
        stroke={palette.brandText}
        strokeWidth={4}
      />
      <Rect
        x={142}
        y={38}
        width={36}
        height={8}
        rx={4}
        fill={palette.brandText}
      />
      <Path
        d={SHIELD}
        fill={palette.brandFill}
        stroke={palette.brandFill}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path
        d="M143 137L156 150L179 123"
        fill="none"
        stroke={palette.onBrand}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {FACT_POSITIONS.map(({ fact, ...position }) => (
        <SvgPill
          key={fact}
          text={t(`onboarding.privacyFacts.${fact}`)}
          fill="withinTint"
          color="withinText"
          {...position}
        />
      ))}
    </>
  );
}

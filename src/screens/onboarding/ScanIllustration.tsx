import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/appTheme';
import { SvgLabel, SvgPill } from './IllustrationParts';
import { useExampleAmount } from './useExampleAmount';

const VIEWFINDER_CORNERS =
  'M4 44V22Q4 6 20 6H42M278 6H300Q316 6 316 22V44M316 180V202Q316 218 300 218H278M42 218H20Q4 218 4 202V180';
const BARCODE_DASHES = '2 2 4 2 1 3 3 1 1 2 5 2 2 3';

export function ScanIllustration() {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const formatExample = useExampleAmount();
  return (
    <>
      <Path
        d={VIEWFINDER_CORNERS}
        fill="none"
        stroke={palette.brandText}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <G transform="translate(22 40) rotate(-3)">
        <Rect
          width={270}
          height={158}
          rx={8}
          fill={palette.paper}
          stroke={palette.border}
        />
        <SvgLabel variant="strong" color="ink" x={16} y={30}>
          {t('onboarding.sampleProduct')}
        </SvgLabel>
        <Path
          d="M16 94H112"
          stroke={palette.ink}
          strokeWidth={40}
          strokeDasharray={BARCODE_DASHES}
        />
        <SvgLabel variant="detail" color="ink" x={16} y={140} fontSize={12}>
          {t('onboarding.sampleUnitPrice', { amount: formatExample(50) })}
        </SvgLabel>
        <Rect
          x={138}
          y={60}
          width={120}
          height={84}
          rx={12}
          fill={palette.selectionFill}
          stroke={palette.selectionOutline}
          strokeWidth={3}
        />
        <SvgLabel variant="total" color="ink" x={149} y={129} fontSize={74}>
          4
        </SvgLabel>
        <SvgLabel variant="total" color="ink" x={202} y={102} fontSize={36}>
          99
        </SvgLabel>
      </G>
      <SvgPill
        text={t('item.added', { description: formatExample(499) })}
        centerX={160}
        centerY={252}
        fill="brandFill"
        color="onBrand"
      />
    </>
  );
}

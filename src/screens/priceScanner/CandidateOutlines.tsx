import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/ui/primitives/Touchable';
import type { Frame } from '../../modules/geometry/types';
import type { PriceTagReading } from '../../modules/priceTags/types';
import { createStyleHook } from '../../theme/appTheme';
import { radius, size, space } from '../../theme/tokens';
import { useCandidateLabel } from './useCandidateLabel';

/** Pads `frame` around its centre, to at least the size of a touch target. */
function padFrame(frame: Frame): Frame {
  const width = Math.max(frame.width + space.sm, size.touchTarget);
  const height = Math.max(frame.height + space.sm, size.touchTarget);
  return {
    width,
    height,
    left: frame.left - (width - frame.width) / 2,
    top: frame.top - (height - frame.height) / 2,
  };
}

/** Follows the price in the moving picture, so it is no touch target. */
export function LiveOutline({ frame }: { frame: Frame }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.outline, styles.selected, styles.live, padFrame(frame)]}
    />
  );
}

interface CandidateOutlinesProps {
  reading: PriceTagReading;
  selectedIndex: number;
  onSelect(index: number): void;
}

export function CandidateOutlines({
  reading: { candidates, saleUnit },
  selectedIndex,
  onSelect,
}: CandidateOutlinesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getLabel = useCandidateLabel(saleUnit);
  const outlines = candidates.map(
    (candidate, index) =>
      candidate.frame && (
        <Touchable
          key={index}
          aria-label={t('priceScanner.outline', { price: getLabel(candidate) })}
          onPress={() => onSelect(index)}
          style={[
            styles.outline,
            padFrame(candidate.frame),
            index === selectedIndex && styles.selected,
          ]}
        />
      ),
  );
  // Two readings can share one frame, so the selected outline is drawn last.
  return [
    ...outlines.filter((_outline, index) => index !== selectedIndex).reverse(),
    outlines[selectedIndex],
  ];
}

const useStyles = createStyleHook(({ palette }) => ({
  outline: {
    position: 'absolute',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: palette.neutralOutline,
    boxShadow: `0 0 0 1.5px ${palette.cameraOutline}`,
  },
  live: { pointerEvents: 'none' },
  selected: {
    borderWidth: 3,
    borderColor: palette.selectionOutline,
    backgroundColor: palette.selectionFill,
  },
}));

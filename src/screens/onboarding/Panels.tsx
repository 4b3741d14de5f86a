import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { PriceFormatFields } from '../../components/settings/PriceFormatFields';
import { AmountText, AppText } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import type { CurrencySymbolInput } from '../../hooks/settings/useCurrencySymbolInput';
import { usePricePreview } from '../../hooks/settings/usePricePreview';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { space } from '../../theme/tokens';

type Topic = 'scanning' | 'budget' | 'privacy' | 'prices';

function Explanation({ topic }: { topic: Topic }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useAppTheme();
  return (
    <View style={styles.explanation}>
      <AppText role="heading" variant={isShort ? 'title' : 'display'}>
        {t(`onboarding.${topic}.title`)}
      </AppText>
      <AppText color="secondaryText">{t(`onboarding.${topic}.body`)}</AppText>
    </View>
  );
}

/** `illustration` holds SVG elements for a 320 × 280 view box. */
export function IntroPanel({
  illustration,
  topic,
}: {
  topic: Topic;
  illustration: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Card aria-hidden style={styles.illustration}>
        <Svg width="100%" height="100%" viewBox="0 0 320 280">
          {illustration}
        </Svg>
      </Card>
      <Explanation topic={topic} />
    </View>
  );
}

export function PriceFormatPanel({
  symbolInput,
}: {
  symbolInput: CurrencySymbolInput;
}) {
  const styles = useStyles();
  const pricePreview = usePricePreview();
  return (
    <View style={styles.panel}>
      <Explanation topic="prices" />
      <Card>
        <AmountText
          testID="price-preview"
          variant="total"
          color="brandText"
          isCentered
        >
          {pricePreview}
        </AmountText>
        <PriceFormatFields symbolInput={symbolInput} />
      </Card>
    </View>
  );
}

const useStyles = createStyleHook(({ isShort }) => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: isShort ? space.lg : space.xxl,
  },
  illustration: { aspectRatio: isShort ? 1.4 : 1.12 },
  explanation: { minHeight: 120, gap: space.md },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { PriceFormatFields } from '../../components/settings/PriceFormatFields';
import { AmountText, AppText } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import type { CurrencySymbolInput } from '../../hooks/settings/useCurrencySymbolInput';
import { usePricePreview } from '../../hooks/settings/usePricePreview';
import { messages } from '../../i18n/messages';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { space } from '../../theme/tokens';

interface PanelText {
  title: string;
  body: string;
}

function Explanation({ title, body }: PanelText) {
  const styles = useStyles();
  const { isShort } = useAppTheme();
  return (
    <View style={styles.explanation}>
      <AppText role="heading" variant={isShort ? 'title' : 'display'}>
        {title}
      </AppText>
      <AppText color="secondaryText">{body}</AppText>
    </View>
  );
}

/** `illustration` holds SVG elements for a 320 × 280 view box. */
export function IntroPanel({
  illustration,
  ...text
}: PanelText & { illustration: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Card aria-hidden style={styles.illustration}>
        <Svg width="100%" height="100%" viewBox="0 0 320 280">
          {illustration}
        </Svg>
      </Card>
      <Explanation {...text} />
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
      <Explanation {...messages.onboarding.prices} />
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

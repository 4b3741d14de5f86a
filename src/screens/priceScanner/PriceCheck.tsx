import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '../../components/ui/fields/FormField';
import { UnitTextField } from '../../components/ui/fields/UnitTextField';
import { Row } from '../../components/ui/layout/Row';
import { AppText } from '../../components/ui/primitives/AppText';
import { Icon } from '../../components/ui/primitives/Icon';
import type { FormInput } from '../../hooks/shared/formInputs';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { radius, space } from '../../theme/tokens';

const FIELD_PADDING = 44;
const CHARACTER_WIDTH = 10;

/** Marks an unconfirmed price, and lets the shopper correct it without leaving the camera. */
export function PriceCheck({ input }: { input: FormInput }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currencySymbol, symbolPosition } = usePreferences();
  const { fontScale } = useAppTheme();
  const characterCount =
    currencySymbol.length + (input.inputProps.value.length > 5 ? 9 : 5);
  return (
    <FormField error={input.error}>
      <Row style={styles.row}>
        <View style={styles.warning}>
          <Icon name="alert-outline" color="warningText" size={20} />
          <AppText variant="label" color="warningText" style={styles.text}>
            {t('priceScanner.checkPrice')}
          </AppText>
        </View>
        <UnitTextField
          input={input}
          label={t('priceScanner.price')}
          unit={currencySymbol}
          unitPosition={symbolPosition}
          frameStyle={{
            width: FIELD_PADDING + characterCount * CHARACTER_WIDTH * fontScale,
          }}
        />
      </Row>
    </FormField>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  row: {
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.control + space.xs,
    backgroundColor: palette.warningTint,
  },
  warning: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  text: { flex: 1 },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateBudgetStatus } from '../../modules/budget/budgetStatus';
import {
  INDICATOR_STYLES,
  type IndicatorStyle,
} from '../../modules/trips/types';
import { createStyleHook } from '../../theme/appTheme';
import { radius, space } from '../../theme/tokens';
import { BudgetIndicator } from '../budget/BudgetIndicator';
import { Row } from '../ui/layout/Row';
import { AppText } from '../ui/primitives/AppText';
import { Icon } from '../ui/primitives/Icon';
import { Touchable } from '../ui/primitives/Touchable';

const PREVIEW_STATUS = calculateBudgetStatus({
  totalMinor: 60,
  budgetMinor: 100,
});

interface IndicatorPickerProps {
  value: IndicatorStyle;
  onChange(indicatorStyle: IndicatorStyle): void;
}

export function IndicatorPicker({ value, onChange }: IndicatorPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('tripForm.indicator')}>
      {INDICATOR_STYLES.map(indicatorStyle => {
        const label = t(`budget.styles.${indicatorStyle}`);
        const isSelected = indicatorStyle === value;
        return (
          <Touchable
            key={indicatorStyle}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(indicatorStyle)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <View aria-hidden>
              <BudgetIndicator
                status={PREVIEW_STATUS}
                indicatorStyle={indicatorStyle}
              />
            </View>
            <Row>
              <AppText variant="label">{label}</AppText>
              {isSelected && (
                <Icon name="check-circle" color="brandText" size={18} />
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ palette, fontScale }) => ({
  option: {
    flexGrow: 1,
    flexBasis: 100 * fontScale,
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.border,
  },
  selected: { borderColor: palette.brandText },
}));

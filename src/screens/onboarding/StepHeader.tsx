import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { Badge } from '../../components/ui/primitives/Badge';
import { createStyleHook } from '../../theme/appTheme';
import { radius, size, space } from '../../theme/tokens';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onSkip?(): void;
}

export function StepHeader({ stepIndex, stepCount, onSkip }: StepHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Row style={styles.row}>
        <Badge
          label={t('onboarding.step', { step: stepIndex + 1, stepCount })}
          tone="brand"
        />
        {onSkip && (
          <ActionButton
            isCompact
            variant="link"
            label={t('onboarding.skip')}
            onPress={onSkip}
          />
        )}
      </Row>
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_value, index) => (
          <View
            key={index}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  row: { minHeight: size.touchTarget, alignContent: 'center' },
  segments: { flexDirection: 'row', gap: space.xs, marginTop: space.xs },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: palette.border,
  },
  reached: { backgroundColor: palette.brandFill },
}));

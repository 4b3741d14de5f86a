import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { space } from '../../../theme/tokens';
import { Row } from '../layout/Row';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

interface FormFieldProps extends PropsWithChildren {
  label?: string;
  error?: string;
  /** Places the control beside the label instead of below it. */
  isInline?: boolean;
}

function ValidationMessage({ text }: { text: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" color="dangerText" size={18} />
      <AppText variant="detail" color="dangerText" style={styles.errorText}>
        {text}
      </AppText>
    </View>
  );
}

/** Lays out a control with its visible label and validation message. */
export function FormField({
  label,
  error,
  isInline,
  children,
}: FormFieldProps) {
  const Container = isInline ? Row : View;
  return (
    <View style={styles.stack}>
      <Container style={styles.stack}>
        {label !== undefined && (
          <AppText variant="label" color="secondaryText">
            {label}
          </AppText>
        )}
        {children}
      </Container>
      {error !== undefined && <ValidationMessage text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  errorText: { flex: 1 },
});

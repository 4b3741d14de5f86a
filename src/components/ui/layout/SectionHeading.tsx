import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme/tokens';
import { AppText } from '../primitives/AppText';
import { Row } from './Row';

/** `children` is a trailing figure or action. */
export function SectionHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Row style={styles.heading}>
      <AppText role="heading" variant="strong" color="secondaryText">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: space.xxl, alignContent: 'center', rowGap: 0 },
});

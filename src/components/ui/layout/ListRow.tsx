import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../../theme/appTheme';
import { radius, size, space } from '../../../theme/tokens';
import { AmountText, AppText } from '../primitives/AppText';
import { Badge, type BadgeProps } from '../primitives/Badge';
import { Card, type CardTone } from '../primitives/Card';
import { Touchable } from '../primitives/Touchable';
import { Row } from './Row';

export interface ListRowProps {
  /** The content of the leading tile: an icon, a photo or a rank. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  amount?: string;
  badge?: BadgeProps;
  footnote?: string;
  tone?: CardTone;
  /** Ends the second line. It must not be a control inside a `ListRowButton`. */
  trailing?: ReactNode;
}

export function getRowLabel({
  title,
  subtitle,
  amount,
  badge,
  footnote,
}: ListRowProps): string {
  return [title, subtitle, amount, badge?.label, footnote]
    .filter(Boolean)
    .join(', ');
}

export function ListRow({
  leading,
  title,
  subtitle,
  amount,
  badge,
  footnote,
  tone,
  trailing,
}: ListRowProps) {
  const styles = useStyles();
  return (
    <Card tone={tone} style={styles.row}>
      {leading && <View style={styles.tile}>{leading}</View>}
      <View style={styles.lines}>
        <Row style={styles.line}>
          <AppText
            testID="user-text"
            variant="strong"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {amount !== undefined && <AmountText>{amount}</AmountText>}
        </Row>
        <Row style={styles.line}>
          {subtitle !== undefined && (
            <AppText variant="detail" color="mutedText">
              {subtitle}
            </AppText>
          )}
          {badge && <Badge {...badge} />}
          {trailing}
        </Row>
        {footnote !== undefined && (
          <AppText
            testID="user-text"
            variant="detail"
            color="brandText"
            numberOfLines={1}
          >
            {footnote}
          </AppText>
        )}
      </View>
    </Card>
  );
}

export function ListRowButton({
  onPress,
  ...row
}: ListRowProps & { onPress(): void }) {
  return (
    <Touchable aria-label={getRowLabel(row)} onPress={onPress}>
      <ListRow {...row} />
    </Touchable>
  );
}

/** Spaces the rows of a virtualized list, which measures cells without gaps or margins. */
export function ListCell({ children }: PropsWithChildren) {
  return <View style={useStyles().cell}>{children}</View>;
}

const useStyles = createStyleHook(({ palette, fontScale, isStacked }) => ({
  row: isStacked
    ? { padding: space.md, gap: space.sm }
    : {
        flexDirection: 'row',
        alignItems: 'center',
        padding: space.md,
        paddingRight: 14,
      },
  tile: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  lines: { flex: isStacked ? undefined : 1, gap: 2 },
  line: { rowGap: 2, columnGap: 6 },
  title: { minWidth: 0, flexGrow: 1, flexShrink: 1, flexBasis: 96 * fontScale },
  cell: { paddingBottom: space.sm, gap: space.sm },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { size, space } from '../../theme/tokens';
import { estimateTextWidth } from '../../theme/useTextStyle';
import { AmountText, AppText } from '../ui/primitives/AppText';
import { Badge } from '../ui/primitives/Badge';
import { Card } from '../ui/primitives/Card';
import { Touchable, type TouchableProps } from '../ui/primitives/Touchable';
import { ItemPhoto } from './ItemPhoto';
import type { ItemRowContent } from './useItemRow';

const PADDING = 14;
const MIN_TITLE_WIDTH = 112;
const MIN_AMOUNT_WIDTH = 64;

interface ItemRowProps extends TouchableProps {
  row: ItemRowContent;
  /** Drawn over the row, because a button cannot contain another. */
  control?: { element: ReactNode; width: number };
}

/** The calculation and the badges of an item. */
export function ItemPricingDetails({ row }: { row: ItemRowContent }) {
  return (
    <View style={styles.details}>
      {row.subtitle !== '' && (
        <AppText variant="detail" color="mutedText">
          {row.subtitle}
        </AppText>
      )}
      {row.badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

/** The control stands before the amount, or below it on a narrow display. */
export function ItemRow({ row, control, ...props }: ItemRowProps) {
  const { contentWidth, fontScale } = useAppTheme();
  const amountWidth =
    Math.max(estimateTextWidth(row.amount, 'strong'), MIN_AMOUNT_WIDTH) *
    fontScale;
  const controlWidth = control?.width ?? 0;
  const freeWidth =
    contentWidth -
    2 * PADDING -
    MIN_TITLE_WIDTH * fontScale -
    (row.photoFile ? size.touchTarget + space.sm : 0);
  const isStacked = freeWidth < Math.max(amountWidth, controlWidth);
  // The middle of the row must open the item.
  const isInline = amountWidth + controlWidth + 2 * PADDING < contentWidth / 2;
  const amountStyle = isInline
    ? { width: amountWidth + controlWidth + space.xs }
    : control && {
        minWidth: controlWidth,
        paddingBottom: size.touchTarget - 6,
      };

  return (
    <View>
      <Touchable aria-label={row.label} {...props}>
        <Card style={[styles.card, !isStacked && styles.line]}>
          <View style={[styles.line, !isStacked && styles.flexible]}>
            {row.photoFile && (
              <ItemPhoto file={row.photoFile} style={styles.photo} />
            )}
            <View style={styles.flexible}>
              <AppText testID="user-text" variant="strong" numberOfLines={2}>
                {row.title}
              </AppText>
              <ItemPricingDetails row={row} />
              {row.notes !== null && (
                <AppText
                  testID="user-text"
                  variant="detail"
                  color="brandText"
                  numberOfLines={1}
                >
                  {row.notes}
                </AppText>
              )}
            </View>
          </View>
          <View style={[styles.amount, amountStyle]}>
            <AmountText>{row.amount}</AmountText>
          </View>
        </Card>
      </Touchable>
      {control && (
        <View
          style={[
            styles.control,
            isInline
              ? { right: PADDING + amountWidth + space.xs }
              : styles.bottomControl,
          ]}
        >
          {control.element}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 60,
    paddingHorizontal: PADDING,
    paddingVertical: 10,
    gap: 0,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  flexible: { flex: 1 },
  photo: { width: size.touchTarget, height: size.touchTarget },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  amount: { alignItems: 'flex-end' },
  control: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bottomControl: { right: PADDING, justifyContent: 'flex-end' },
});

import type { ComponentProps, PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { createStyleHook, useAppTheme } from '../../../theme/appTheme';
import { space } from '../../../theme/tokens';
import { estimateTextWidth } from '../../../theme/useTextStyle';
import { Chip } from '../primitives/Chip';

/** One line of chips that scrolls sideways to the edges of the page. */
export function ChipRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

interface NamedPriceChipProps extends Omit<
  ComponentProps<typeof Chip>,
  'label'
> {
  name: string;
  price: string | null;
}

/** The price moves to its own line when truncating the name would hide it. */
export function NamedPriceChip({ name, price, ...props }: NamedPriceChipProps) {
  const styles = useStyles();
  const { cardContentWidth, fontScale } = useAppTheme();
  const label = price === null ? name : `${name} · ${price}`;
  const fitsOneLine =
    estimateTextWidth(label, 'label') * fontScale <= cardContentWidth;
  return (
    <Chip
      {...(fitsOneLine
        ? { label }
        : { label: name, detail: price ?? undefined })}
      aria-label={label}
      testID="user-text"
      style={styles.chip}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ pageMargin, contentWidth }) => ({
  row: { flexGrow: 0, marginHorizontal: -pageMargin },
  chips: { gap: space.sm, paddingHorizontal: pageMargin },
  chip: { maxWidth: contentWidth },
}));

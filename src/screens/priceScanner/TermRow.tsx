import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/ui/layout/Row';
import { AppText } from '../../components/ui/primitives/AppText';
import { Badge, type BadgeProps } from '../../components/ui/primitives/Badge';
import { createStyleHook } from '../../theme/appTheme';
import { radius, size, space } from '../../theme/tokens';

interface TermRowProps extends BadgeProps, PropsWithChildren {
  text: string | undefined;
}

/** An offer or deposit that the tag attaches to its price. `children` is a link button. */
export function TermRow({ text, children, ...badge }: TermRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Row style={styles.description}>
        <Badge {...badge} />
        {text !== undefined && <AppText variant="detail">{text}</AppText>}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  row: {
    minHeight: size.touchTarget + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  description: {
    flex: 1,
    justifyContent: 'flex-start',
    rowGap: 2,
    paddingVertical: 6,
  },
}));

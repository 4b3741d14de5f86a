import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { messages } from '../../../i18n/messages';
import { PinnedScope, useAppTheme } from '../../../theme/appTheme';
import { size, space } from '../../../theme/tokens';
import { AppText } from '../primitives/AppText';
import { IconButton } from '../primitives/IconButton';

interface TitleBarProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  maxLines?: number;
  onBack?(): void;
}

/** `children` are the trailing actions. */
export function TitleBar({
  title,
  subtitle,
  maxLines = 1,
  onBack,
  children,
}: TitleBarProps) {
  const stackVariant =
    useAppTheme().width < size.narrowDisplay ? 'strong' : 'heading';
  return (
    <PinnedScope>
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label={messages.common.back}
            onPress={onBack}
          />
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={onBack ? stackVariant : 'title'}

            numberOfLines={maxLines}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="detail"
              color="mutedText"

              numberOfLines={maxLines}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </PinnedScope>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1, paddingLeft: 2 },
});

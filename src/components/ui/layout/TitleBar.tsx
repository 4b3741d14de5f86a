import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimitProvider, useAppTheme } from '../../../theme/appTheme';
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
  maxLines = 2,
  onBack,
  children,
}: TitleBarProps) {
  const { t } = useTranslation();
  const stackVariant =
    useAppTheme().width < size.narrowDisplay ? 'strong' : 'heading';
  return (
    <FontScaleLimitProvider>
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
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
    </FontScaleLimitProvider>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1, paddingLeft: 2 },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useAppTheme } from '../../../theme/appTheme';

export function Spinner(props: Pick<ActivityIndicatorProps, 'size' | 'style'>) {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.brandText}
      {...props}
    />
  );
}

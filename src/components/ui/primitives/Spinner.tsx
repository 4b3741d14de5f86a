import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { messages } from '../../../i18n/messages';
import { useAppTheme } from '../../../theme/appTheme';

export function Spinner(props: Pick<ActivityIndicatorProps, 'size' | 'style'>) {
  const { palette } = useAppTheme();
  return (
    <ActivityIndicator
      aria-label={messages.common.loading}
      color={palette.brandText}
      {...props}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme/tokens';
import { ActionButton } from '../primitives/ActionButton';
import { Spinner } from '../primitives/Spinner';
import { StatusMessage } from './StatusMessage';

interface QueryFallbackProps {
  query: { isError: boolean; refetch(): unknown };
}

export function LoadingState() {
  return <Spinner size="large" style={styles.spinner} />;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (!query.isError) {
    return <LoadingState />;
  }
  return (
    <StatusMessage
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      body={t('common.loadFailedHint')}
    >
      <ActionButton
        label={t('common.retry')}
        variant="secondary"
        onPress={query.refetch}
      />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { TextField } from '../ui/fields/TextField';
import { Icon } from '../ui/primitives/Icon';
import { IconButton } from '../ui/primitives/IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(searchText: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      placeholder={
        useAppTheme().isStacked ? t('history.shortSearch') : props.label
      }
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="magnify" color="mutedText" size={20} />}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('history.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      frameStyle={styles.frame}
    />
  );
}

const styles = StyleSheet.create({ frame: { paddingRight: 2 } });

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toTextInput } from '../../hooks/shared/formInputs';
import { useStoreSuggestions } from '../../hooks/trips/useStores';
import { ChipRow } from '../ui/fields/ChipRow';
import { LabeledTextField } from '../ui/fields/LabeledTextField';
import { Chip } from '../ui/primitives/Chip';

/** The `storeName` field of the surrounding form, with past stores to choose from. */
export function StoreField() {
  const { t } = useTranslation();
  const input = toTextInput(
    useController<{ storeName: string }>({ name: 'storeName' }),
  );
  const { value, onChangeText } = input.inputProps;
  const suggestions = useStoreSuggestions(value);
  return (
    <>
      <LabeledTextField
        label={t('tripForm.store')}
        input={input}
        placeholder={t('tripForm.storePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipRow label={t('tripForm.pastStores')}>
          {suggestions.map(name => (
            <Chip
              key={name}
              testID="user-text"
              label={name}
              icon={name === value ? 'check' : 'history'}
              onPress={() => onChangeText(name)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

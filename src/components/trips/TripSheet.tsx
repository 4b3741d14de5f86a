import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useFinalAction } from '../../hooks/shared/useExclusiveAction';
import { useSheet } from '../../hooks/shared/useSheet';
import { useTripForm } from '../../hooks/trips/useTripForm';
import type { TripFormValues } from '../../modules/forms/tripForm';
import type { TripDraft } from '../../modules/trips/types';
import { space } from '../../theme/tokens';
import { AmountField } from '../ui/fields/AmountField';
import { FormField } from '../ui/fields/FormField';
import { LabeledTextField } from '../ui/fields/LabeledTextField';
import { BottomSheet } from '../ui/overlays/BottomSheet';
import { ActionButton } from '../ui/primitives/ActionButton';
import { Chip } from '../ui/primitives/Chip';
import { IndicatorPicker } from './IndicatorPicker';

interface TripSheetProps {
  title: string;
  submitLabel: string;
  initialValues: TripFormValues;
  /** Resolves whether the trip was saved. */
  onSubmit(draft: TripDraft): Promise<boolean>;
  /** `unsavedValues` is null after a successful submit. */
  onClosed(unsavedValues: TripFormValues | null): void;
}

/** Android opens no keyboard for a field that takes the focus before its modal window does. */
const FOCUSES_AFTER_OPENING = Platform.OS === 'android';

/** The form that starts or edits a trip. */
export function TripSheet({
  title,
  submitLabel,
  initialValues,
  onSubmit,
  onClosed,
}: TripSheetProps) {
  const { t } = useTranslation();
  const { form, budget, storeName, storeSuggestions, indicatorStyle } =
    useTripForm(initialValues);
  const isSaved = useRef(false);
  const sheet = useSheet(() =>
    onClosed(isSaved.current ? null : form.getValues()),
  );
  const saveTrip = useFinalAction(async (draft: TripDraft) => {
    isSaved.current = await onSubmit(draft);
    if (isSaved.current) {
      sheet.closeSheet();
    }
    return isSaved.current;
  });
  const isBudgetEmpty = initialValues.budget === '';
  const submitForm = () => form.handleSubmit(saveTrip)();

  return (
    <BottomSheet
      controller={sheet}
      title={title}
      onShown={
        isBudgetEmpty && FOCUSES_AFTER_OPENING
          ? () => form.setFocus('budget')
          : undefined
      }
      footer={<ActionButton label={submitLabel} onPress={submitForm} />}
    >
      <AmountField
        label={t('tripForm.budget')}
        input={budget}
        autoFocus={isBudgetEmpty && !FOCUSES_AFTER_OPENING}
        onSubmitEditing={submitForm}
      />
      <LabeledTextField
        label={t('tripForm.store')}
        input={storeName}
        placeholder={t('tripForm.storePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {storeSuggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {storeSuggestions.map(name => (
            <Chip
              key={name}
              label={name}
              icon={name === storeName.inputProps.value ? 'check' : 'history'}
              onPress={() => storeName.inputProps.onChangeText(name)}
            />
          ))}
        </ScrollView>
      )}
      <FormField label={t('tripForm.indicator')}>
        <IndicatorPicker
          value={indicatorStyle.value}
          onChange={indicatorStyle.onChange}
        />
      </FormField>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: space.sm },
});

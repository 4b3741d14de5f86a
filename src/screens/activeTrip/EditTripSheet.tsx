import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { TripSheet } from '../../components/trips/TripSheet';
import { useConfirmDiscard } from '../../hooks/shared/useConfirmDiscard';
import { usePreferences } from '../../hooks/shared/usePreferences';
import {
  toTripFormValues,
  type TripFormValues,
} from '../../modules/forms/tripForm';
import type { TripDraft } from '../../modules/trips/types';

interface EditTripSheetProps {
  trip: TripDraft;
  onSubmit(draft: TripDraft): Promise<boolean>;
  onClosed(): void;
}

/** Dismissed with changes, it asks first and opens again on "Keep editing". */
export function EditTripSheet({
  trip,
  onSubmit,
  onClosed,
}: EditTripSheetProps) {
  const { t } = useTranslation();
  const storedValues = toTripFormValues(trip, usePreferences());
  const confirmDiscard = useConfirmDiscard();
  const [values, setValues] = useState<TripFormValues | null>(storedValues);

  async function handleClosed(unsavedValues: TripFormValues | null) {
    setValues(null);
    if (
      !unsavedValues ||
      shallow(unsavedValues, storedValues) ||
      (await confirmDiscard())
    ) {
      onClosed();
    } else {
      setValues(unsavedValues);
    }
  }

  return (
    values && (
      <TripSheet
        title={t('tripForm.editTitle')}
        submitLabel={t('common.save')}
        initialValues={values}
        onSubmit={onSubmit}
        onClosed={handleClosed}
      />
    )
  );
}

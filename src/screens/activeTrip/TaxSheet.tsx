import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TaxFields } from '../../components/breakdown/TaxFields';
import { GuardedFormSheet } from '../../components/ui/overlays/FormSheet';
import { AppText } from '../../components/ui/primitives/AppText';
import { usePreferences } from '../../hooks/shared/usePreferences';
import type { TripSheetProps } from '../../hooks/trips/tripSheetProps';
import {
  createTaxFormSchema,
  toTaxFormValues,
} from '../../modules/forms/tripTaxForm';

export function TaxSheet({ trip, onSubmit, onClosed }: TripSheetProps) {
  const { t } = useTranslation();
  const format = usePreferences();
  // A snapshot keeps the sheet unchanged while it closes after Save.
  const [isNew] = useState(trip.taxRates.length === 0);
  return (
    <GuardedFormSheet
      title={t('tax.title')}
      schema={createTaxFormSchema(format)}
      initialValues={toTaxFormValues(trip, format)}
      focusedField={isNew ? 'firstTaxRate' : undefined}
      onSubmit={onSubmit}
      onRemove={isNew ? undefined : () => onSubmit({ taxRates: [] })}
      onClosed={onClosed}
    >
      {fieldProps => (
        <>
          <AppText variant="detail" color="secondaryText">
            {t('tax.hint')}
          </AppText>
          <TaxFields label={t('tax.rate')} {...fieldProps} />
        </>
      )}
    </GuardedFormSheet>
  );
}

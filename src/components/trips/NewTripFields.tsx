import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { useStorePreferences } from '../../hooks/trips/useStores';
import type { NewTripFormValues } from '../../modules/forms/tripForm';
import {
  isTaxAddedAtCheckout,
  toTaxFormValues,
} from '../../modules/forms/tripTaxForm';
import {
  formatAmount,
  formatPlainAmount,
} from '../../modules/money/formatNumber';
import type { StorePreferences } from '../../modules/trips/types';
import { TaxFields } from '../breakdown/TaxFields';
import { MonthlyRemainder } from '../budget/MonthlyRemainder';
import type { FirstFieldProps } from '../ui/overlays/FormSheet';
import { ActionButton } from '../ui/primitives/ActionButton';
import { TripFields } from './TripFields';

const TAX_FIELDS = [
  'firstTaxRate',
  'secondTaxRate',
  'isTaxedByDefault',
] as const;

/** The tax fields follow the chosen store until the shopper edits one of them. */
function useStoreTax(preferences: StorePreferences | null) {
  const format = usePreferences();
  const { getValues, setValue, watch } = useFormContext<NewTripFormValues>();
  useEffect(
    () =>
      watch((_values, { name, type }) => {
        if (type === 'change' && TAX_FIELDS.some(field => field === name)) {
          setValue('isTaxEdited', true);
        }
      }).unsubscribe,
    [setValue, watch],
  );
  useEffect(() => {
    if (!getValues('isTaxEdited')) {
      const values = toTaxFormValues(preferences, format);
      TAX_FIELDS.forEach(field => setValue(field, values[field]));
    }
  }, [format, getValues, preferences, setValue]);
}

export function NewTripFields(props: FirstFieldProps) {
  const { t } = useTranslation();
  const format = usePreferences();
  const { control, setValue } = useFormContext<NewTripFormValues>();
  const {
    storeName = '',
    budgetMinor,
    firstTaxRate,
    isTaxEdited,
  } = useWatch({ control });
  const preferences = useStorePreferences(storeName);
  const lastBudgetText =
    preferences && formatPlainAmount(preferences.budgetMinor, format);
  useStoreTax(preferences);

  return (
    <TripFields {...props} budgetHint={<MonthlyRemainder />}>
      {preferences && lastBudgetText !== null && (
        <ActionButton
          isCompact
          variant="accent"
          icon={lastBudgetText === budgetMinor ? 'check' : 'restore'}
          label={t('tripForm.useLastLimit', {
            amount: formatAmount(preferences.budgetMinor, format),
          })}
          onPress={() =>
            setValue('budgetMinor', lastBudgetText, { shouldValidate: true })
          }
        />
      )}
      {(isTaxAddedAtCheckout(format.region) ||
        isTaxEdited ||
        firstTaxRate !== '') && <TaxFields label={t('tripForm.tax')} />}
    </TripFields>
  );
}

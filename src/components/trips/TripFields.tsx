import type { PropsWithChildren, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNumberInput } from '../../hooks/shared/formInputs';
import { usePreferences } from '../../hooks/shared/usePreferences';
import type { TripFormValues } from '../../modules/forms/tripForm';
import { getTypedDecimals } from '../../modules/money/parseNumber';
import { AmountField } from '../ui/fields/AmountField';
import { FormField } from '../ui/fields/FormField';
import type { FirstFieldProps } from '../ui/overlays/FormSheet';
import { IndicatorPicker } from './IndicatorPicker';
import { StoreField } from './StoreField';

/** The fields that New trip and Edit trip share. `children` follow the store. */
export function TripFields({
  children,
  budgetHint,
  ...budgetProps
}: PropsWithChildren<FirstFieldProps & { budgetHint?: ReactNode }>) {
  const { t } = useTranslation();
  const { control } = useFormContext<TripFormValues>();
  const budget = useNumberInput(
    useController({ control, name: 'budgetMinor' }),
    getTypedDecimals(usePreferences()),
  );
  const indicator = useController({ control, name: 'indicatorStyle' }).field;
  return (
    <>
      <AmountField
        label={t('tripForm.budget')}
        input={budget}
        {...budgetProps}
      />
      {budgetHint}
      <StoreField />
      {children}
      <FormField label={t('tripForm.indicator')}>
        <IndicatorPicker
          value={indicator.value}
          onChange={indicator.onChange}
        />
      </FormField>
    </>
  );
}

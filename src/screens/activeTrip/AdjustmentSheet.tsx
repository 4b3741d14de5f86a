import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PercentField } from '../../components/breakdown/PercentField';
import { AmountField } from '../../components/ui/fields/AmountField';
import {
  GuardedFormSheet,
  type FirstFieldProps,
} from '../../components/ui/overlays/FormSheet';
import { AppText } from '../../components/ui/primitives/AppText';
import { ChoiceGroup } from '../../components/ui/primitives/ChoiceGroup';
import { useNumberInput } from '../../hooks/shared/formInputs';
import { usePreferences } from '../../hooks/shared/usePreferences';
import type { TripSheetProps } from '../../hooks/trips/tripSheetProps';
import type { Adjustment } from '../../modules/checkout/types';
import {
  ADJUSTMENT_KINDS,
  createAdjustmentSchema,
  toAdjustmentFormValues,
  type AdjustmentFormValues,
} from '../../modules/forms/adjustmentForm';
import { PERCENT_DECIMALS } from '../../modules/money/limits';
import { getTypedDecimals } from '../../modules/money/parseNumber';

function AdjustmentFields({
  allowsPercent,
  ...fieldProps
}: FirstFieldProps & { allowsPercent: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<AdjustmentFormValues>();
  const kind = useController({ control, name: 'kind' }).field;
  const amount = useNumberInput(
    useController({ control, name: 'amount' }),
    getTypedDecimals(usePreferences()),
  );
  return (
    <>
      <ChoiceGroup
        isGrid
        label={t('adjustment.title')}
        options={ADJUSTMENT_KINDS.filter(
          option => allowsPercent || option !== 'percentCoupon',
        )}
        value={kind.value}
        getOptionLabel={option => t(`adjustment.kinds.${option}`)}
        onChange={kind.onChange}
      />
      <AppText variant="detail" color="secondaryText">
        {t(`adjustment.hints.${kind.value}`)}
      </AppText>
      {kind.value === 'percentCoupon' ? (
        <PercentField
          name="percent"
          label={t('adjustment.percent')}
          maxDecimals={PERCENT_DECIMALS}
          {...fieldProps}
        />
      ) : (
        <AmountField
          label={t('adjustment.amount')}
          input={amount}
          {...fieldProps}
        />
      )}
    </>
  );
}

/** Edits the adjustment at `index`, or adds one when `index` is past the last. */
export function AdjustmentSheet({
  trip,
  index,
  onSubmit,
  onClosed,
}: TripSheetProps & { index: number }) {
  const { t } = useTranslation();
  const format = usePreferences();
  // A snapshot keeps the sheet unchanged while it closes after Save.
  const [adjustments] = useState(trip.adjustments);
  const adjustment = adjustments[index];
  const replaceAdjustment = (...replacements: Adjustment[]) => [
    ...adjustments.slice(0, index),
    ...replacements,
    ...adjustments.slice(index + 1),
  ];
  const otherAdjustments = replaceAdjustment();
  return (
    <GuardedFormSheet
      title={t('adjustment.title')}
      schema={createAdjustmentSchema(format)}
      initialValues={toAdjustmentFormValues(adjustment, format)}
      focusedField={adjustment ? undefined : 'amount'}
      onSubmit={output => onSubmit({ adjustments: replaceAdjustment(output) })}
      onRemove={
        adjustment && (() => onSubmit({ adjustments: otherAdjustments }))
      }
      onClosed={onClosed}
    >
      {fieldProps => (
        <AdjustmentFields
          allowsPercent={otherAdjustments.every(
            ({ type }) => type !== 'percentCoupon',
          )}
          {...fieldProps}
        />
      )}
    </GuardedFormSheet>
  );
}

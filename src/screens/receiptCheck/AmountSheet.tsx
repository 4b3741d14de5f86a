import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountField } from '../../components/ui/fields/AmountField';
import {
  GuardedFormSheet,
  type FirstFieldProps,
} from '../../components/ui/overlays/FormSheet';
import { ChoiceGroup } from '../../components/ui/primitives/ChoiceGroup';
import { useNumberInput } from '../../hooks/shared/formInputs';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { createAmountSchema } from '../../modules/forms/fieldSchemas';
import { formatPlainAmount } from '../../modules/money/formatNumber';
import { getTypedDecimals } from '../../modules/money/parseNumber';
import type { MinorAmount } from '../../modules/money/types';

const SIGNS = ['charge', 'deduction'] as const;

interface AmountValues {
  amount: string;
  sign: (typeof SIGNS)[number];
}

interface AmountFieldsProps {
  label: string;
  /** A decimal keypad has no minus key, so the sign is a choice. */
  canBeNegative?: boolean;
}

function AmountFields({
  canBeNegative,
  ...fieldProps
}: AmountFieldsProps & FirstFieldProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<AmountValues>();
  const sign = useController({ control, name: 'sign' }).field;
  const input = useNumberInput(
    useController({ control, name: 'amount' }),
    getTypedDecimals(usePreferences()),
  );
  return (
    <>
      <AmountField input={input} {...fieldProps} />
      {canBeNegative && (
        <ChoiceGroup
          label={t('receipt.signLabel')}
          options={SIGNS}
          value={sign.value}
          getOptionLabel={option => t(`receipt.signs.${option}`)}
          onChange={sign.onChange}
        />
      )}
    </>
  );
}

interface AmountSheetProps extends AmountFieldsProps {
  title: string;
  submitLabel?: string;
  amountMinor: MinorAmount | null;
  onSubmit(amountMinor: MinorAmount): void;
  onRemove?(): void;
  onClosed(): void;
}

/** Asks for an amount as it is printed on the receipt. */
export function AmountSheet({
  amountMinor,
  label,
  canBeNegative,
  onSubmit,
  onRemove,
  ...sheetProps
}: AmountSheetProps) {
  const format = usePreferences();
  const schema = z
    .object({
      amount: createAmountSchema(format, 'amountRequired'),
      sign: z.enum(SIGNS),
    })
    .transform(({ amount, sign }) =>
      sign === 'deduction' ? 0 - amount : amount,
    );
  // A correction changes nothing that is stored, so it cannot fail.
  const runCorrection = async (correct: () => void) => {
    correct();
    return true;
  };
  return (
    <GuardedFormSheet<AmountValues, MinorAmount>
      {...sheetProps}
      schema={schema}
      initialValues={{
        amount:
          amountMinor === null
            ? ''
            : formatPlainAmount(Math.abs(amountMinor), format),
        sign: canBeNegative && (amountMinor ?? 0) < 0 ? 'deduction' : 'charge',
      }}
      focusedField="amount"
      onSubmit={output => runCorrection(() => onSubmit(output))}
      onRemove={onRemove && (() => runCorrection(onRemove))}
    >
      {fieldProps => (
        <AmountFields
          label={label}
          canBeNegative={canBeNegative}
          {...fieldProps}
        />
      )}
    </GuardedFormSheet>
  );
}

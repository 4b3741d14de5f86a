import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountField } from '../../components/ui/fields/AmountField';
import {
  GuardedFormSheet,
  type FirstFieldProps,
} from '../../components/ui/overlays/FormSheet';
import { AppText } from '../../components/ui/primitives/AppText';
import { useUpdatePreferences } from '../../hooks/settings/useUpdatePreferences';
import { useNumberInput } from '../../hooks/shared/formInputs';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { createPositiveAmountSchema } from '../../modules/forms/fieldSchemas';
import { formatPlainAmount } from '../../modules/money/formatNumber';
import { getTypedDecimals } from '../../modules/money/parseNumber';
import type { MinorAmount } from '../../modules/money/types';

function BudgetField(props: FirstFieldProps) {
  const { t } = useTranslation();
  const input = useNumberInput(
    useController<{ budget: string }>({ name: 'budget' }),
    getTypedDecimals(usePreferences()),
  );
  return (
    <>
      <AmountField label={t('home.budgetAmount')} input={input} {...props} />
      <AppText variant="detail" color="secondaryText">
        {t('home.budgetHint')}
      </AppText>
    </>
  );
}

export function MonthlyBudgetSheet({ onClosed }: { onClosed(): void }) {
  const { t } = useTranslation();
  const settings = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const budgetMinor = settings.monthlyBudgetMinor;
  const saveBudget = async (monthlyBudgetMinor: MinorAmount | null) =>
    (await updatePreferences({ monthlyBudgetMinor })) !== null;
  return (
    <GuardedFormSheet
      title={t('home.monthlyBudget')}
      schema={z.object({ budget: createPositiveAmountSchema(settings) })}
      initialValues={{
        budget:
          budgetMinor === null ? '' : formatPlainAmount(budgetMinor, settings),
      }}
      focusedField="budget"
      onSubmit={({ budget }) => saveBudget(budget)}
      onRemove={budgetMinor === null ? undefined : () => saveBudget(null)}
      onClosed={onClosed}
    >
      {fieldProps => <BudgetField {...fieldProps} />}
    </GuardedFormSheet>
  );
}

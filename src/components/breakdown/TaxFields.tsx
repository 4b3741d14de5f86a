import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TaxFormValues } from '../../modules/forms/tripTaxForm';
import { TAX_RATE_DECIMALS } from '../../modules/money/limits';
import type { FirstFieldProps } from '../ui/overlays/FormSheet';
import { ActionButton } from '../ui/primitives/ActionButton';
import { SwitchRow } from '../ui/primitives/SwitchRow';
import { PercentField } from './PercentField';

/** One rate field; the rest appears once it has a value. */
export function TaxFields(props: Partial<FirstFieldProps> & { label: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<TaxFormValues>();
  const { firstTaxRate, secondTaxRate } = useWatch({ control });
  const taxedDefault = useController({
    control,
    name: 'isTaxedByDefault',
  }).field;
  const [hasSecondRate, setHasSecondRate] = useState(false);
  if (secondTaxRate && !hasSecondRate) {
    setHasSecondRate(true);
  }
  return (
    <>
      <PercentField
        name="firstTaxRate"
        maxDecimals={TAX_RATE_DECIMALS}
        {...props}
      />
      {hasSecondRate && (
        <PercentField
          name="secondTaxRate"
          label={t('tax.secondRate')}
          maxDecimals={TAX_RATE_DECIMALS}
          autoFocus={!secondTaxRate}
        />
      )}
      {firstTaxRate !== '' && !hasSecondRate && (
        <ActionButton
          isCompact
          variant="link"
          icon="plus"
          label={t('tax.addSecondRate')}
          onPress={() => setHasSecondRate(true)}
          style={styles.link}
        />
      )}
      {firstTaxRate !== '' && (
        <SwitchRow
          label={t('tax.taxedByDefault')}
          detail={t('tax.taxedByDefaultHint')}
          value={taxedDefault.value}
          onChange={taxedDefault.onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});

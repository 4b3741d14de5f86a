import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '../../components/ui/fields/FormField';
import { UnitTextField } from '../../components/ui/fields/UnitTextField';
import { Row } from '../../components/ui/layout/Row';
import { Chip } from '../../components/ui/primitives/Chip';
import { IconButton } from '../../components/ui/primitives/IconButton';
import type { ItemForm } from '../../hooks/items/useItemForm';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { formatAmount, formatDecimal } from '../../modules/money/formatNumber';
import { createStyleHook } from '../../theme/appTheme';
import { space } from '../../theme/tokens';
import { CheckChip } from './CheckChip';
import { useAmountProps } from './useAmountProps';

export function DepositField({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const deposit = useAmountProps(form, 'deposit');
  const label = t('itemEditor.depositPerUnit');
  if (form.values.deposit === null) {
    return null;
  }
  return (
    <FormField isInline label={label} error={deposit.input.error}>
      <View style={styles.deposit}>
        <UnitTextField
          {...deposit}
          label={label}
          autoFocus={form.values.deposit === ''}
          frameStyle={styles.field}
        />
        <IconButton
          icon="close"
          label={t('itemEditor.removeDeposit')}
          onPress={() => form.updateValues({ deposit: null })}
        />
      </View>
    </FormField>
  );
}

/** One line of chips for what most items do without. */
export function PricingOptions({
  form,
  taxRates,
}: {
  form: ItemForm;
  taxRates: string[];
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = usePreferences();
  const { offer, saleUnit, deposit, taxRateIndex, referencePriceMinor } =
    form.values;
  const reference = referencePriceMinor !== null && {
    amount: formatAmount(referencePriceMinor, format),
  };
  return (
    <Row style={styles.options}>
      {taxRates.map((rate, index) => (
        <CheckChip
          key={index}
          label={
            taxRates.length === 1
              ? t('itemEditor.taxed')
              : t('itemEditor.taxedAt', {
                  rate: formatDecimal(rate, format.decimalDelimiter),
                })
          }
          isChecked={index === taxRateIndex}
          onChange={isChecked =>
            form.updateValues({ taxRateIndex: isChecked ? index : null })
          }
        />
      ))}
      {offer.type === 'none' && (
        <Chip
          icon="plus"
          label={t('itemEditor.offer')}
          aria-label={t('itemEditor.addOffer')}
          onPress={() =>
            form.updateValues({
              offer: {
                ...offer,
                type: saleUnit === 'each' ? 'multiBuy' : 'quantityTier',
              },
            })
          }
        />
      )}
      {deposit === null && saleUnit === 'each' && (
        <Chip
          icon="plus"
          label={t('itemEditor.deposit')}
          aria-label={t('itemEditor.addDeposit')}
          onPress={() => form.updateValues({ deposit: '' })}
        />
      )}
      {reference && (
        <Chip
          icon="close"
          label={t('itemEditor.referencePrice', reference)}
          aria-label={t('itemEditor.removeReferencePrice', reference)}
          onPress={() => form.updateValues({ referencePriceMinor: null })}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  deposit: {
    width: Math.max(188, 136 * fontScale),
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  field: { flex: 1 },
  options: { justifyContent: 'flex-start' },
}));

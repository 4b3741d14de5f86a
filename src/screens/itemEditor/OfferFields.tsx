import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '../../components/ui/fields/FormField';
import {
  UnitTextField,
  type UnitTextFieldProps,
} from '../../components/ui/fields/UnitTextField';
import { Row } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { IconButton } from '../../components/ui/primitives/IconButton';
import { usePricingInput, type ItemForm } from '../../hooks/items/useItemForm';
import { MAX_OFFER_TIERS } from '../../modules/checkout/limits';
import { getScaleUnit } from '../../modules/checkout/units';
import { getQuantityDecimals } from '../../modules/forms/fieldSchemas';
import {
  EMPTY_TIER,
  type OfferFormValues,
} from '../../modules/forms/offerForm';
import { PERCENT_DECIMALS } from '../../modules/money/limits';
import { createStyleHook } from '../../theme/appTheme';
import { useAmountProps } from './useAmountProps';

interface OfferFieldsProps {
  form: ItemForm;
}

function LabeledColumn(props: UnitTextFieldProps) {
  return (
    <View style={useStyles().column}>
      <FormField label={props.label}>
        <UnitTextField {...props} />
      </FormField>
    </View>
  );
}

function MultiBuyFields({ form }: OfferFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = usePricingInput(form, 'offer.count', 0);
  const total = useAmountProps(form, 'offer.totalMinor');
  return (
    <FormField error={count.error ?? total.input.error}>
      <Row>
        <UnitTextField
          input={count}
          label={t('itemEditor.offerCount')}
          autoFocus={form.values.offer.count === ''}
          frameStyle={styles.count}
        />
        <AppText>{t('itemEditor.offerConnector')}</AppText>
        <UnitTextField
          {...total}
          label={t('itemEditor.offerTotal')}
          frameStyle={styles.total}
        />
      </Row>
    </FormField>
  );
}

function BuyGetFields({ form }: OfferFieldsProps) {
  const { t } = useTranslation();
  const buyCount = usePricingInput(form, 'offer.buyCount', 0);
  const getCount = usePricingInput(form, 'offer.getCount', 0);
  const percent = usePricingInput(form, 'offer.percent', PERCENT_DECIMALS);
  return (
    <FormField error={buyCount.error ?? getCount.error ?? percent.error}>
      <Row style={useStyles().columns}>
        <LabeledColumn input={buyCount} label={t('itemEditor.buyCount')} />
        <LabeledColumn input={getCount} label={t('itemEditor.getCount')} />
        <LabeledColumn
          input={percent}
          label={t('itemEditor.getPercent')}
          unit="%"
        />
      </Row>
    </FormField>
  );
}

function TierRow({
  form,
  index,
  onRemove,
}: OfferFieldsProps & { index: number; onRemove(): void }) {
  const { t } = useTranslation();
  const { saleUnit, offer } = form.values;
  const minQuantity = usePricingInput(
    form,
    `offer.tiers.${index}.minQuantity`,
    saleUnit === 'each' ? 0 : getQuantityDecimals(saleUnit),
  );
  const price = useAmountProps(form, `offer.tiers.${index}.unitPriceMinor`);
  return (
    <FormField error={minQuantity.error ?? price.input.error}>
      <Row style={useStyles().columns}>
        <LabeledColumn
          input={minQuantity}
          label={t('itemEditor.tierQuantity')}
          autoFocus={minQuantity.inputProps.value === ''}
          unit={
            saleUnit === 'each'
              ? undefined
              : t(`pricing.units.${getScaleUnit(saleUnit)}`)
          }
        />
        <LabeledColumn {...price} label={t('itemEditor.tierPrice')} />
        {offer.tiers.length > 1 && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('itemEditor.removeTier')}
            onPress={onRemove}
          />
        )}
      </Row>
    </FormField>
  );
}

function QuantityTierFields({ form }: OfferFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { offer } = form.values;
  const setTiers = (tiers: OfferFormValues['tiers']) =>
    form.updateValues({ offer: { ...offer, tiers } });
  return (
    <>
      {offer.tiers.map((tier, index) => (
        <TierRow
          key={index}
          form={form}
          index={index}
          onRemove={() => setTiers(offer.tiers.filter(other => other !== tier))}
        />
      ))}
      {offer.tiers.length < MAX_OFFER_TIERS && (
        <ActionButton
          isCompact
          variant="link"
          icon="plus"
          label={t('itemEditor.addTier')}
          onPress={() => setTiers([...offer.tiers, EMPTY_TIER])}
          style={styles.addTier}
        />
      )}
    </>
  );
}

export const OFFER_FIELDS = {
  multiBuy: MultiBuyFields,
  buyGet: BuyGetFields,
  quantityTier: QuantityTierFields,
};

const useStyles = createStyleHook(({ fontScale }) => ({
  columns: { alignItems: 'flex-end' },
  column: { flexGrow: 1, flexBasis: 88 * fontScale },
  count: { width: 64 * fontScale, flexGrow: 1, paddingHorizontal: 0 },
  total: { flexGrow: 100, flexBasis: 110 * fontScale },
  addTier: { alignSelf: 'flex-start' },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { ChoiceGroup } from '../../components/ui/primitives/ChoiceGroup';
import type { ItemForm } from '../../hooks/items/useItemForm';
import type { EditedLine } from '../../hooks/items/useLinePreview';
import { usePricingText } from '../../hooks/items/usePricingText';
import { getItemTitle } from '../../hooks/shared/descriptions';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { getOfferProgress } from '../../modules/checkout/offers';
import { space } from '../../theme/tokens';
import { CheckChip } from './CheckChip';
import { OFFER_FIELDS } from './OfferFields';

const OFFER_TYPES = ['multiBuy', 'buyGet', 'quantityTier'] as const;

interface OfferCardProps {
  form: ItemForm;
  line: EditedLine;
}

/** Says how the offer applies to the quantity, or null while a field is invalid. */
function useOfferSummary({ form: { pricing }, line }: OfferCardProps) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { describeOffer, formatQuantity } = usePricingText();
  if (!pricing?.offer || pricing.needsPrice) {
    return null;
  }
  const lines = [pricing, ...(line.joinedGroup?.members ?? [])];
  const { missingQuantity, extraCount, isCheaper } = getOfferProgress(
    pricing.offer,
    lines,
  );
  const offer = describeOffer(pricing.offer, pricing.saleUnit);
  if (!isCheaper) {
    return t('itemEditor.offerWithoutSaving', { offer });
  }
  if (missingQuantity > 0) {
    const quantity = formatQuantity({ ...pricing, quantity: missingQuantity });
    return t('itemEditor.offerNotReached', { offer, quantity });
  }
  return extraCount > 0 && !line.joinedGroup
    ? t('itemEditor.offerRemainder', {
        offer,
        quantity: extraCount,
        amount: formatAmount(pricing.unitPriceMinor),
      })
    : offer;
}

export function OfferCard({ form, line }: OfferCardProps) {
  const { t } = useTranslation();
  const summary = useOfferSummary({ form, line });
  const { offer } = form.values;
  if (offer.type === 'none') {
    return null;
  }
  const OfferFields = OFFER_FIELDS[offer.type];
  const setType = (type: typeof form.values.offer.type) =>
    form.updateValues({ offer: { ...offer, type } });
  return (
    <Card style={styles.card}>
      <SectionHeading title={t('itemEditor.offer')}>
        <ActionButton
          isCompact
          variant="link"
          label={t('common.remove')}
          aria-label={t('itemEditor.removeOffer')}
          onPress={() => setType('none')}
          style={styles.removeButton}
        />
      </SectionHeading>
      <ChoiceGroup
        label={t('itemEditor.offer')}
        options={OFFER_TYPES}
        value={offer.type}
        getOptionLabel={type => t(`itemEditor.offerTypes.${type}`)}
        onChange={setType}
      />
      <OfferFields form={form} />
      {summary !== null && (
        <AppText variant="detail" color="mutedText">
          {summary}
        </AppText>
      )}
      {line.groups.map(({ key, members }) => (
        <CheckChip
          key={key}
          testID="user-text"
          icon="link-variant"
          label={t('itemEditor.joinGroup', {
            names: members.map(member => getItemTitle(t, member)).join(', '),
          })}
          isChecked={key === line.joinedGroup?.key}
          onChange={isChecked =>
            form.updateValues({ offerGroup: isChecked ? key : null })
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingTop: space.sm, gap: space.sm },
  removeButton: { marginVertical: -6 },
});

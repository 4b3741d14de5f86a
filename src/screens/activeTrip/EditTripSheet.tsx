import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TripFields } from '../../components/trips/TripFields';
import { GuardedFormSheet } from '../../components/ui/overlays/FormSheet';
import { SwitchRow } from '../../components/ui/primitives/SwitchRow';
import { usePreferences } from '../../hooks/shared/usePreferences';
import type { TripSheetProps } from '../../hooks/trips/tripSheetProps';
import {
  createEditTripSchema,
  toEditTripFormValues,
  type EditTripFormValues,
} from '../../modules/forms/tripForm';

function CardPriceSwitch() {
  const { t } = useTranslation();
  const { field } = useController<EditTripFormValues, 'usesCardPrices'>({
    name: 'usesCardPrices',
  });
  return (
    <SwitchRow
      label={t('tripForm.cardPrices')}
      detail={t('tripForm.cardPricesHint')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function EditTripSheet({ trip, onSubmit, onClosed }: TripSheetProps) {
  const { t } = useTranslation();
  const format = usePreferences();
  return (
    <GuardedFormSheet
      title={t('tripForm.editTitle')}
      schema={createEditTripSchema(format)}
      initialValues={toEditTripFormValues(trip, format)}
      onSubmit={onSubmit}
      onClosed={onClosed}
    >
      {fieldProps => (
        <>
          <TripFields {...fieldProps} />
          <CardPriceSwitch />
        </>
      )}
    </GuardedFormSheet>
  );
}

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StoreField } from '../../components/trips/StoreField';
import { FormField } from '../../components/ui/fields/FormField';
import { GuardedFormSheet } from '../../components/ui/overlays/FormSheet';
import type { TripSheetProps } from '../../hooks/trips/tripSheetProps';
import { finishedTripSchema } from '../../modules/forms/tripForm';
import { DatePicker } from './DatePicker';

function DateField() {
  const { t } = useTranslation();
  const { field } = useController<{ completedAt: string }>({
    name: 'completedAt',
  });
  return (
    <FormField label={t('tripDetail.date')}>
      <DatePicker value={field.value} onChange={field.onChange} />
    </FormField>
  );
}

export function FinishedTripSheet({
  trip,
  onSubmit,
  onClosed,
}: TripSheetProps) {
  const { t } = useTranslation();
  return (
    <GuardedFormSheet
      title={t('tripDetail.edit')}
      schema={finishedTripSchema}
      initialValues={{
        storeName: trip.storeName ?? '',
        completedAt: trip.completedAt ?? trip.startedAt,
      }}
      onSubmit={onSubmit}
      onClosed={onClosed}
    >
      {() => (
        <>
          <StoreField />
          <DateField />
        </>
      )}
    </GuardedFormSheet>
  );
}

import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext, useRuntime } from '../../hooks/shared/contexts';
import { useStackNavigation } from '../../hooks/shared/routes';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { useWriteRunner } from '../../hooks/shared/useWriteRunner';
import {
  createNewTripSchema,
  type NewTripFormValues,
} from '../../modules/forms/tripForm';
import { toTaxFormValues } from '../../modules/forms/tripTaxForm';
import { formatPlainAmount } from '../../modules/money/formatNumber';
import type { TripDraft } from '../../modules/trips/types';
import { FormSheet } from '../ui/overlays/FormSheet';
import { NewTripFields } from './NewTripFields';

type TripTemplate = Pick<TripDraft, 'storeName' | 'budgetMinor'>;

const NewTripContext = createContext<
  ((template?: TripTemplate) => void) | null
>(null);

export const useOpenNewTrip = () =>
  useRequiredContext(NewTripContext, 'NewTripContext');

/** Hosts the Trip setup sheet. What a dismissed sheet held is there when it opens again. */
export function NewTripProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const format = usePreferences();
  const { activeTripStore, subscribeToReload } = useRuntime();
  const runWrite = useWriteRunner();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<Partial<NewTripFormValues> | null>(null);
  useEffect(() => subscribeToReload(() => setDraft(null)), [subscribeToReload]);

  const openSheet = useCallback(
    (template?: TripTemplate) => {
      if (template) {
        setDraft({
          storeName: template.storeName ?? '',
          budgetMinor: formatPlainAmount(template.budgetMinor, format),
        });
      }
      setIsOpen(true);
    },
    [format],
  );

  async function submitTrip(trip: TripDraft) {
    const { startTrip } = activeTripStore.getState();
    const isStarted = (await runWrite(startTrip(trip))) !== null;
    if (isStarted) {
      navigation.navigate('Tabs', undefined, { pop: true });
      navigation.navigate('ActiveTrip');
    }
    return isStarted;
  }

  function handleClosed(values: NewTripFormValues | null) {
    // An indicator that was not changed keeps following the setting.
    setDraft(
      values?.indicatorStyle === format.defaultIndicator
        ? { ...values, indicatorStyle: undefined }
        : values,
    );
    setIsOpen(false);
  }

  return (
    <NewTripContext value={openSheet}>
      {children}
      {isOpen && (
        <FormSheet
          title={t('tripForm.newTitle')}
          submitLabel={t('common.start')}
          schema={createNewTripSchema(format)}
          initialValues={{
            budgetMinor: '',
            storeName: '',
            isTaxEdited: false,
            ...toTaxFormValues(null, format),
            ...draft,
            indicatorStyle: draft?.indicatorStyle ?? format.defaultIndicator,
          }}
          focusedField={draft?.budgetMinor ? undefined : 'budgetMinor'}
          onSubmit={submitTrip}
          onClosed={handleClosed}
        >
          {fieldProps => <NewTripFields {...fieldProps} />}
        </FormSheet>
      )}
    </NewTripContext>
  );
}

import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext, useRuntime } from '../../hooks/shared/contexts';
import { useStackNavigation } from '../../hooks/shared/routes';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { useWriteRunner } from '../../hooks/shared/useWriteRunner';
import type { TripFormValues } from '../../modules/forms/tripForm';
import type { TripDraft } from '../../modules/trips/types';
import { TripSheet } from './TripSheet';

const NewTripContext = createContext<(() => void) | null>(null);

export const useOpenNewTrip = () =>
  useRequiredContext(NewTripContext, 'NewTripContext');

/** Hosts the Trip setup sheet. Text typed into a dismissed sheet is there when it opens again. */
export function NewTripProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { defaultIndicator } = usePreferences();
  const { startTrip } = useRuntime().activeTripStore.getState();
  const runWrite = useWriteRunner();
  const [isOpen, setIsOpen] = useState(false);
  const [unsavedValues, setUnsavedValues] = useState<TripFormValues | null>(
    null,
  );
  const openSheet = useCallback(() => setIsOpen(true), []);

  async function submitTrip(draft: TripDraft) {
    const isStarted = (await runWrite(startTrip(draft))) !== null;
    if (isStarted) {
      navigation.navigate('ActiveTrip');
    }
    return isStarted;
  }

  return (
    <NewTripContext value={openSheet}>
      {children}
      {isOpen && (
        <TripSheet
          title={t('tripForm.newTitle')}
          submitLabel={t('common.start')}
          initialValues={{
            budget: '',
            storeName: '',
            ...unsavedValues,
            indicatorStyle: defaultIndicator,
          }}
          onSubmit={submitTrip}
          onClosed={values => {
            setUnsavedValues(values);
            setIsOpen(false);
          }}
        />
      )}
    </NewTripContext>
  );
}

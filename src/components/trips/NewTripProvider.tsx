import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';
import { useRequiredContext, useRuntime } from '../../hooks/shared/contexts';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { useWriteRunner } from '../../hooks/shared/useWriteRunner';
import { messages } from '../../i18n/messages';
import type { TripFormValues } from '../../modules/forms/tripForm';
import type { TripDraft } from '../../modules/trips/types';
import { useStackNavigation } from '../../navigation/routes';
import { TripSheet } from './TripSheet';

const NewTripContext = createContext<(() => void) | null>(null);

export const useOpenNewTrip = () =>
  useRequiredContext(NewTripContext, 'NewTripContext');

/** Hosts the Trip setup sheet. Text typed into a dismissed sheet is there when it opens again. */
export function NewTripProvider({ children }: PropsWithChildren) {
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
          title={messages.tripForm.newTitle}
          submitLabel={messages.common.start}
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

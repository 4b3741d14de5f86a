import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * For a form in a sheet: dismissed with changes, it asks first and opens again on
 * "Keep editing". Render the sheet only while `values` is not null.
 */
export function useSheetDraft<Values>(
  initialValues: Values,
  onClosed: () => void,
) {
  const [values, setValues] = useState<Values | null>(initialValues);
  const confirmDiscard = useConfirmDiscard();

  /** `unsavedValues` is null after a successful submit. */
  async function handleClosed(unsavedValues: Values | null) {
    setValues(null);
    if (
      !unsavedValues ||
      shallow(unsavedValues, initialValues) ||
      (await confirmDiscard())
    ) {
      onClosed();
    } else {
      setValues(unsavedValues);
    }
  }

  return { values, handleClosed };
}

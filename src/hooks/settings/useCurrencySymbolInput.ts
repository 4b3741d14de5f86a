import { useEffect, useState } from 'react';
import { currencySymbolSchema } from '../../modules/settings/currencySymbol';
import { useRuntime } from '../shared/contexts';
import { useErrorMap } from '../shared/useErrorMap';
import { usePreferences } from '../shared/usePreferences';
import { useUpdatePreferences } from './useUpdatePreferences';

export type CurrencySymbolInput = ReturnType<typeof useCurrencySymbolInput>;

/** Saves each valid symbol as it is typed. Invalid text restores the symbol from before the edit. */
export function useCurrencySymbolInput() {
  const { currencySymbol } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const errorMap = useErrorMap();
  const [edit, setEdit] = useState<{
    text: string;
    previousSymbol: string;
    error?: string;
  } | null>(null);
  const { subscribeToReload } = useRuntime();
  useEffect(() => subscribeToReload(() => setEdit(null)), [subscribeToReload]);

  return {
    error: edit?.error,
    inputProps: {
      value: edit?.text ?? currencySymbol,
      onChangeText(text: string) {
        const previousSymbol = edit?.previousSymbol ?? currencySymbol;
        const { data, error } = currencySymbolSchema.safeParse(text, {
          error: errorMap,
        });
        setEdit({ text, previousSymbol, error: error?.issues[0]?.message });
        updatePreferences({ currencySymbol: data ?? previousSymbol });
      },
      onBlur: () => setEdit(current => (current?.error ? current : null)),
    },
  };
}

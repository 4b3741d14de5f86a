import { zodResolver } from '@hookform/resolvers/zod';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  createTripFormSchema,
  type TripFormValues,
} from '../../modules/forms/tripForm';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';
import { toTextInput, useNumberInput } from '../shared/formInputs';
import { useErrorMap } from '../shared/useErrorMap';
import { usePreferences } from '../shared/usePreferences';

const MAX_STORE_SUGGESTIONS = 6;

export function useTripForm(defaultValues: TripFormValues) {
  const { trips } = useRuntime().storage;
  const settings = usePreferences();
  const errorMap = useErrorMap();
  const resolver = useMemo(
    () => zodResolver(createTripFormSchema(settings), { error: errorMap }),
    [errorMap, settings],
  );
  const form = useForm({ defaultValues, resolver });
  const { control } = form;
  const storeName = toTextInput(useController({ control, name: 'storeName' }));
  const searchText = storeName.inputProps.value;
  const suggestions = useQuery({
    queryKey: queryKeys.createPurchaseKey('storeSuggestions', searchText),
    queryFn: () => trips.suggestStoreNames(searchText, MAX_STORE_SUGGESTIONS),
    placeholderData: keepPreviousData,
  });

  return {
    form,
    budget: useNumberInput(
      useController({ control, name: 'budget' }),
      settings.fractionDigits,
    ),
    storeName,
    storeSuggestions: suggestions.data ?? [],
    indicatorStyle: useController({ control, name: 'indicatorStyle' }).field,
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  createTripFormSchema,
  type TripFormValues,
} from '../../modules/forms/tripForm';
import { useRuntime } from '../shared/contexts';
import { toTextInput, useNumberInput } from '../shared/formInputs';
import { usePreferences } from '../shared/usePreferences';

const MAX_STORE_SUGGESTIONS = 6;

export function useTripForm(defaultValues: TripFormValues) {
  const { trips } = useRuntime().storage;
  const settings = usePreferences();
  const resolver = useMemo(
    () => zodResolver(createTripFormSchema(settings)),
    [settings],
  );
  const form = useForm({ defaultValues, resolver });
  const { control } = form;
  const storeName = toTextInput(useController({ control, name: 'storeName' }));
  const searchText = storeName.inputProps.value;
  const suggestions = useQuery({
    queryKey: ['storeSuggestions', searchText],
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

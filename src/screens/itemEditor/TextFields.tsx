import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProductSuggestions } from '../../components/trips/ProductSuggestions';
import { LabeledTextField } from '../../components/ui/fields/LabeledTextField';
import type { ItemForm } from '../../hooks/items/useItemForm';
import { useProductSuggestions } from '../../hooks/items/useProductSuggestions';
import { toTextInput } from '../../hooks/shared/formInputs';
import type { KnownProduct } from '../../modules/products/types';
import type { Trip } from '../../modules/trips/types';

const SUGGESTION_COUNT = 8;

export function ItemTextField({
  form: { control },
  name,
}: {
  form: ItemForm;
  name: 'name' | 'notes';
}) {
  const { t } = useTranslation();
  return (
    <LabeledTextField
      multiline={name === 'notes'}
      label={t(`item.${name}`)}
      input={toTextInput(useController({ control, name }))}
      placeholder={t(`itemEditor.${name}Placeholder`)}
    />
  );
}

interface NameSuggestionsProps {
  searchText: string;
  trip: Trip;
  onSelect(product: KnownProduct): void;
}

export function NameSuggestions({
  searchText,
  trip,
  onSelect,
}: NameSuggestionsProps) {
  const products = useProductSuggestions({
    searchText,
    storeName: trip.storeName,
    excludedTripId: trip.id,
    limit: SUGGESTION_COUNT,
  });
  return (
    <ProductSuggestions
      key={searchText}
      products={products}
      onSelect={onSelect}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductSuggestions } from '../../components/trips/ProductSuggestions';
import { FormField } from '../../components/ui/fields/FormField';
import { TextField } from '../../components/ui/fields/TextField';
import { IconButton } from '../../components/ui/primitives/IconButton';
import { useProductSuggestions } from '../../hooks/items/useProductSuggestions';
import { useUnsavedChangesGuard } from '../../hooks/items/useUnsavedChangesGuard';
import { useListInput } from '../../hooks/shoppingList/useListInput';
import { space } from '../../theme/tokens';

const SUGGESTION_COUNT = 10;
/** Listed products are dropped from the candidates. */
const CANDIDATE_COUNT = 60;

interface ListInputProps {
  storeName: string | null;
  listedProductIds: Set<string | undefined>;
}

export function ListInput({ storeName, listedProductIds }: ListInputProps) {
  const { t } = useTranslation();
  const { text, error, searchText, ...input } = useListInput();
  const products = useProductSuggestions({
    searchText,
    storeName,
    limit: CANDIDATE_COUNT,
  })
    .filter(product => !listedProductIds.has(product.productId))
    .slice(0, SUGGESTION_COUNT);
  useUnsavedChangesGuard({ hasChanges: text.trim() !== '' });
  return (
    <View style={styles.section}>
      <FormField error={error}>
        <View style={styles.line}>
          <TextField
            multiline
            isCompact={!error && !text.includes('\n')}
            label={t('shoppingList.input')}
            placeholder={t('shoppingList.inputPlaceholder')}
            value={text}
            hasError={error !== undefined}
            onChangeText={input.changeText}
            frameStyle={styles.field}
          />
          <IconButton
            icon="plus"
            variant="filled"
            label={t('common.add')}
            onPress={input.submitInput}
          />
        </View>
      </FormField>
      <ProductSuggestions
        key={searchText}
        products={products}
        onSelect={input.selectProduct}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingBottom: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  field: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { useItemEditor } from '../../hooks/items/useItemEditor';
import { useKeyboardReset } from '../../hooks/items/useKeyboardReset';
import { getItemTitle } from '../../hooks/shared/descriptions';
import type { ScreenProps } from '../../hooks/shared/routes';
import { DiscountField } from './DiscountField';
import { NetPriceBar } from './NetPriceBar';
import { OfferCard } from './OfferCard';
import { PhotoField } from './PhotoField';
import { PriceField } from './PriceField';
import { LabelPriceButton, PriceHistoryHint } from './PriceHints';
import { DepositField, PricingOptions } from './PricingOptions';
import { QuantityField } from './QuantityField';
import { ItemTextField, NameSuggestions } from './TextFields';

export function ItemEditorScreen({
  navigation,
  route,
}: ScreenProps<'ItemEditor'>) {
  const { t } = useTranslation();
  const {
    trip,
    form,
    line,
    prefill,
    knownProduct,
    productCode,
    isNewItem,
    saveItem,
    ...editor
  } = useItemEditor(route.params);
  const canAutoFocus = useKeyboardReset();
  const { lastAddedItem } = editor;
  // A toast would cover the price field of the next item.
  const confirmation =
    lastAddedItem &&
    `✓ ${t('item.added', { description: getItemTitle(t, lastAddedItem) })}`;
  const header = (
    <TitleBar
      title={t(isNewItem ? 'itemEditor.newTitle' : 'itemEditor.editTitle')}
      subtitle={confirmation ?? trip.storeName ?? t('trip.untitled')}
      onBack={navigation.goBack}
    >
      {!isNewItem && (
        <ActionButton
          isCompact
          variant="danger"
          label={t('common.delete')}
          onPress={editor.deleteItem}
        />
      )}
    </TitleBar>
  );
  const footer = (
    <NetPriceBar
      key={lastAddedItem?.id}
      totals={line.totals}
      needsPrice={form.pricing?.needsPrice ?? false}
      budgetMinor={trip.budgetMinor}
      onSave={saveItem}
      onSaveAndAddNext={
        isNewItem && !route.params.returnTo ? editor.saveAndAddNext : undefined
      }
    />
  );

  return (
    <Screen header={header} footer={footer} isBusy={editor.isWriting}>
      {/* Mounting again scrolls to the top and repeats the automatic focus. */}
      <ScreenScrollView key={`${lastAddedItem?.id} ${canAutoFocus}`}>
        <PriceField
          form={form}
          autoFocus={canAutoFocus && editor.shouldFocusPrice}
          onSubmit={saveItem}
        />
        <LabelPriceButton
          form={form}
          priceMinor={productCode?.suggestedPriceMinor ?? null}
        />
        <ItemTextField form={form} name="name" />
        {prefill.shouldSuggest && (
          <NameSuggestions
            searchText={form.values.name}
            trip={trip}
            onSelect={prefill.selectProduct}
          />
        )}
        {knownProduct && (
          <PriceHistoryHint
            form={form}
            product={knownProduct}
            isWeighedPack={productCode?.isWeighedGoods ?? false}
          />
        )}
        <QuantityField
          form={form}
          canAutoFocus={canAutoFocus}
          onSubmit={saveItem}
        />
        <OfferCard form={form} line={line} />
        <DepositField form={form} />
        <DiscountField form={form} />
        <PricingOptions form={form} taxRates={trip.taxRates} />
        <PhotoField photo={editor.photo} />
        <ItemTextField form={form} name="notes" />
      </ScreenScrollView>
    </Screen>
  );
}

import { AmountField } from '../../components/ui/fields/AmountField';
import { LabeledTextField } from '../../components/ui/fields/LabeledTextField';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { useItemEditor } from '../../hooks/items/useItemEditor';
import { messages } from '../../i18n/messages';
import type { ScreenProps } from '../../navigation/routes';
import { DiscountField } from './DiscountField';
import { NetPriceBar } from './NetPriceBar';
import { PhotoField } from './PhotoField';
import { PriceHints } from './PriceHints';
import { QuantityField } from './QuantityField';

const text = messages.itemEditor;

export function ItemEditorScreen({
  navigation,
  route,
}: ScreenProps<'ItemEditor'>) {
  const { trip, fields, saveItem, deleteItem, ...editor } = useItemEditor(
    route.params,
  );
  const header = (
    <TitleBar
      title={deleteItem ? text.editTitle : text.newTitle}
      subtitle={trip.storeName ?? messages.trip.untitled}
      onBack={navigation.goBack}
    >
      {deleteItem && (
        <ActionButton
          isCompact
          variant="danger"
          label={messages.common.delete}
          onPress={deleteItem}
        />
      )}
    </TitleBar>
  );

  return (
    <Screen
      header={header}
      footer={<NetPriceBar pricing={editor.pricing} onSave={saveItem} />}
    >
      <ScreenScrollView>
        <AmountField
          label={messages.item.unitPrice}
          input={fields.unitPrice}
          autoFocus={editor.shouldFocusPrice}
          onSubmitEditing={() => saveItem()}
        />
        <PriceHints
          unitPrice={fields.unitPrice}
          lastPurchase={editor.lastPurchase}
          suggestedPriceMinor={editor.suggestedPriceMinor}
          onScanPrice={() =>
            navigation.navigate('PriceScanner', { target: 'editor' })
          }
        />
        <LabeledTextField
          label={messages.item.name}
          input={fields.name}
          placeholder={text.namePlaceholder}
        />
        <QuantityField
          input={fields.quantity}
          weightUnit={route.params.scannedTag?.weightUnit}
        />
        <DiscountField fields={fields} />
        <PhotoField photo={editor.photo} />
        <LabeledTextField
          multiline
          label={messages.item.notes}
          input={fields.notes}
          placeholder={text.notesPlaceholder}
        />
      </ScreenScrollView>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/ui/fields/AmountField';
import { LabeledTextField } from '../../components/ui/fields/LabeledTextField';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { useItemEditor } from '../../hooks/items/useItemEditor';
import type { ScreenProps } from '../../hooks/shared/routes';
import { DiscountField } from './DiscountField';
import { NetPriceBar } from './NetPriceBar';
import { PhotoField } from './PhotoField';
import { PriceHints } from './PriceHints';
import { QuantityField } from './QuantityField';

export function ItemEditorScreen({
  navigation,
  route,
}: ScreenProps<'ItemEditor'>) {
  const { t } = useTranslation();
  const { trip, fields, saveItem, deleteItem, ...editor } = useItemEditor(
    route.params,
  );
  const header = (
    <TitleBar
      title={deleteItem ? t('itemEditor.editTitle') : t('itemEditor.newTitle')}
      subtitle={trip.storeName ?? t('trip.untitled')}
      onBack={navigation.goBack}
    >
      {deleteItem && (
        <ActionButton
          isCompact
          variant="danger"
          label={t('common.delete')}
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
          label={t('item.unitPrice')}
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
          label={t('item.name')}
          input={fields.name}
          placeholder={t('itemEditor.namePlaceholder')}
        />
        <QuantityField
          input={fields.quantity}
          weightUnit={route.params.scannedTag?.weightUnit}
        />
        <DiscountField fields={fields} />
        <PhotoField photo={editor.photo} />
        <LabeledTextField
          multiline
          label={t('item.notes')}
          input={fields.notes}
          placeholder={t('itemEditor.notesPlaceholder')}
        />
      </ScreenScrollView>
    </Screen>
  );
}

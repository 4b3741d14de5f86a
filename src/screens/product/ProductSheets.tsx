import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import { useProductEditing } from '../../hooks/products/useProductEditing';
import { useSheet } from '../../hooks/shared/useSheet';
import type { ProductDetail } from '../../modules/products/types';
import { MergeSheet } from './MergeSheet';
import { RenameSheet } from './RenameSheet';

export type SheetName = 'menu' | 'rename' | 'merge';

interface MenuSheetProps {
  product: ProductDetail;
  openSheet(sheetName: SheetName): void;
  onClosed(): void;
}

function MenuSheet({ product, openSheet, onClosed }: MenuSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const { requestReset } = useProductEditing(product);
  return (
    <BottomSheet controller={sheet} title={t('product.title')}>
      <MenuRow
        icon="pencil-outline"
        label={t('product.rename')}
        onPress={() => sheet.closeSheet(() => openSheet('rename'))}
      />
      <MenuRow
        icon="call-merge"
        label={t('product.merge')}
        detail={t('product.mergeHint')}
        onPress={() => sheet.closeSheet(() => openSheet('merge'))}
      />
      {product.isEdited && (
        <MenuRow
          icon="undo"
          label={t('product.reset')}
          detail={t('product.resetHint')}
          onPress={() => sheet.closeSheet(requestReset)}
        />
      )}
    </BottomSheet>
  );
}

interface ProductSheetsProps {
  product: ProductDetail;
  sheetName: SheetName | null;
  openSheet(sheetName: SheetName | null): void;
}

export function ProductSheets({
  product,
  sheetName,
  openSheet,
}: ProductSheetsProps) {
  const props = { product, onClosed: () => openSheet(null) };
  return (
    <>
      {sheetName === 'menu' && <MenuSheet {...props} openSheet={openSheet} />}
      {sheetName === 'rename' && <RenameSheet {...props} />}
      {sheetName === 'merge' && <MergeSheet {...props} />}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { createNameKey } from '../../modules/products/identity';
import type { KnownProduct } from '../../modules/products/types';
import { useDialogStore, useRuntime } from '../shared/contexts';
import { showNotices } from '../shared/notices';
import { useWriteRunner } from '../shared/useWriteRunner';

export type NamedProduct = Pick<KnownProduct, 'productId' | 'name'>;

export function useProductEditing({ productId, name }: NamedProduct) {
  const { t } = useTranslation();
  const { storage, reloadState } = useRuntime();
  const { products } = storage;
  const { showDialog } = useDialogStore().getState();
  const runWrite = useWriteRunner();

  /** The active trip's items hold product ids too, so every store is reloaded. */
  async function applyEdit(write: Promise<void>): Promise<boolean> {
    return (await runWrite(write.then(reloadState))) !== null;
  }

  return {
    renameProduct: (newName: string) =>
      applyEdit(products.renameProduct(productId, newName)),

    /** Resolves the other product that `newName` already identifies. */
    async findOtherProduct(newName: string) {
      const product = await runWrite(
        products.recallProduct({ name: newName }, { storeName: null }),
      );
      const isOwnName = createNameKey(newName) === createNameKey(name ?? '');
      return isOwnName || product?.productId === productId ? null : product;
    },

    async requestMerge(
      other: NamedProduct,
      mergedName = name ?? other.name ?? t('products.unnamed'),
    ) {
      const isConfirmed = await showDialog({
        title: t('product.mergeQuestion'),
        body: t('product.mergeBody', {
          otherName: other.name ?? t('products.unnamed'),
          mergedName,
        }),
        confirmLabel: t('product.merge'),
        dismissLabel: t('common.cancel'),
      });
      const productIds = [productId, other.productId];
      if (
        isConfirmed &&
        (await applyEdit(products.mergeProducts(productIds, mergedName)))
      ) {
        showNotices([{ text: t('product.merged'), tone: 'success' }]);
      }
    },

    async requestReset() {
      const isConfirmed = await showDialog({
        title: t('product.resetQuestion'),
        body: t('product.resetBody'),
        confirmLabel: t('product.reset'),
        dismissLabel: t('common.cancel'),
      });
      if (isConfirmed) {
        await applyEdit(products.resetProduct(productId));
      }
    },
  };
}

import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LabeledTextField } from '../../components/ui/fields/LabeledTextField';
import {
  GuardedFormSheet,
  type FirstFieldProps,
} from '../../components/ui/overlays/FormSheet';
import {
  useProductEditing,
  type NamedProduct,
} from '../../hooks/products/useProductEditing';
import { toTextInput } from '../../hooks/shared/formInputs';
import { createProductFormSchema } from '../../modules/products/productForm';

function NameField(props: FirstFieldProps) {
  const { t } = useTranslation();
  const input = toTextInput(useController({ name: 'name' }));
  return (
    <LabeledTextField {...props} label={t('product.name')} input={input} />
  );
}

interface RenameSheetProps {
  product: NamedProduct;
  onClosed(): void;
}

export function RenameSheet({ product, onClosed }: RenameSheetProps) {
  const { t } = useTranslation();
  const editing = useProductEditing(product);
  const afterClose = useRef<() => void>(null);

  /** Taking another product's name joins the two, so that is confirmed as a merge. */
  async function saveName({ name }: { name: string }) {
    const otherProduct = await editing.findOtherProduct(name);
    if (!otherProduct) {
      return editing.renameProduct(name);
    }
    afterClose.current = () => editing.requestMerge(otherProduct, name);
    return true;
  }

  return (
    <GuardedFormSheet
      title={t('product.rename')}
      schema={createProductFormSchema()}
      initialValues={{ name: product.name ?? '' }}
      focusedField="name"
      onSubmit={saveName}
      onClosed={() => {
        onClosed();
        afterClose.current?.();
      }}
    >
      {props => <NameField {...props} />}
    </GuardedFormSheet>
  );
}

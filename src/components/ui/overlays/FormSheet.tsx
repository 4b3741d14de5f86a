import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { z } from 'zod';
import { useErrorMap } from '../../../hooks/shared/useErrorMap';
import { useFormSheet } from '../../../hooks/shared/useFormSheet';
import { useSheetDraft } from '../../../hooks/shared/useSheetDraft';
import { Row, rowItem } from '../layout/Row';
import { ActionButton } from '../primitives/ActionButton';
import { BottomSheet } from './BottomSheet';

/** Android opens no keyboard for a field that takes the focus before its modal window does. */
const FOCUSES_AFTER_OPENING = Platform.OS === 'android';

/** For the field named by `focusedField`. */
export interface FirstFieldProps {
  autoFocus: boolean;
  onSubmitEditing(): void;
}

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  submitLabel?: string;
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  focusedField?: NoInfer<Path<Values>>;
  /** Resolves whether the write succeeded, as does `onRemove`. */
  onSubmit(output: Output): Promise<boolean>;
  onRemove?(): Promise<boolean>;
  /** `unsavedValues` is null after a successful write. */
  onClosed(unsavedValues: Values | null): void;
  /** The fields, which read the form from its context. */
  children(firstFieldProps: FirstFieldProps): ReactNode;
}

export function FormSheet<Values extends FieldValues, Output>({
  title,
  submitLabel,
  schema,
  initialValues,
  focusedField,
  onSubmit,
  onRemove,
  onClosed,
  children,
}: FormSheetProps<Values, Output>) {
  const { t } = useTranslation();
  const form = useForm<Values, unknown, Output>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: zodResolver(schema, { error: useErrorMap() }),
  });
  const { controller, closeAfterWrite } = useFormSheet(
    () => form.getValues(),
    onClosed,
  );
  const submitForm = () =>
    form.handleSubmit(output => closeAfterWrite(() => onSubmit(output)))();

  const footer = (
    <Row>
      {onRemove && (
        <ActionButton
          variant="danger"
          label={t('common.remove')}
          onPress={() => closeAfterWrite(onRemove)}
          style={rowItem.growLeast}
        />
      )}
      <ActionButton
        label={submitLabel ?? t('common.save')}
        onPress={submitForm}
        style={rowItem.grow}
      />
    </Row>
  );
  return (
    <BottomSheet
      controller={controller}
      title={title}
      footer={footer}
      onShown={() =>
        focusedField && FOCUSES_AFTER_OPENING && form.setFocus(focusedField)
      }
    >
      <FormProvider {...form}>
        {children({
          autoFocus: focusedField !== undefined && !FOCUSES_AFTER_OPENING,
          onSubmitEditing: submitForm,
        })}
      </FormProvider>
    </BottomSheet>
  );
}

/** A `FormSheet` that asks before it discards changes. */
export function GuardedFormSheet<Values extends FieldValues, Output>({
  initialValues,
  onClosed,
  ...props
}: Omit<FormSheetProps<Values, Output>, 'onClosed'> & { onClosed(): void }) {
  const { values, handleClosed } = useSheetDraft<Values>(
    initialValues,
    onClosed,
  );
  return (
    values && (
      <FormSheet {...props} initialValues={values} onClosed={handleClosed} />
    )
  );
}

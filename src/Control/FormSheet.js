import { useEffect, useEffectEvent } from 'react';
import { useSchemaForm } from '../Hooks/useSchemaForm';
import Button from './Button';
import Sheet from './Sheet';

/**
 * A short form in a sheet, reset to `defaultValues` each time it opens.
 * `children(form)` draws the fields, and `submitButton` holds Button props.
 * The sheet closes when `onSubmit(values, form)` resolves to a truthy value.
 */
const FormSheet = ({
  isVisible,
  onClose,
  schema,
  defaultValues,
  submitButton,
  onSubmit,
  children,
  ...sheetProps
}) => {
  const form = useSchemaForm(schema, defaultValues);
  const resetForm = useEffectEvent(() => form.reset(defaultValues));

  useEffect(() => {
    if (isVisible) {
      resetForm();
    }
  }, [isVisible]);

  const submitForm = form.handleSubmit(async values => {
    if (await onSubmit(values, form)) {
      onClose();
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button {...submitButton} onPress={submitForm} />}
      {...sheetProps}
    >
      {children(form)}
    </Sheet>
  );
};

export default FormSheet;

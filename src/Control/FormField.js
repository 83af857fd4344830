import { useController } from 'react-hook-form';
import TextField from './TextField';

/** Binds the field component `as` to the value `name` of a useSchemaForm form. */
const FormField = ({
  control,
  name,
  as: Field = TextField,
  onChange,
  ...fieldProps
}) => {
  const { field, fieldState } = useController({ control, name });

  const handleChange = value => {
    field.onChange(value);
    onChange?.(value);
  };

  return (
    <Field
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChange={handleChange}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
};

export default FormField;

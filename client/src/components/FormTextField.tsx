import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the form's schema rejects the value; the schema's own messages are not translated. */
  invalidMessage?: string;
}

/** A TextField bound to a react-hook-form field. Without `invalidMessage` it shows the error's message. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && (invalidMessage ?? fieldState.error.message)}
      {...fieldProps}
    />
  );
}

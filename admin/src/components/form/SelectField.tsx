import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../../utils/options';
import { Field, type ControlledFieldProps } from './Field';

interface SelectFieldProps<Input extends FieldValues, Output> extends ControlledFieldProps<Input, Output> {
  options: Option[];
  /** Adds a first option with the value null. */
  nullLabel?: string;
  onChange?: () => void;
}

export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  nullLabel,
  onChange,
  ...fieldProps
}: SelectFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error}>
      {(attributes) => (
        <select
          {...attributes}
          {...field}
          value={field.value ?? ''}
          onChange={({ target }) => {
            field.onChange(target.value || null);
            onChange?.();
          }}
        >
          {nullLabel && <option value="">{nullLabel}</option>}
          {options.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

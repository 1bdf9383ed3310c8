import { useController, type FieldValues } from 'react-hook-form';
import { Field, type ControlledFieldProps } from './Field';

interface NumberFieldProps<Input extends FieldValues, Output> extends ControlledFieldProps<Input, Output> {
  unit?: string;
}

/** An empty input has the value null. */
export function NumberField<Input extends FieldValues, Output>({
  control,
  name,
  unit,
  ...fieldProps
}: NumberFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error}>
      {(attributes) => (
        <div className="input-frame">
          <input
            {...attributes}
            {...field}
            type="number"
            step="any"
            value={field.value ?? ''}
            onChange={({ target }) => field.onChange(target.value === '' ? null : target.valueAsNumber)}
          />
          {unit && <span className="muted">{unit}</span>}
        </div>
      )}
    </Field>
  );
}

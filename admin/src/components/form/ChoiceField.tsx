import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../../utils/options';
import type { ControlledFieldProps } from './Field';

interface ChoiceFieldProps<Input extends FieldValues, Output> extends Omit<
  ControlledFieldProps<Input, Output>,
  'hint'
> {
  options: (Option & { description?: string })[];
  /** The value of a checkbox field is an array. */
  type: 'radio' | 'checkbox';
}

export function ChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  type,
}: ChoiceFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: string[] = type === 'checkbox' ? field.value : [field.value];

  function toggleValue(value: string, isChecked: boolean) {
    if (type === 'radio') field.onChange(value);
    else
      field.onChange(
        isChecked ? [...selectedValues, value] : selectedValues.filter((other) => other !== value),
      );
  }

  return (
    <fieldset className="field">
      <legend>{label}</legend>
      <div className="choice-grid">
        {options.map((option, index) => (
          <label key={option.value} className="choice">
            <input
              ref={index === 0 ? field.ref : undefined}
              type={type}
              name={name}
              checked={selectedValues.includes(option.value)}
              onChange={({ target }) => toggleValue(option.value, target.checked)}
            />
            <span>
              <strong>{option.label}</strong> <small>{option.description}</small>
            </span>
          </label>
        ))}
      </div>
      {fieldState.error && (
        <p className="field-error" role="alert">
          {fieldState.error.message}
        </p>
      )}
    </fieldset>
  );
}

import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { IconType } from 'react-icons';
import { MdOutlineVisibility, MdOutlineVisibilityOff } from 'react-icons/md';
import { IconButton } from '../Button';
import { Field, type ControlledFieldProps } from './Field';

interface TextFieldProps<Input extends FieldValues, Output> extends ControlledFieldProps<Input, Output> {
  type?: 'text' | 'email' | 'password';
  icon?: IconType;
  autoComplete?: string;
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  type = 'text',
  icon: Icon,
  autoComplete = 'off',
  ...fieldProps
}: TextFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field {...fieldProps} error={fieldState.error}>
      {(attributes) => (
        <div className="input-frame">
          {Icon && <Icon aria-hidden />}
          <input {...attributes} {...field} type={isRevealed ? 'text' : type} autoComplete={autoComplete} />
          {type === 'password' && (
            <IconButton
              icon={isRevealed ? MdOutlineVisibilityOff : MdOutlineVisibility}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              onClick={() => setIsRevealed(!isRevealed)}
            />
          )}
        </div>
      )}
    </Field>
  );
}

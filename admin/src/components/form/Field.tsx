import { useId, type ReactNode } from 'react';
import type { Control, FieldError, FieldValues, Path } from 'react-hook-form';

export interface ControlledFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
}

interface InputAttributes {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: FieldError;
  children: (attributes: InputAttributes) => ReactNode;
}

/** Puts a label above an input and its hint or error below, and links all three for screen readers. */
export function Field({ label, hint, error, children: renderInput }: FieldProps) {
  const id = useId();
  const messageId = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {renderInput({ id, 'aria-invalid': error !== undefined, 'aria-describedby': messageId })}
      <p id={messageId} className={error ? 'field-error' : 'field-hint'}>
        {error?.message ?? hint}
      </p>
    </div>
  );
}

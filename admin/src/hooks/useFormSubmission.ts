import { useMutation } from '@tanstack/react-query';
import type { BaseSyntheticEvent } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { getApiError, getErrorMessage } from '../api/errors';

/** Returns the form's submit handler. A refusal appears beside the field that it names, or as the root error. */
export function useFormSubmission<Input extends FieldValues, Output, Result>(
  form: UseFormReturn<Input, unknown, Output>,
  sendValues: (values: Output) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): (event: BaseSyntheticEvent) => void {
  const { mutateAsync } = useMutation({ mutationFn: sendValues });

  return form.handleSubmit(async (values) => {
    try {
      const result = await mutateAsync(values);
      onSuccess?.(result);
    } catch (error) {
      const field = getApiError(error)?.details?.field;
      const isFormField = typeof field === 'string' && field in form.getValues();
      form.setError(isFormField ? (field as Path<Input>) : 'root', { message: getErrorMessage(error) });
    }
  });
}

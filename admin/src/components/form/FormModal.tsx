import { useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { toast } from 'react-toastify';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { Button } from '../Button';
import { Modal, type ModalProps } from '../Modal';
import { Notice } from '../Notice';

interface FormModalProps<Input extends FieldValues, Output, Result> extends ModalProps {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel?: string;
  successMessage?: string;
  onSubmit: (values: Output) => Promise<Result>;
  onSuccess?: (result: Result) => void;
}

export function FormModal<Input extends FieldValues, Output, Result>({
  form,
  submitLabel = 'Save',
  successMessage,
  onSubmit,
  onSuccess,
  onClose,
  children,
  ...modalProps
}: FormModalProps<Input, Output, Result>) {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submitForm = useFormSubmission(form, onSubmit, (result) => {
    if (successMessage) toast.success(successMessage);
    onClose();
    onSuccess?.(result);
  });

  return (
    <Modal {...modalProps} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
      <form noValidate onSubmit={submitForm}>
        <div className="modal-body">{children}</div>
        <div className="modal-footer">
          {errors.root && <Notice tone="red">{errors.root.message}</Notice>}
          {isConfirmingDiscard && <p role="alert">Your changes are not saved yet.</p>}
          <Button onClick={onClose}>{isConfirmingDiscard ? 'Discard' : 'Cancel'}</Button>
          <Button type="submit" variant="primary" isBusy={isSubmitting}>
            {submitLabel}
          </Button>
        </div>
      </form>
    </Modal>
  );
}

import { useMutation } from '@tanstack/react-query';
import { toast } from 'react-toastify';
import { getErrorMessage } from '../api/errors';
import { Button } from './Button';
import { Modal } from './Modal';
import { Notice } from './Notice';

interface ConfirmModalProps {
  title: string;
  description: string;
  confirmLabel: string;
  variant?: 'primary' | 'danger';
  successMessage: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function ConfirmModal({
  confirmLabel,
  variant = 'danger',
  successMessage,
  onConfirm,
  ...modalProps
}: ConfirmModalProps) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => {
      toast.success(successMessage);
      modalProps.onClose();
    },
  });

  return (
    <Modal {...modalProps}>
      <div className="modal-footer">
        {error && <Notice tone="red">{getErrorMessage(error)}</Notice>}
        <Button onClick={modalProps.onClose}>Cancel</Button>
        <Button variant={variant} isBusy={isPending} onClick={() => mutate()}>
          {confirmLabel}
        </Button>
      </div>
    </Modal>
  );
}

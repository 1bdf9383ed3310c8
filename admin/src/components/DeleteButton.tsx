import { useState } from 'react';
import { MdDeleteOutline } from 'react-icons/md';
import { httpClient } from '../api/httpClient';
import { IconButton } from './Button';
import { ConfirmModal } from './ConfirmModal';

interface DeleteButtonProps {
  name: string;
  path: string;
  consequence: string;
  disabled?: boolean;
}

export function DeleteButton({ name, path, consequence, disabled }: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={MdDeleteOutline}
        label={`Delete ${name}`}
        disabled={disabled}
        onClick={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmModal
          title={`Delete ${name}?`}
          description={consequence}
          confirmLabel="Delete"
          successMessage={`${name} deleted`}
          onConfirm={() => httpClient.delete(path)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

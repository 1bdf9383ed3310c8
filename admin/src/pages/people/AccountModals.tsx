import { userInputSchema, type User } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { httpClient } from '../../api/httpClient';
import { ConfirmModal } from '../../components/ConfirmModal';
import { FormModal } from '../../components/form/FormModal';
import { TextField } from '../../components/form/TextField';

const passwordResetSchema = userInputSchema.pick({ password: true });

interface AccountModalProps {
  user: User;
  onClose: () => void;
}

export function PasswordResetModal({ user, onClose }: AccountModalProps) {
  const form = useForm({ resolver: zodResolver(passwordResetSchema), defaultValues: { password: '' } });
  return (
    <FormModal
      title="Reset password"
      description={`${user.name} is signed out everywhere and signs in again with the new password.`}
      form={form}
      successMessage="Password reset"
      onSubmit={(values) => httpClient.patch(`/users/${user.id}`, values)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="password"
        label="New password"
        type="password"
        autoComplete="new-password"
      />
    </FormModal>
  );
}

export function AccessModal({ user: { id, name, isDisabled }, onClose }: AccountModalProps) {
  const verb = isDisabled ? 'Enable' : 'Disable';
  return (
    <ConfirmModal
      title={`${verb} ${name}?`}
      description={
        isDisabled
          ? 'They can sign in again.'
          : 'They are signed out at once. Their collections and reports are kept.'
      }
      confirmLabel={verb}
      variant={isDisabled ? 'primary' : 'danger'}
      successMessage={isDisabled ? 'Account enabled' : 'Account disabled'}
      onConfirm={() => httpClient.patch(`/users/${id}`, { isDisabled: !isDisabled })}
      onClose={onClose}
    />
  );
}

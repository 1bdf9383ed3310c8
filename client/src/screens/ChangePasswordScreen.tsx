import { passwordChangeSchema, passwordSchema, type PasswordChange } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/apiError';
import { Button } from '../components/Button';
import { FormLayout } from '../components/FormLayout';
import { FormTextField } from '../components/FormTextField';
import { ScreenLayout } from '../components/ScreenLayout';
import { showToast } from '../components/Toast';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useUserServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/types';

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { api } = useUserServices();
  const getErrorMessage = useErrorMessage();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const lengthRange = { min: passwordSchema.minLength, max: passwordSchema.maxLength };

  async function changePassword(input: PasswordChange) {
    try {
      await api.changePassword(input);
      showToast(t('settings.passwordChanged'));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      if (error instanceof ApiError && error.httpStatus === 422)
        setError('currentPassword', { type: 'server' });
      else showToast(getErrorMessage(error), { isError: true });
    }
  }

  const isCurrentPasswordWrong = formState.errors.currentPassword?.type === 'server';
  return (
    <ScreenLayout
      title={t('settings.changePassword')}
      isScrollable
      footer={
        <Button
          size="large"
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(changePassword)}
        />
      }
    >
      <FormLayout offlineMessage={t('settings.passwordOffline')}>
        <FormTextField
          control={control}
          name="currentPassword"
          icon="lock"
          label={t('settings.currentPassword')}
          invalidMessage={t(
            isCurrentPasswordWrong ? 'settings.currentPasswordWrong' : 'settings.currentPasswordRequired',
          )}
          autoComplete="current-password"
          isPassword
        />
        <FormTextField
          control={control}
          name="newPassword"
          icon="key"
          label={t('settings.newPassword')}
          hint={t('settings.newPasswordHint', lengthRange)}
          invalidMessage={t('settings.newPasswordInvalid', lengthRange)}
          autoComplete="new-password"
          isPassword
        />
      </FormLayout>
    </ScreenLayout>
  );
}

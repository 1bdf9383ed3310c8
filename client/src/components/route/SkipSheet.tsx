import { LIMITS, SKIP_REASONS, skipInputSchema } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SKIP_REASON_ICONS } from '../../constants/appearance';
import type { VisitedContainer } from '../../hooks/useCollectionForm';
import { useUserServices } from '../../hooks/useServices';
import { ChoiceTiles } from '../ChoiceTiles';
import { VisitSheet } from '../container/VisitSheet';
import { Field } from '../Field';
import { FormTextField } from '../FormTextField';
import { showToast } from '../Toast';

const formSchema = skipInputSchema.pick({ reason: true, note: true });

export function SkipSheet({ container, onClose }: { container: VisitedContainer; onClose: () => void }) {
  const { t } = useTranslation();
  const { trip } = useUserServices();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
  });
  const { field: reasonField } = useController({ control, name: 'reason' });
  const reasonOptions = SKIP_REASONS.map((value) => ({
    value,
    label: t(`route.skip.reason.${value}`),
    icon: SKIP_REASON_ICONS[value],
  }));

  const submitForm = handleSubmit(async ({ reason, note }) => {
    try {
      await trip.skipStop({ containerId: container.id, reason, note: note || null });
      onClose();
      showToast(t('route.skip.done', { label: container.label }));
    } catch {
      setError('root', { message: t('common.error.notSaved') });
    }
  });

  return (
    <VisitSheet
      title={t('route.skip.title')}
      container={container}
      hasNote={formState.dirtyFields.note === true}
      isSubmitting={formState.isSubmitting}
      errorMessage={formState.errors.root?.message}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Field
        label={t('route.skip.reasonLabel')}
        hint={t('route.skip.hint')}
        error={formState.errors.reason && t('route.skip.reasonRequired')}
      >
        <ChoiceTiles
          label={t('route.skip.reasonLabel')}
          options={reasonOptions}
          value={reasonField.value}
          onChange={reasonField.onChange}
          columnCount={3}
        />
      </Field>
      <FormTextField
        control={control}
        name="note"
        label={t('collection.note')}
        maxLength={LIMITS.noteLength}
        isInSheet
      />
    </VisitSheet>
  );
}

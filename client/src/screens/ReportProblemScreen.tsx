import { LIMITS, REPORT_TYPES } from '@fillway/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ChoiceTiles } from '../components/ChoiceTiles';
import { EmptyState } from '../components/EmptyState';
import { Field } from '../components/Field';
import { FormLayout } from '../components/FormLayout';
import { FormTextField } from '../components/FormTextField';
import { IconButton } from '../components/IconButton';
import { PhotoField } from '../components/reports/PhotoField';
import { PositionField } from '../components/reports/PositionField';
import { QuickDescriptions } from '../components/reports/QuickDescriptions';
import { ScreenLayout } from '../components/ScreenLayout';
import { REPORT_TYPE_APPEARANCE } from '../constants/appearance';
import { useContainer } from '../hooks/useContainer';
import { useReportForm } from '../hooks/useReportForm';
import type { RootScreenProps } from '../navigation/types';
import type { LocalContainer } from '../stores/containerStore';

function ReportForm({ container }: { container: LocalContainer }) {
  const { t } = useTranslation();
  const { form, hasDraft, newPosition, setNewPosition, submitReport, discardDraft } =
    useReportForm(container);
  const [isImportingPhoto, setIsImportingPhoto] = useState(false);
  const { control } = form;
  const { errors, isSubmitting } = form.formState;
  const type = useController({ control, name: 'type' }).field;
  const description = useController({ control, name: 'description' }).field;

  return (
    <ScreenLayout
      title={t('reportForm.title')}
      subtitle={hasDraft ? t('reportForm.draftSaved', { label: container.label }) : container.label}
      headerAction={
        hasDraft && <IconButton icon="trash-2" label={t('reportForm.discardDraft')} onPress={discardDraft} />
      }
      isScrollable
      footer={
        <Button
          size="large"
          label={t('reportForm.submit')}
          isLoading={isSubmitting}
          isDisabled={isImportingPhoto}
          onPress={submitReport}
        />
      }
    >
      <FormLayout offlineMessage={t('reportForm.offline')}>
        <ChoiceTiles
          label={t('reportForm.type')}
          options={REPORT_TYPES.map((value) => ({
            value,
            label: t(`common.reportType.${value}`),
            icon: REPORT_TYPE_APPEARANCE[value].icon,
          }))}
          value={type.value}
          onChange={type.onChange}
        />
        {type.value === 'relocated' && (
          <PositionField
            container={container}
            value={newPosition}
            isInvalid={errors.newLat !== undefined}
            onChange={setNewPosition}
          />
        )}
        <Field label={t('reportForm.quickDescriptions')}>
          <QuickDescriptions
            type={type.value}
            description={description.value}
            onChange={description.onChange}
          />
        </Field>
        <FormTextField
          control={control}
          name="description"
          label={t('reportForm.description')}
          placeholder={t('reportForm.descriptionPlaceholder')}
          invalidMessage={t('reportForm.descriptionInvalid', {
            min: LIMITS.minDescriptionLength,
            max: LIMITS.descriptionLength,
          })}
          multiline
          maxLength={LIMITS.descriptionLength}
        />
        <PhotoField
          containerId={container.id}
          isImporting={isImportingPhoto}
          onImportingChange={setIsImportingPhoto}
        />
      </FormLayout>
    </ScreenLayout>
  );
}

export function ReportProblemScreen({ route }: RootScreenProps<'ReportProblem'>) {
  const { t } = useTranslation();
  const container = useContainer(route.params.containerId);
  if (container) return <ReportForm container={container} />;
  return (
    <ScreenLayout title={t('reportForm.title')} isScrollable>
      <EmptyState icon="slash" title={t('reportForm.containerRemoved')} />
    </ScreenLayout>
  );
}

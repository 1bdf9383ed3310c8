import { FILL_ESTIMATES, LIMITS } from '@fillway/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCollectionForm, type VisitedContainer } from '../../hooks/useCollectionForm';
import { Field } from '../Field';
import { FormTextField } from '../FormTextField';
import { SegmentedControl } from '../SegmentedControl';
import { VisitSheet } from './VisitSheet';

interface MarkCollectedSheetProps {
  container: VisitedContainer;
  onClose: () => void;
}

export function MarkCollectedSheet({ container, onClose }: MarkCollectedSheetProps) {
  const { t } = useTranslation();
  const { control, submitForm, ...formState } = useCollectionForm(container, onClose);
  const { field: fillField } = useController({ control, name: 'fillAtPickup' });
  const fillOptions = FILL_ESTIMATES.map((value) => ({ value, label: t(`collection.fill.${value}`) }));

  return (
    <VisitSheet
      title={t('collection.markCollected')}
      container={container}
      onSubmit={submitForm}
      onClose={onClose}
      {...formState}
    >
      <Field label={t('collection.fillAtPickup')}>
        <SegmentedControl
          label={t('collection.fillAtPickup')}
          options={fillOptions}
          value={fillField.value}
          onChange={fillField.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="note"
        label={t('collection.note')}
        maxLength={LIMITS.noteLength}
        multiline
        isInSheet
      />
    </VisitSheet>
  );
}

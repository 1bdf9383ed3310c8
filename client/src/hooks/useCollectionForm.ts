import { collectionInputSchema, type Container, type FillEstimate } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { showToast } from '../components/Toast';
import type { LocalContainer } from '../stores/containerStore';
import { useCollectionUndo } from './useCollectionUndo';
import { useContainer } from './useContainer';
import { useFailureMessage } from './useFailureMessage';
import { useUserServices } from './useServices';

const formSchema = collectionInputSchema.pick({ fillAtPickup: true, note: true });

/** A route stop has these fields too, so a stop that is missing from a partial cache can still be visited. */
export type VisitedContainer = Pick<Container, 'id' | 'label' | 'stream'>;

interface CollectionForm {
  control: Control<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  hasNote: boolean;
  isSubmitting: boolean;
  errorMessage: string | undefined;
  submitForm: () => Promise<void>;
}

/** The estimate nearest to the sensor's level is preselected, so that most stops need only Confirm. */
function estimateFill(container: LocalContainer | undefined): FillEstimate {
  const fillPct = container?.fillPct ?? 100;
  if (fillPct >= 75 || container?.status === 'overflow') return 'full';
  return fillPct >= 25 ? 'half' : 'empty';
}

export function useCollectionForm(container: VisitedContainer, onSaved: () => void): CollectionForm {
  const { t } = useTranslation();
  const { collections } = useUserServices();
  const getFailureMessage = useFailureMessage();
  const undoCollection = useCollectionUndo();
  const cachedContainer = useContainer(container.id);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { fillAtPickup: estimateFill(cachedContainer), note: '' },
  });

  async function saveCollection({ fillAtPickup, note }: z.output<typeof formSchema>): Promise<void> {
    const result = await collections.markCollected({
      containerId: container.id,
      fillAtPickup,
      note: note || null,
    });
    if (result.outcome === 'refused') return setError('root', { message: getFailureMessage(result.failure) });
    onSaved();
    showToast(t(`collection.${result.outcome}`, { label: container.label }), {
      action: {
        label: t('collection.undo'),
        onPress: () => undoCollection(container.id, result.collectionId),
      },
    });
  }

  return {
    control,
    hasNote: formState.dirtyFields.note === true,
    isSubmitting: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
    submitForm: handleSubmit((values) =>
      saveCollection(values).catch(() => setError('root', { message: t('common.error.notSaved') })),
    ),
  };
}

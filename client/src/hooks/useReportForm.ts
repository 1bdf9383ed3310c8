import {
  computeDistanceMeters,
  needsDistanceConfirmation,
  reportContentSchema,
  type Position,
} from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { getNewPosition } from '../components/container/reportedLocation';
import { showToast } from '../components/Toast';
import type { LocalContainer } from '../stores/containerStore';
import type { ReportDraft } from '../stores/reportDraftStore';
import { useConfirmation } from './useConfirmation';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useFormatters } from './useFormatters';
import { useIsConnected, useUserServices } from './useServices';

type FormValues = z.input<typeof reportContentSchema>;

interface ReportForm {
  form: UseFormReturn<FormValues, unknown, z.output<typeof reportContentSchema>>;
  hasDraft: boolean;
  newPosition: Position | null;
  setNewPosition: (position: Position) => void;
  submitReport: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

function convertToFormValues(draft: ReportDraft | undefined): FormValues {
  return {
    type: draft?.type ?? 'damaged',
    description: draft?.description ?? '',
    newLat: draft?.newPosition?.lat ?? null,
    newLng: draft?.newPosition?.lng ?? null,
  };
}

/** Every change is copied to the container's persisted draft, so it survives leaving the screen or the app. */
export function useReportForm(container: LocalContainer): ReportForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { reportDrafts } = useUserServices();
  const isConnected = useIsConnected();
  const requestConfirmation = useConfirmation();
  const confirmDiscard = useDiscardConfirmation(t('reportForm.discardTitle'));
  const hasDraft = useStore(reportDrafts.store, (state) => container.id in state.draftsByContainerId);
  const [defaultValues] = useState(() =>
    convertToFormValues(reportDrafts.store.getState().draftsByContainerId[container.id]),
  );
  const form = useForm({ resolver: zodResolver(reportContentSchema), defaultValues });
  const newPosition = getNewPosition(useWatch({ control: form.control }));
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const { type, description } = values;
          reportDrafts.updateDraft(container.id, { type, description, newPosition: getNewPosition(values) });
        },
      }),
    [subscribe, reportDrafts, container.id],
  );

  function setNewPosition({ lat, lng }: Position): void {
    form.setValue('newLng', lng);
    form.setValue('newLat', lat, { shouldValidate: true });
  }

  function confirmDistance(position: Position): Promise<boolean> {
    const distance = formatDistance(computeDistanceMeters(container, position));
    return requestConfirmation({
      title: t('reportForm.farTitle'),
      message: t('reportForm.farMessage', { distance }),
      confirmLabel: t('reportForm.farConfirm'),
      cancelLabel: t('common.keepEditing'),
    });
  }

  async function queueReport({ type }: FormValues): Promise<void> {
    const isFarAway =
      type === 'relocated' && newPosition !== null && needsDistanceConfirmation(container, newPosition);
    if (isFarAway && !(await confirmDistance(newPosition))) return;
    try {
      await reportDrafts.submitDraft(container.id, { isDistanceConfirmed: isFarAway });
    } catch {
      showToast(t('common.error.notSaved'), { isError: true });
      return;
    }
    showToast(t(isConnected ? 'reportForm.submitted' : 'reportForm.queued'));
    navigation.goBack();
  }

  // The invalid field may be scrolled out of view.
  function showValidationError(errors: FieldErrors<FormValues>): void {
    showToast(t(errors.newLat ? 'reportForm.positionMissing' : 'reportForm.descriptionMissing'), {
      isError: true,
    });
  }

  async function discardDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    reportDrafts.discardDraft(container.id);
    navigation.goBack();
  }

  return {
    form,
    hasDraft,
    newPosition,
    setNewPosition,
    submitReport: form.handleSubmit(queueReport, showValidationError),
    discardDraft,
  };
}

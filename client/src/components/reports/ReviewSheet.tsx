import { LIMITS, reportReviewSchema, type ReportReview } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { ReportEntry } from '../../hooks/useReports';
import { useUserServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { FormLayout } from '../FormLayout';
import { FormTextField } from '../FormTextField';
import { Sheet } from '../Sheet';
import { showToast } from '../Toast';

interface ReviewSheetProps {
  report: ReportEntry;
  status: ReportReview['status'];
  onClose: () => void;
}

export function ReviewSheet({ report, status, onClose }: ReviewSheetProps) {
  const { t } = useTranslation();
  const { api } = useUserServices();
  const confirmDiscard = useDiscardConfirmation(t('reports.discardNote'));
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(reportReviewSchema), defaultValues: { status, resolutionNote: '' } });
  const review = useApiMutation({
    sendRequest: ({ resolutionNote }: ReportReview) =>
      api.reviewReport(report.id, { status, resolutionNote: resolutionNote || null }),
    staleRoots: [QUERY_ROOTS.reports],
    onSuccess() {
      showToast(t(`reports.review.${status}.done`));
      onClose();
    },
  });
  const movesContainer = status === 'resolved' && report.type === 'relocated';

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(`reports.review.${status}.title`)}
      subtitle={movesContainer ? t('reports.movesContainer') : report.containerLabel}
      isLocked={isDirty}
      onClose={requestClose}
    >
      <FormLayout offlineMessage={t('reports.reviewOffline')}>
        <FormTextField
          control={control}
          name="resolutionNote"
          label={t('reports.note')}
          hint={t('reports.noteHint', { userName: report.userName })}
          multiline
          maxLength={LIMITS.descriptionLength}
          isInSheet
        />
        <Button
          size="large"
          tone={status === 'resolved' ? 'primary' : 'danger'}
          label={t(`reports.review.${status}.title`)}
          isLoading={review.isPending}
          onPress={handleSubmit((values) => review.mutate(values))}
        />
      </FormLayout>
    </Sheet>
  );
}

import { reportReviewSchema, type Report, type ReportReview } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { httpClient } from '../../api/httpClient';
import { FormModal } from '../../components/form/FormModal';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';

interface ReviewModalProps {
  report: Report;
  status: ReportReview['status'];
  onClose: () => void;
}

export function ReviewModal({ report, status, onClose }: ReviewModalProps) {
  const form = useForm({
    resolver: zodResolver(reportReviewSchema),
    defaultValues: { status, resolutionNote: '' },
  });
  const verb = status === 'resolved' ? 'Resolve' : 'Reject';

  return (
    <FormModal
      title={`${verb} report`}
      description={`${report.userName} is told the outcome.`}
      form={form}
      submitLabel={verb}
      successMessage={`Report ${status}`}
      onSubmit={(review) => httpClient.patch(`/reports/${report.id}`, review)}
      onClose={onClose}
    >
      {report.type === 'relocated' && status === 'resolved' && (
        <Notice tone="blue">This moves the container to the reported position.</Notice>
      )}
      <TextField control={form.control} name="resolutionNote" label="Note (optional)" />
    </FormModal>
  );
}

import { containerChangesSchema, LIMITS } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { httpClient } from '../../api/httpClient';
import { FormModal } from '../../components/form/FormModal';
import { NumberField } from '../../components/form/NumberField';

async function saveThreshold(containerIds: string[], dueThresholdPct: number) {
  for (let startIndex = 0; startIndex < containerIds.length; startIndex += LIMITS.containerPageSize) {
    const batchIds = containerIds.slice(startIndex, startIndex + LIMITS.containerPageSize);
    await httpClient.patch('/containers', { containerIds: batchIds, dueThresholdPct });
  }
}

interface ThresholdModalProps {
  subject: string;
  containerIds: string[];
  dueThresholdPct: number;
  onClose: () => void;
}

export function ThresholdModal({ subject, containerIds, dueThresholdPct, onClose }: ThresholdModalProps) {
  const form = useForm({ resolver: zodResolver(containerChangesSchema), defaultValues: { dueThresholdPct } });
  return (
    <FormModal
      title={`Threshold for ${subject}`}
      form={form}
      successMessage="Threshold saved"
      onSubmit={(values) => saveThreshold(containerIds, values.dueThresholdPct)}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="dueThresholdPct"
        label="Due at"
        unit="% full"
        hint="Crews see a container as due from this level. Later imports keep it."
      />
    </FormModal>
  );
}

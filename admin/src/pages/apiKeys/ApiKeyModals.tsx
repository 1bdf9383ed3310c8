import { apiKeyInputSchema, type CreatedApiKey } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { httpClient } from '../../api/httpClient';
import { Button } from '../../components/Button';
import { FormModal } from '../../components/form/FormModal';
import { TextField } from '../../components/form/TextField';
import { Modal } from '../../components/Modal';
import { Notice } from '../../components/Notice';
import { CopyField } from './CopyField';

interface NewKeyModalProps {
  onCreate: (apiKey: CreatedApiKey) => void;
  onClose: () => void;
}

export function NewKeyModal({ onCreate, onClose }: NewKeyModalProps) {
  const form = useForm({ resolver: zodResolver(apiKeyInputSchema), defaultValues: { name: '' } });
  return (
    <FormModal
      title="Create key"
      form={form}
      submitLabel="Create"
      onSubmit={(values) => httpClient.post<CreatedApiKey>('/api-keys', values)}
      onSuccess={({ data }) => onCreate(data)}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" hint="The platform that will use it" />
    </FormModal>
  );
}

export function CreatedKeyModal({ apiKey, onClose }: { apiKey: CreatedApiKey; onClose: () => void }) {
  return (
    <Modal title={`Key for ${apiKey.name}`} onClose={onClose}>
      <div className="modal-body">
        <Notice tone="amber">Copy the key now. It cannot be shown again.</Notice>
        <CopyField label="Key" value={apiKey.key} />
        <CopyField label="Value of the Authorization header" value={`Bearer ${apiKey.key}`} />
      </div>
      <div className="modal-footer">
        <Button variant="primary" onClick={onClose}>
          Done
        </Button>
      </div>
    </Modal>
  );
}

import type { BaseSyntheticEvent, ReactNode } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';

interface FormCardProps {
  title: string;
  description: string;
  submitLabel: string;
  formState: Pick<FormState<FieldValues>, 'errors' | 'isSubmitting'>;
  onSubmit: (event: BaseSyntheticEvent) => void;
  children: ReactNode;
}

export function FormCard({ submitLabel, formState, onSubmit, children, ...cardProps }: FormCardProps) {
  return (
    <Card {...cardProps}>
      <form className="card-body" noValidate onSubmit={onSubmit}>
        {children}
        {formState.errors.root && <Notice tone="red">{formState.errors.root.message}</Notice>}
        <div className="actions">
          <Button type="submit" variant="primary" isBusy={formState.isSubmitting}>
            {submitLabel}
          </Button>
        </div>
      </form>
    </Card>
  );
}

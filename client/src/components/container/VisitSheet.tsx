import type { Container } from '@fillway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface VisitSheetProps {
  title: string;
  container: Pick<Container, 'label' | 'stream'>;
  hasNote: boolean;
  isSubmitting: boolean;
  errorMessage: string | undefined;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The form that records a collection or a skip. It asks before it discards a typed note. */
export function VisitSheet({
  title,
  container,
  hasNote,
  isSubmitting,
  errorMessage,
  onSubmit,
  onClose,
  children,
}: VisitSheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation(t('collection.discardNote'));

  async function requestClose() {
    // Only this sheet shows the server's refusal, so it stays open until the answer or its timeout.
    if (isSubmitting) return;
    if (!hasNote || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={`${container.label} · ${t(`common.stream.${container.stream}`)}`}
      isLocked={hasNote || isSubmitting}
      onClose={requestClose}
    >
      {children}
      {errorMessage !== undefined && <Banner icon="alert-circle" tone="danger" message={errorMessage} />}
      <Button
        size="large"
        icon="check"
        label={t('common.confirm')}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </Sheet>
  );
}

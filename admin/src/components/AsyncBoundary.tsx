import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { Suspense, useEffect, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { MdCloudOff, MdRefresh } from 'react-icons/md';
import { getErrorMessage } from '../api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function ErrorState({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <div className="error-state" role="alert">
      <EmptyState
        icon={MdCloudOff}
        tone="red"
        title="This could not be loaded"
        message={getErrorMessage(error)}
      >
        <Button icon={MdRefresh} onClick={resetErrorBoundary}>
          Try again
        </Button>
      </EmptyState>
    </div>
  );
}

function LoadingState() {
  return (
    <div className="empty-state" role="status" aria-busy>
      <span className="spinner" />
      <p className="muted">Loading…</p>
    </div>
  );
}

/** The loading and error states of every suspense query below it. */
export function AsyncBoundary({ children }: { children: ReactNode }) {
  const { reset } = useQueryErrorResetBoundary();
  // Without a reset on unmount, returning to a failed page would show the cached error instead of retrying.
  useEffect(() => reset, [reset]);

  return (
    <ErrorBoundary FallbackComponent={ErrorState} onReset={reset}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

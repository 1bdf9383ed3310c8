import type { UseQueryResult } from '@tanstack/react-query';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { OfflineBanner } from './OfflineBanner';

interface QueryStatusProps {
  query: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'error' | 'refetch'>;
}

/** The loading, error or offline state of a query. Renders nothing while its data is live. */
export function QueryStatus({ query: { data, dataUpdatedAt, error, refetch } }: QueryStatusProps) {
  const getErrorMessage = useErrorMessage();
  if (data !== undefined) return <OfflineBanner updatedAt={dataUpdatedAt} hasError={error !== null} />;
  return error === null ? (
    <LoadingState />
  ) : (
    <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
  );
}

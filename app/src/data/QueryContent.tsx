import { hasErrorCode } from '@lanyard/domain/api/callable';
import type { ReactNode } from 'react';
import { ErrorState } from '../components/ErrorState';
import { ListSkeleton } from '../components/ListSkeleton';
import type { QueryResult } from './queryResult';
import { useErrorMessage } from './useErrorMessage';

interface QueryContentProps<T> {
  result: QueryResult<T>;
  children: (data: T) => ReactNode;
  skeleton?: ReactNode;
  compact?: boolean;
}

/** Renders the loading, offline and error states of a result, and `children` once it has data. */
export function QueryContent<T>({ result, children, skeleton, compact }: QueryContentProps<T>) {
  const getErrorMessage = useErrorMessage();

  if (result.status === 'success') return children(result.data);
  if (result.status === 'loading') return skeleton ?? <ListSkeleton />;

  const isOffline = hasErrorCode(result.error, 'network');
  return (
    <ErrorState
      compact={compact}
      offline={isOffline}
      message={isOffline ? undefined : getErrorMessage(result.error)}
      onRetry={() => void result.refetch()}
    />
  );
}

import type { ReactElement } from 'react';

import { NetworkError } from '@/apis/errors';
import type { QueryView } from '@/hooks/queryView';
import { getErrorMessage } from '@/lib/errorMessages';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonCards } from './SkeletonCards';

/** The loading, offline or error state of a query that has no data yet. */
export function QueryPlaceholder({ query }: { query: QueryView<unknown> }): ReactElement {
  if (!query.error) return <SkeletonCards />;
  const isOffline = query.error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      tone={isOffline ? 'neutral' : 'error'}
      title={isOffline ? 'No connection' : "Couldn't load this"}
      message={getErrorMessage(query.error)}
    >
      <Button label="Try again" variant="secondary" icon="refresh" onPress={query.refetch} />
    </EmptyState>
  );
}

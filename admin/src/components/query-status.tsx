import { describeError } from '@home-care-clock/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { LoaderCircle, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from './button';
import { Notice } from './notice';

interface QueryStatusProps {
  query: Pick<UseQueryResult, 'isPending' | 'isFetching' | 'error' | 'refetch'>;
}

/** The loading or error state of `query`; nothing once it has succeeded. */
export function QueryStatus({ query }: QueryStatusProps): ReactNode {
  if (query.isPending) {
    return (
      <p className="loading-state muted" role="status">
        <LoaderCircle className="spinner" />
        Loading…
      </p>
    );
  }
  if (!query.error) return null;
  return (
    <div className="error-state">
      <Notice tone="danger">{describeError(query.error)}</Notice>
      <Button icon={RotateCw} isBusy={query.isFetching} onClick={() => void query.refetch()}>
        Try again
      </Button>
    </div>
  );
}

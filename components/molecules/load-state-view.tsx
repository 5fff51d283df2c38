import type { ReactNode } from 'react';

import { Button } from '@/components/atoms/button';
import { LoadingIndicator } from '@/components/atoms/loading-indicator';
import type { LoadState } from '@/lib/load-state';

import { EmptyMessage } from './empty-message';

export interface LoadStateViewProps {
  loadState: LoadState;
  /** Shown once the data is ready. */
  children?: ReactNode;
}

export function LoadStateView({ loadState, children }: LoadStateViewProps): ReactNode {
  if (loadState.status === 'loading') return <LoadingIndicator />;
  if (loadState.status !== 'failed') return children;
  return (
    <EmptyMessage icon="cloud-off" title={loadState.title} message={loadState.message}>
      <Button
        label="Try again"
        icon="refresh-cw"
        variant="secondary"
        onPress={loadState.retryLoad}
      />
    </EmptyMessage>
  );
}

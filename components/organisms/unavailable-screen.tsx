import type { ReactElement } from 'react';

import { EmptyMessage } from '@/components/molecules/empty-message';
import { LoadStateView } from '@/components/molecules/load-state-view';
import type { LoadState } from '@/lib/load-state';

import { Screen } from './screen';

export interface UnavailableScreenProps {
  title: string;
  loadState?: LoadState;
  onBack: () => void;
}

/** Replaces a screen whose subject is loading, failed to load or does not exist. */
export function UnavailableScreen({
  title,
  loadState = { status: 'ready' },
  onBack,
}: UnavailableScreenProps): ReactElement {
  return (
    <Screen title={title} onBack={onBack}>
      <LoadStateView loadState={loadState}>
        <EmptyMessage
          icon="search"
          title="This isn’t available"
          message="It may have been removed or reassigned. Go back to continue."
        />
      </LoadStateView>
    </Screen>
  );
}

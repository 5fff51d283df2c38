import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { UnavailableScreen } from '@/components/organisms/unavailable-screen';
import { VisitContext } from '@/contexts/visit-context';
import type { LoadState } from '@/lib/load-state';
import type { Visit } from '@/lib/visits/visit';

export interface VisitStackProps {
  visit: Visit | undefined;
  loadState: LoadState;
  onBack: () => void;
}

/** Shows a visit's screens once the visit has loaded. */
export function VisitStack({ visit, loadState, onBack }: VisitStackProps): ReactElement {
  if (!visit) return <UnavailableScreen title="Visit" loadState={loadState} onBack={onBack} />;
  return (
    <VisitContext value={visit}>
      <Stack screenOptions={{ headerShown: false }} />
    </VisitContext>
  );
}

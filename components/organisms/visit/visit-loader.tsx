import type { ComponentType, ReactElement } from 'react';

import { UnavailableScreen } from '@/components/organisms/unavailable-screen';
import type { LoadedData } from '@/lib/load-state';
import type { Visit } from '@/lib/visits/visit';

export interface VisitScreenProps {
  visit: Visit;
}

export interface VisitLoaderProps extends LoadedData<Visit> {
  /** Rendered once the visit has loaded. */
  screen: ComponentType<VisitScreenProps>;
  onBack: () => void;
}

export function VisitLoader({
  data: visit,
  loadState,
  screen: VisitScreen,
  onBack,
}: VisitLoaderProps): ReactElement {
  if (!visit) return <UnavailableScreen title="Visit" loadState={loadState} onBack={onBack} />;
  return <VisitScreen key={visit.shift.id} visit={visit} />;
}

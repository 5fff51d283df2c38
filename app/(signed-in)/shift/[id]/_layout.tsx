import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VisitStack } from '@/components/organisms/visit/visit-stack';
import { useAgencyVisit } from '@/hooks/coordinator/use-agency-visit';
import { goBack } from '@/hooks/navigation';

export default function ShiftLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, loadState } = useAgencyVisit(id);
  return <VisitStack visit={data} loadState={loadState} onBack={goBack} />;
}

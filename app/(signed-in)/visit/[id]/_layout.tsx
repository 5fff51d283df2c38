import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VisitStack } from '@/components/organisms/visit/visit-stack';
import { goBack } from '@/hooks/navigation';
import { useVisit } from '@/hooks/visits/use-visit';

export default function VisitLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VisitStack {...useVisit(id)} onBack={goBack} />;
}

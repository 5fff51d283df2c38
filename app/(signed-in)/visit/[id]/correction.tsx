import type { ReactElement } from 'react';

import { CorrectionFields } from '@/components/organisms/forms/correction-fields';
import { Screen } from '@/components/organisms/screen';
import { VisitLoader, type VisitScreenProps } from '@/components/organisms/visit/visit-loader';
import { useCorrectionForm } from '@/hooks/forms/use-correction-form';
import { goBack } from '@/hooks/navigation';
import { useRouteVisit } from '@/hooks/visits/use-visit';

function CorrectionScreen({ visit }: VisitScreenProps): ReactElement {
  const form = useCorrectionForm(visit);
  return (
    <Screen title="Request a correction" overline={visit.shift.client.name} onBack={goBack}>
      <CorrectionFields visit={visit} form={form} voidLabel="I didn’t work this visit" />
    </Screen>
  );
}

export default function CorrectionRoute(): ReactElement {
  return <VisitLoader {...useRouteVisit()} screen={CorrectionScreen} onBack={goBack} />;
}

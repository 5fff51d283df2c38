import type { ReactElement } from 'react';

import { Notice } from '@/components/molecules/notice';
import { CorrectionFields } from '@/components/organisms/forms/correction-fields';
import { Screen } from '@/components/organisms/screen';
import { VisitLoader, type VisitScreenProps } from '@/components/organisms/visit/visit-loader';
import { useAgencyVisit } from '@/hooks/coordinator/use-agency-visit';
import { useCoordinatorCorrectionForm } from '@/hooks/forms/use-correction-form';
import { goBack } from '@/hooks/navigation';

function FileCorrectionScreen({ visit }: VisitScreenProps): ReactElement {
  const form = useCoordinatorCorrectionForm(visit);
  return (
    <Screen
      title="File a correction"
      overline={`For ${visit.shift.caregiver.displayName}`}
      onBack={goBack}
    >
      <Notice tone="info" message="The hours change once this is approved in Review." />
      <CorrectionFields visit={visit} form={form} voidLabel="The visit wasn’t worked" />
    </Screen>
  );
}

export default function FileCorrectionRoute(): ReactElement {
  return <VisitLoader {...useAgencyVisit()} screen={FileCorrectionScreen} onBack={goBack} />;
}

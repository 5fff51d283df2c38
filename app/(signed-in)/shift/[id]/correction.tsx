import type { ReactElement } from 'react';

import { Notice } from '@/components/molecules/notice';
import { CorrectionFields } from '@/components/organisms/forms/correction-fields';
import { Screen } from '@/components/organisms/screen';
import { useCurrentVisit } from '@/contexts/visit-context';
import { useCoordinatorCorrectionForm } from '@/hooks/forms/use-correction-form';
import { goBack } from '@/hooks/navigation';

export default function FileCorrectionRoute(): ReactElement {
  const visit = useCurrentVisit();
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

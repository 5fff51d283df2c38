import type { ReactElement } from 'react';

import { CorrectionFields } from '@/components/organisms/forms/correction-fields';
import { Screen } from '@/components/organisms/screen';
import { useCurrentVisit } from '@/contexts/visit-context';
import { useCorrectionForm } from '@/hooks/forms/use-correction-form';
import { goBack } from '@/hooks/navigation';

export default function CorrectionRoute(): ReactElement {
  const visit = useCurrentVisit();
  const form = useCorrectionForm(visit);
  return (
    <Screen title="Request a correction" overline={visit.shift.client.name} onBack={goBack}>
      <CorrectionFields visit={visit} form={form} voidLabel="I didn’t work this visit" />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { ShiftFields } from '@/components/organisms/forms/shift-fields';
import { Screen } from '@/components/organisms/screen';
import { VisitLoader, type VisitScreenProps } from '@/components/organisms/visit/visit-loader';
import { useTimezone } from '@/contexts/profile-context';
import { useAgencyVisit } from '@/hooks/coordinator/use-agency-visit';
import { usePersonSearch } from '@/hooks/coordinator/use-person-search';
import { useShiftForm } from '@/hooks/forms/use-shift-form';
import { goBack } from '@/hooks/navigation';
import { getShiftFormValues } from '@/lib/forms/shift-form';

function EditShiftScreen({ visit: { shift } }: VisitScreenProps): ReactElement {
  const form = useShiftForm(getShiftFormValues(shift, useTimezone()), shift);
  return (
    <Screen title="Edit shift" onBack={goBack}>
      <ShiftFields
        form={form}
        clientSearch={usePersonSearch('listClients')}
        caregiverSearch={usePersonSearch('listUsers')}
      />
    </Screen>
  );
}

export default function EditShiftRoute(): ReactElement {
  return <VisitLoader {...useAgencyVisit()} screen={EditShiftScreen} onBack={goBack} />;
}

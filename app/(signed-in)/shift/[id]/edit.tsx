import type { ReactElement } from 'react';

import { ShiftFields } from '@/components/organisms/forms/shift-fields';
import { Screen } from '@/components/organisms/screen';
import { useTimezone } from '@/contexts/profile-context';
import { useCurrentVisit } from '@/contexts/visit-context';
import { usePersonSearch } from '@/hooks/coordinator/use-person-search';
import { useShiftForm } from '@/hooks/forms/use-shift-form';
import { goBack } from '@/hooks/navigation';
import { getShiftFormValues } from '@/lib/forms/shift-form';

export default function EditShiftRoute(): ReactElement {
  const { shift } = useCurrentVisit();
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

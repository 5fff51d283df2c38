import { getLocalDate, localDateSchema } from '@home-care-clock/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ShiftFields } from '@/components/organisms/forms/shift-fields';
import { Screen } from '@/components/organisms/screen';
import { useTimezone } from '@/contexts/profile-context';
import { usePersonSearch } from '@/hooks/coordinator/use-person-search';
import { useShiftForm } from '@/hooks/forms/use-shift-form';
import { goBack } from '@/hooks/navigation';
import { useCurrentTime } from '@/hooks/use-current-time';

export default function NewShiftRoute(): ReactElement {
  const today = getLocalDate(useCurrentTime(), useTimezone());
  const date = localDateSchema.catch(today).parse(useLocalSearchParams().date);
  const form = useShiftForm({
    client: null,
    caregiver: null,
    date,
    startTime: '09:00',
    endTime: '11:00',
    serviceCode: null,
    tasks: '',
  });
  return (
    <Screen title="New shift" onBack={goBack}>
      <ShiftFields
        form={form}
        clientSearch={usePersonSearch('listClients')}
        caregiverSearch={usePersonSearch('listUsers')}
      />
    </Screen>
  );
}

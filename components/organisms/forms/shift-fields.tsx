import { calculateMinutes, formatDuration } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/molecules/choice-group';
import { WallClockField } from '@/components/molecules/date-time-field';
import { FieldFrame } from '@/components/molecules/field-frame';
import { FormActions } from '@/components/molecules/form-actions';
import { PersonPicker } from '@/components/molecules/person-picker';
import { TextField } from '@/components/molecules/text-field';
import { useProfile } from '@/contexts/profile-context';
import type { DraftForm } from '@/lib/forms/form';
import { getShiftTimes, type PersonOption, type ShiftFormValues } from '@/lib/forms/shift-form';
import type { SearchResults } from '@/lib/load-state';

export interface ShiftFieldsProps {
  form: DraftForm<ShiftFormValues>;
  clientSearch: SearchResults<PersonOption>;
  caregiverSearch: SearchResults<PersonOption>;
}

export function ShiftFields({
  form,
  clientSearch,
  caregiverSearch,
}: ShiftFieldsProps): ReactElement {
  const { timezone, serviceTypes } = useProfile().agency;
  const client = form.getField('client');
  const caregiver = form.getField('caregiver');
  const { start, end } = getShiftTimes(form.values, timezone);
  const duration = formatDuration(calculateMinutes(start, end));
  const serviceChoices = serviceTypes.map(({ code, name }) => ({
    value: code,
    label: `${name} (${code})`,
  }));
  return (
    <>
      <FieldFrame label="Client" error={client.error}>
        <PersonPicker
          label="Client"
          placeholder="Choose a client"
          search={clientSearch}
          {...client}
        />
      </FieldFrame>
      <FieldFrame label="Caregiver" error={caregiver.error}>
        <PersonPicker
          label="Caregiver"
          placeholder="Choose a caregiver"
          search={caregiverSearch}
          {...caregiver}
        />
      </FieldFrame>
      <WallClockField mode="date" label="Date" {...form.getField('date')} />
      <WallClockField mode="time" label="Start time" {...form.getField('startTime')} />
      <WallClockField
        mode="time"
        label="End time"
        hint={
          form.values.endTime > form.values.startTime
            ? duration
            : `${duration}, ending the next day`
        }
        {...form.getField('endTime')}
      />
      <ChoiceField
        label="Service"
        choices={[{ value: null, label: 'Client’s usual' }, ...serviceChoices]}
        {...form.getField('serviceCode')}
      />
      <TextField
        label="Tasks"
        hint="One task on each line."
        lineCount={4}
        {...form.getField('tasks')}
      />
      <FormActions form={form} submitLabel="Save and notify" />
    </>
  );
}

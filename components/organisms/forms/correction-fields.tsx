import {
  calculateMinutes,
  formatDateTime,
  formatDuration,
  formatTimeWindow,
} from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/card';
import { DateTimeField } from '@/components/molecules/date-time-field';
import { FactList } from '@/components/molecules/fact-list';
import { FormActions } from '@/components/molecules/form-actions';
import { SwitchRow } from '@/components/molecules/list-row';
import { Section } from '@/components/molecules/section';
import { TextField } from '@/components/molecules/text-field';
import { useTimezone } from '@/contexts/profile-context';
import type { CorrectionFormValues } from '@/lib/forms/correction-form';
import type { DraftForm } from '@/lib/forms/form';
import type { Visit } from '@/lib/visits/visit';

export interface CorrectionFieldsProps {
  visit: Visit;
  form: DraftForm<CorrectionFormValues>;
  /** Labels the switch that voids the entry. */
  voidLabel: string;
}

export function CorrectionFields({
  visit: { shift, entry, clockEvents },
  form,
  voidLabel,
}: CorrectionFieldsProps): ReactElement {
  const timezone = useTimezone();
  const { proposedIn, proposedOut, isVoid } = form.values;
  const formatRecorded = (instant?: string | null): string =>
    instant ? formatDateTime(instant, timezone) : 'None';
  return (
    <>
      <FactList
        facts={[
          { label: 'Scheduled', value: formatTimeWindow(shift.start, shift.end, timezone) },
          { label: 'Recorded in', value: formatRecorded(entry?.clockInAt) },
          { label: 'Recorded out', value: formatRecorded(entry?.clockOutAt) },
        ]}
      />
      {clockEvents.length > 0 && (
        <Card isList>
          <SwitchRow label={voidLabel} {...form.getField('isVoid')} />
        </Card>
      )}
      {!isVoid && (
        <Section title="Correct times">
          <DateTimeField label="Clock-in" {...form.getField('proposedIn')} />
          <DateTimeField
            label="Clock-out"
            hint={`${formatDuration(calculateMinutes(proposedIn, proposedOut))} in total`}
            {...form.getField('proposedOut')}
          />
        </Section>
      )}
      <TextField label="Reason" lineCount={3} {...form.getField('reason')} />
      <FormActions form={form} submitLabel="Send request" />
    </>
  );
}

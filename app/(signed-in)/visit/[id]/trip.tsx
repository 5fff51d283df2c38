import type { ReactElement } from 'react';

import { ChoiceField, listChoices } from '@/components/molecules/choice-group';
import { DateTimeField } from '@/components/molecules/date-time-field';
import { FormActions } from '@/components/molecules/form-actions';
import { TextField } from '@/components/molecules/text-field';
import { Screen } from '@/components/organisms/screen';
import { VisitLoader, type VisitScreenProps } from '@/components/organisms/visit/visit-loader';
import { useTripForm } from '@/hooks/forms/use-trip-form';
import { goBack } from '@/hooks/navigation';
import { useRouteVisit } from '@/hooks/visits/use-visit';
import { getTripMiles } from '@/lib/forms/trip-form';
import { TRIP_PURPOSE_LABELS } from '@/lib/wording/record-wording';

const DISTANCE_CHOICES = listChoices({ miles: 'Miles', odometer: 'Odometer' });

function TripScreen({ visit: { shift } }: VisitScreenProps): ReactElement {
  const form = useTripForm(shift);
  const miles = getTripMiles(form.values);
  const hint = miles === null ? undefined : `This trip is ${miles} mi.`;
  const passengerChoices = [
    { value: shift.clientId, label: shift.client.name },
    { value: null, label: 'No passenger' },
  ];

  return (
    <Screen title="Log a trip" overline={shift.client.name} onBack={goBack}>
      <ChoiceField
        label="Purpose"
        choices={listChoices(TRIP_PURPOSE_LABELS)}
        {...form.getField('purpose')}
      />
      <ChoiceField label="Passenger" choices={passengerChoices} {...form.getField('clientId')} />
      <TextField label="From" {...form.getField('fromText')} />
      <TextField label="To" {...form.getField('toText')} />
      <DateTimeField label="Start" {...form.getField('startAt')} />
      <DateTimeField label="End" {...form.getField('endAt')} />
      <ChoiceField label="Distance" choices={DISTANCE_CHOICES} {...form.getField('distanceMode')} />
      {form.values.distanceMode === 'miles' ? (
        <TextField
          label="Miles driven"
          inputMode="decimal"
          hint={hint}
          {...form.getField('miles')}
        />
      ) : (
        <>
          <TextField
            label="Odometer at start"
            inputMode="decimal"
            {...form.getField('odometerStart')}
          />
          <TextField
            label="Odometer at end"
            inputMode="decimal"
            hint={hint}
            {...form.getField('odometerEnd')}
          />
        </>
      )}
      <FormActions form={form} submitLabel="Save trip" />
    </Screen>
  );
}

export default function TripRoute(): ReactElement {
  return <VisitLoader {...useRouteVisit()} screen={TripScreen} onBack={goBack} />;
}

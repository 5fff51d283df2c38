import { type Client, createClientSchema, updateClientSchema } from '@home-care-clock/domain';
import { useField } from 'formik';
import type { ReactNode } from 'react';

import {
  buildClientBody,
  type ClientValues,
  getClientValues,
  validateClientValues,
} from './client-values';
import { describeCoordinates, parseCoordinates } from './parse-coordinates';
import { callApi } from '../api/api-client';
import { Section } from '../components/section';
import type { RecordFormDefinition } from '../directory/directory-definition';
import { MultilineField, SelectField, TextField } from '../forms/fields';
import { useProfile } from '../session/profile-query';

function CoordinatesField(): ReactNode {
  const [, { value, error }] = useField<string>('coordinates');
  const result = parseCoordinates(value);
  const hint =
    'coordinates' in result && !error
      ? `Clock-ins are measured from ${describeCoordinates(result.coordinates)}.`
      : 'In a map app, right-click or press and hold on the home, then copy its coordinates.';
  return <TextField name="coordinates" label="Coordinates" hint={hint} />;
}

function ServiceTypeField({ storedCode }: { storedCode: string | null }): ReactNode {
  const { serviceTypes } = useProfile().agency;
  return (
    <SelectField name="defaultServiceCode" label="Usual service" hint="Preselected on new shifts.">
      <option value="">Agency default ({serviceTypes[0]?.name})</option>
      {serviceTypes.map(({ code, name }) => (
        <option key={code} value={code}>
          {code} · {name}
        </option>
      ))}
      {storedCode && !serviceTypes.some(({ code }) => code === storedCode) && (
        <option value={storedCode}>{storedCode} (no longer offered)</option>
      )}
    </SelectField>
  );
}

function ClientFields({ record }: { record: Client | null }): ReactNode {
  return (
    <>
      <Section title="Client">
        <TextField name="name" label="Full name" />
        <div className="field-row">
          <TextField name="phone" label="Phone" type="tel" isOptional />
          <TextField name="medicaidId" label="Medicaid ID" isOptional />
        </div>
      </Section>
      <Section title="Home">
        <TextField name="address" label="Address" />
        <CoordinatesField />
      </Section>
      <Section title="Care">
        <ServiceTypeField storedCode={record?.defaultServiceCode ?? null} />
        <TextField
          name="emergencyContact"
          label="Emergency contact"
          isOptional
          hint="A name and a phone number."
        />
        <MultilineField
          name="careNotes"
          label="Care notes"
          isOptional
          hint="Caregivers see these on every visit."
        />
      </Section>
    </>
  );
}

export const CLIENT_FORM: RecordFormDefinition<Client, ClientValues> = {
  Fields: ClientFields,
  getInitialValues: getClientValues,
  validateNewRecord: (id, values) => validateClientValues(createClientSchema, { id, ...values }),
  validateChanges: (changes) => validateClientValues(updateClientSchema, changes),
  createRecord: (id, values) =>
    callApi('createClient', { body: createClientSchema.parse(buildClientBody({ id, ...values })) }),
  updateRecord: (id, changes) =>
    callApi('updateClient', {
      params: { id },
      body: updateClientSchema.parse(buildClientBody(changes)),
    }),
};

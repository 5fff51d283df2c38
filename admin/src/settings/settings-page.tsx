import { agencySettingsSchema, formatFeet, validateFields } from '@home-care-clock/domain';
import { useQueryClient } from '@tanstack/react-query';
import type { FormikContextType } from 'formik';
import { type ReactNode, useEffect } from 'react';

import { PayPeriodSection } from './pay-period-section';
import { ServiceTypesSection } from './service-types-section';
import {
  buildSettingsBody,
  getSettingsValues,
  parseMeters,
  type SettingsValues,
} from './settings-values';
import { TimezoneField } from './timezone-field';
import { callApi } from '../api/api-client';
import { Section } from '../components/section';
import { useToast } from '../components/toast';
import { ApiForm, FormError, SubmitButton } from '../forms/api-form';
import { TextField } from '../forms/fields';
import { pickChangedFields } from '../forms/pick-changed-fields';
import { UnsavedChangesGuard } from '../forms/unsaved-changes-guard';
import { useApiForm } from '../forms/use-api-form';
import { profileQueryOptions, useProfile } from '../session/profile-query';
import { Page } from '../shell/page';

function useSettingsForm(): FormikContextType<SettingsValues> {
  const { user, agency } = useProfile();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const form: FormikContextType<SettingsValues> = useApiForm({
    initialValues: getSettingsValues(agency),
    validate: (values) => validateFields(agencySettingsSchema, buildSettingsBody(values)),
    submit: async (values) => {
      const savedAgency = await callApi('updateAgency', {
        body: pickChangedFields(buildSettingsBody(values), buildSettingsBody(form.initialValues)),
      });
      queryClient.setQueryData(profileQueryOptions.queryKey, { user, agency: savedAgency });
      form.resetForm({ values: getSettingsValues(savedAgency) });
      showToast('Settings were saved.');
    },
  });

  // Shows what another admin has saved, unless that would replace unsaved changes.
  const { dirty, resetForm } = form;
  useEffect(() => {
    if (!dirty) resetForm({ values: getSettingsValues(agency) });
  }, [agency, dirty, resetForm]);

  return form;
}

function describeGeofence(radiusText: string): string {
  const meters = parseMeters(radiusText);
  const effect = 'A clock-in farther from the home is still saved, and flagged for review.';
  return meters > 0 ? `About ${formatFeet(meters)}. ${effect}` : effect;
}

export function SettingsPage(): ReactNode {
  const form = useSettingsForm();
  return (
    <Page title="Settings">
      <ApiForm form={form} className="narrow-column stack">
        <Section title="Agency">
          <div className="field-row">
            <TextField name="name" label="Agency name" />
            <TextField name="phone" label="Office phone" type="tel" isOptional />
          </div>
          <TimezoneField />
        </Section>
        <Section title="Location check">
          <TextField
            name="geofenceMeters"
            label="Geofence radius in meters"
            inputMode="numeric"
            hint={describeGeofence(form.values.geofenceMeters)}
          />
        </Section>
        <PayPeriodSection />
        <ServiceTypesSection />
        <div className="save-bar card stack" data-docked={form.dirty}>
          <FormError />
          <div className="split-row">
            <p className="overline">{form.dirty ? 'Not saved' : 'No changes'}</p>
            <SubmitButton>Save settings</SubmitButton>
          </div>
        </div>
      </ApiForm>
      {form.dirty && <UnsavedChangesGuard />}
    </Page>
  );
}

import { getDateRange, getPayPeriod } from '@home-care-clock/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactNode, useState } from 'react';

import { formatPayPeriod, listRecentPayPeriods, validateExportDates } from './export-range';
import { ReportCard } from './report-card';
import { Section } from '../components/section';
import { SelectField, TextField } from '../forms/fields';
import { useProfile } from '../session/profile-query';
import { Page } from '../shell/page';

const CUSTOM_PERIOD = 'custom';

export function ExportsPage(): ReactNode {
  const { agency } = useProfile();
  const [now] = useState(Date.now);
  const payPeriods = listRecentPayPeriods(now, agency);
  const { firstDate, lastDate } = getPayPeriod(now, agency);
  const form = useFormik({
    // `period` is the first date of a listed pay period, or CUSTOM_PERIOD.
    initialValues: { period: firstDate, firstDate, lastDate },
    initialTouched: { firstDate: true, lastDate: true },
    validate: (dates) => validateExportDates(dates, agency.timezone),
    // Each report has its own button, so the form is never submitted.
    onSubmit: () => undefined,
  });

  const { values } = form;
  const payPeriod = payPeriods.find((period) => period.firstDate === values.period);
  const hasValidDates = Object.keys(validateExportDates(values, agency.timezone)).length === 0;
  const range =
    payPeriod ??
    (hasValidDates ? getDateRange(values.firstDate, values.lastDate, agency.timezone) : null);

  return (
    <Page title="Exports">
      <div className="narrow-column stack">
        <FormikProvider value={form}>
          <Section title="Dates">
            <SelectField
              name="period"
              label="Period"
              hint="A visit counts on the day of its clock-in, in the agency’s time zone."
            >
              <option value={CUSTOM_PERIOD}>Choose dates…</option>
              <optgroup label="Pay periods">
                {payPeriods.map((period, index) => (
                  <option key={period.firstDate} value={period.firstDate}>
                    {formatPayPeriod(period) + (index === 0 ? ' (current)' : '')}
                  </option>
                ))}
              </optgroup>
            </SelectField>
            {!payPeriod && (
              <div className="field-row">
                <TextField name="firstDate" label="First day" type="date" />
                <TextField name="lastDate" label="Last day" type="date" />
              </div>
            )}
          </Section>
        </FormikProvider>
        <div className="field-row">
          <ReportCard
            routeName="exportVisits"
            title="Visits"
            description="For billing and audits. One row per worked or missed visit: service, client, caregiver, times, locations, flags and corrections."
            range={range}
          />
          <ReportCard
            routeName="exportHours"
            title="Hours"
            description="For payroll. One row per caregiver and work week: hours, miles, and what is still open or waiting for review."
            range={range}
          />
        </div>
        <p className="caption">
          Both are CSV files that open in a spreadsheet. The visits file names clients, so store it
          as you do their other records.
        </p>
      </div>
    </Page>
  );
}

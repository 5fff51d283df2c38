import {
  formatDateRange,
  getPayPeriod,
  localDateSchema,
  type PayPeriodType,
} from '@home-care-clock/domain';
import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';

import type { SettingsValues } from './settings-values';
import { Section } from '../components/section';
import { SelectField, SelectOptions, TextField } from '../forms/fields';

const LABEL_BY_PAY_PERIOD_TYPE: Record<PayPeriodType, string> = {
  weekly: 'Every week',
  biweekly: 'Every two weeks',
  semimonthly: 'Twice a month (1st and 16th)',
};

export function PayPeriodSection(): ReactNode {
  const { values } = useFormikContext<SettingsValues>();
  const [now] = useState(Date.now);
  const hasValidAnchor = localDateSchema.safeParse(values.payPeriodAnchorDate).success;

  return (
    <Section title="Pay period">
      <div className="field-row">
        <SelectField
          name="payPeriodType"
          label="Pay frequency"
          hint={hasValidAnchor && `Current period: ${formatDateRange(getPayPeriod(now, values))}.`}
        >
          <SelectOptions labelByValue={LABEL_BY_PAY_PERIOD_TYPE} />
        </SelectField>
        <TextField
          name="payPeriodAnchorDate"
          type="date"
          label={`First day of any ${values.payPeriodType === 'semimonthly' ? 'work week' : 'pay period'}`}
          hint="Work weeks start on this weekday."
        />
      </div>
    </Section>
  );
}

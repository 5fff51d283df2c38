import { useFormikContext } from 'formik';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';

import type { SettingsValues } from './settings-values';
import { Button } from '../components/button';
import { Notice } from '../components/notice';
import { Section } from '../components/section';
import { TextField } from '../forms/fields';

export function ServiceTypesSection(): ReactNode {
  const { values, errors, setFieldValue } = useFormikContext<SettingsValues>();
  const { serviceTypes } = values;

  return (
    <Section title={`Service types · ${serviceTypes.length}`}>
      <p className="caption">
        The first is the default for new shifts. If you remove one, existing shifts keep its code
        and its clients go back to the default.
      </p>
      {serviceTypes.map((_serviceType, index) => (
        <div
          key={index}
          className="service-type-row"
          role="group"
          aria-label={`Service type ${index + 1}`}
        >
          <TextField name={`serviceTypes.${index}.code`} label="Code" />
          <TextField name={`serviceTypes.${index}.name`} label="Service name" />
          <Button
            variant="text"
            icon={Trash2}
            aria-label={`Remove service type ${index + 1}`}
            onClick={() => void setFieldValue('serviceTypes', serviceTypes.toSpliced(index, 1))}
          />
        </div>
      ))}
      {typeof errors.serviceTypes === 'string' && (
        <div tabIndex={-1} aria-invalid>
          <Notice tone="danger">{errors.serviceTypes}</Notice>
        </div>
      )}
      <div>
        <Button
          icon={Plus}
          onClick={() =>
            void setFieldValue('serviceTypes', [...serviceTypes, { code: '', name: '' }])
          }
        >
          Add service type
        </Button>
      </div>
    </Section>
  );
}

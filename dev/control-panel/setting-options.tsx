import type { ReactElement } from 'react';

import { usePhoneSettings } from './use-phone-settings';
import type { PhoneSettings } from '../browser/phone-settings';
import { updatePhoneSettings } from '../browser/phone-settings-store';

interface SettingOptionsProps<Name extends keyof PhoneSettings> {
  name: Name;
  label: string;
  /** For a section with several settings, whose title alone does not identify this one. */
  showsLabel?: boolean;
  /** The value of each option, by its caption. */
  options: Record<string, PhoneSettings[Name]>;
}

export function SettingOptions<Name extends keyof PhoneSettings>({
  name,
  label,
  showsLabel = false,
  options,
}: SettingOptionsProps<Name>): ReactElement {
  const selectedValue = usePhoneSettings()[name];
  return (
    <div className="panel-row" role="radiogroup" aria-label={label}>
      {showsLabel && <span className="panel-row-label">{label}</span>}
      {Object.entries(options).map(([caption, value]) => (
        <label key={caption} className="panel-option">
          <input
            type="radio"
            name={name}
            checked={value === selectedValue}
            onChange={() => updatePhoneSettings({ [name]: value })}
          />
          {caption}
        </label>
      ))}
    </div>
  );
}

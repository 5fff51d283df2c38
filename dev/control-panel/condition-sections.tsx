import type { ReactElement } from 'react';

import { PanelSection } from './panel-section';
import { SettingOptions } from './setting-options';
import { usePhoneSettings } from './use-phone-settings';
import { updatePhoneSettings } from '../browser/phone-settings-store';

const PERMISSION_OPTIONS = { Allowed: true, Denied: false };

/** The sections that set a lasting condition of the phone. */
export function ConditionSections(): ReactElement {
  const { dictatedText } = usePhoneSettings();
  return (
    <>
      <PanelSection title="Location" hint="Measured from the home of the visit being clocked.">
        <SettingOptions
          name="locationMode"
          label="Location"
          options={{
            '50 m away': 'near',
            '400 m away': 'far',
            'Weak signal': 'weak',
            'Approximate only': 'approximate',
            'No fix': 'noFix',
            'Services off': 'servicesOff',
            Denied: 'denied',
            'Browser’s own': 'browser',
          }}
        />
      </PanelSection>
      <PanelSection title="Network">
        <SettingOptions
          name="networkMode"
          label="Network"
          options={{
            Online: 'online',
            Offline: 'offline',
            'Server unreachable': 'unreachable',
            Hanging: 'hanging',
            'Captive portal': 'captivePortal',
          }}
        />
      </PanelSection>
      <PanelSection title="Biometrics">
        <SettingOptions
          name="biometricType"
          label="Enrolled"
          showsLabel
          options={{
            'Face ID': 'faceId',
            'Touch ID': 'touchId',
            Fingerprint: 'fingerprint',
            None: null,
          }}
        />
        <SettingOptions
          name="biometricError"
          label="Result of each prompt"
          showsLabel
          options={{
            Match: null,
            'No match': 'authentication_failed',
            Cancel: 'user_cancel',
            Lockout: 'lockout',
          }}
        />
      </PanelSection>
      <PanelSection title="Microphone">
        <SettingOptions name="microphoneAllowed" label="Microphone" options={PERMISSION_OPTIONS} />
        <label className="panel-row">
          <span className="panel-row-label">Dictated text</span>
          <textarea
            rows={2}
            value={dictatedText}
            onChange={({ target }) => updatePhoneSettings({ dictatedText: target.value })}
          />
        </label>
      </PanelSection>
      <PanelSection title="Camera">
        <SettingOptions name="cameraAllowed" label="Camera" options={PERMISSION_OPTIONS} />
      </PanelSection>
    </>
  );
}

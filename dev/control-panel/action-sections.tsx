import {
  DAY_MS,
  formatDuration,
  HOUR_MS,
  MINUTE_MS,
  type NotificationKind,
} from '@home-care-clock/domain';
import { type ReactElement, useState } from 'react';

import { ActionButtons } from './action-buttons';
import { getPhoneControls, restartApp } from './app-frame-window';
import { PanelSection } from './panel-section';
import { usePhoneSettings } from './use-phone-settings';
import { updatePhoneSettings } from '../browser/phone-settings-store';

/** The sections that make something happen once. */
export function ActionSections(): ReactElement {
  const { clockOffsetMs } = usePhoneSettings();
  const [pushHint, setPushHint] = useState<string>();

  function firePushMessage(kind: NotificationKind): void {
    const wasFired = getPhoneControls()?.firePushMessage(kind);
    const recordName = kind === 'correction_decided' ? 'correction request' : 'shift';
    setPushHint(wasFired ? undefined : `First sign in as someone who has a ${recordName}.`);
  }

  return (
    <>
      <PanelSection title="App">
        <ActionButtons
          actions={{
            'Send to background': () => getPhoneControls()?.setAppStatus('background'),
            Restart: restartApp,
          }}
        />
      </PanelSection>
      <PanelSection
        title="Phone’s clock"
        hint={
          clockOffsetMs === 0
            ? 'Same as the server’s.'
            : `${formatDuration(clockOffsetMs / MINUTE_MS)} ahead of the server’s.`
        }
      >
        <ActionButtons
          actions={{
            '+10 min': () => getPhoneControls()?.advanceClock(10 * MINUTE_MS),
            '+1 hour': () => getPhoneControls()?.advanceClock(HOUR_MS),
            '+1 day': () => getPhoneControls()?.advanceClock(DAY_MS),
            Reset: () => updatePhoneSettings({ clockOffsetMs: 0 }),
          }}
        />
      </PanelSection>
      <PanelSection title="Push messages" hint={pushHint}>
        <ActionButtons
          actions={{
            'Shift assigned': () => firePushMessage('shift_assigned'),
            'Shift changed': () => firePushMessage('shift_changed'),
            'Shift cancelled': () => firePushMessage('shift_cancelled'),
            'Correction decided': () => firePushMessage('correction_decided'),
          }}
        />
      </PanelSection>
    </>
  );
}

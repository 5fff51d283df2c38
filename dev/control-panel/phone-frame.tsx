import { type ReactElement, useEffect, useState } from 'react';

import { APP_FRAME_ID, getPhoneControls } from './app-frame-window';
import { PHONE_STATE_EVENT, type PhoneState } from '../browser/phone-controls';
import type { OpenedLink } from '../fakes/fake-system-links';

function describeOpenedLink(link: OpenedLink): string {
  if (link.kind === 'maps') return `A phone opens its maps app at ${link.address}`;
  if (link.kind === 'dialer') return `A phone dials ${link.phoneNumber}`;
  return 'A phone opens its settings';
}

/** What the OS would draw over the app. */
function SystemOverlays({ appStatus, notifications, openedLinks }: PhoneState): ReactElement {
  const notification = notifications.at(-1);
  const openedLink = openedLinks.at(-1);
  return (
    <>
      {appStatus === 'background' && (
        <div className="phone-home-screen">
          The app is in the background.
          <button
            type="button"
            className="panel-option"
            onClick={() => getPhoneControls()?.setAppStatus('active')}
          >
            Return to the app
          </button>
        </div>
      )}
      {appStatus === 'inactive' && <output className="phone-banner">Biometric prompt…</output>}
      {openedLink && (
        <output key={openedLinks.length} className="phone-banner">
          {describeOpenedLink(openedLink)}
        </output>
      )}
      {notification && (
        <button
          key={notification.message.id}
          type="button"
          className="phone-banner"
          onClick={() => getPhoneControls()?.pressNotification(notification.message)}
        >
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      )}
    </>
  );
}

/** A frame gives the app its own window, which `Modal` and `useWindowDimensions` measure. */
export function PhoneFrame(): ReactElement {
  const [phoneState, setPhoneState] = useState<PhoneState>();

  useEffect(() => {
    const readPhoneState = (): void => setPhoneState(getPhoneControls()?.getState());
    window.addEventListener(PHONE_STATE_EVENT, readPhoneState);
    return () => window.removeEventListener(PHONE_STATE_EVENT, readPhoneState);
  }, []);

  return (
    <div className="phone-frame">
      <iframe
        id={APP_FRAME_ID}
        title="Home Care Clock"
        src="/"
        onLoad={() => window.dispatchEvent(new Event(PHONE_STATE_EVENT))}
      />
      {phoneState && <SystemOverlays {...phoneState} />}
    </div>
  );
}

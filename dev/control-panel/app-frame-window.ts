import type { PhoneControls } from '../browser/phone-controls';

export const APP_FRAME_ID = 'app-frame';

function getAppWindow(): Window | null | undefined {
  return document.querySelector<HTMLIFrameElement>(`#${APP_FRAME_ID}`)?.contentWindow;
}

/** Undefined while the frame is loading. */
export function getPhoneControls(): PhoneControls | undefined {
  return getAppWindow()?.phoneControls;
}

export function restartApp(): void {
  getAppWindow()?.location.replace('/');
}

import type { Coordinates } from '@home-care-clock/domain';
import type { BrowserContext, Page } from '@playwright/test';

import type { PhoneControls } from '@/dev/browser/phone-controls';
import { PHONE_SETTINGS_KEY, type PhoneSettings } from '@/dev/browser/phone-settings';
import { DEFAULT_ACCURACY_METERS } from '@/dev/fakes/fake-location';
import { offsetCoordinates } from '@/dev/fakes/offset-coordinates';

import { APP_ORIGIN, routeAppFiles } from './app-files';
import { type Credentials, signIn } from './sign-in';

const FIX_INTERVAL_MS = 500;

/** Chromium treats a routed page as a public site, which needs this to call the loopback API. */
const BASE_PERMISSIONS = ['local-network-access'];

type RemoteControls = {
  [Name in keyof PhoneControls]: (
    ...parameters: Parameters<PhoneControls[Name]>
  ) => Promise<Awaited<ReturnType<PhoneControls[Name]>>>;
};

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Forwards each call to `window.phoneControls` in `page`. */
function createRemoteControls(page: Page): RemoteControls {
  return new Proxy({} as RemoteControls, {
    get:
      (_target, name: keyof PhoneControls) =>
      (...parameters: unknown[]) =>
        page.evaluate(
          (call) => Reflect.apply(window.phoneControls![call.name], undefined, call.parameters),
          { name, parameters },
        ),
  });
}

/** Starts the app in `context`, 50 m from `defaultClient` and with location allowed. */
export async function createTestPhone(
  context: BrowserContext,
  defaultClient: Coordinates,
  settings: Partial<PhoneSettings>,
) {
  await routeAppFiles(context);
  const page = await context.newPage();
  await page.addInitScript(
    ({ key, value }) => sessionStorage.setItem(key, sessionStorage.getItem(key) ?? value),
    { key: PHONE_SETTINGS_KEY, value: JSON.stringify(settings) },
  );
  let geolocation: Parameters<BrowserContext['setGeolocation']>[0] = null;

  function setDistanceFromClient(
    distanceMeters: number,
    { client = defaultClient, accuracyMeters = DEFAULT_ACCURACY_METERS } = {},
  ) {
    const { lat, lng } = offsetCoordinates(client, distanceMeters);
    geolocation = { latitude: lat, longitude: lng, accuracy: accuracyMeters };
    return context.setGeolocation(geolocation);
  }

  async function setLocationAllowed(isAllowed: boolean) {
    await context.clearPermissions();
    await context.grantPermissions([...BASE_PERMISSIONS, ...(isAllowed ? ['geolocation'] : [])]);
  }

  /** Terminates the app and starts it again, at a deep link if `pathname` is given. */
  async function restartApp(pathname = '/') {
    await page.goto(APP_ORIGIN + pathname);
  }

  // Chromium timestamps a position when it is set, whereas a receiver keeps reporting fresh ones.
  const fixTimer = setInterval(
    () => context.setGeolocation(geolocation).catch(() => clearInterval(fixTimer)),
    FIX_INTERVAL_MS,
  );

  await setLocationAllowed(true);
  await setDistanceFromClient(50);
  await restartApp();

  return {
    page,
    context,
    controls: createRemoteControls(page),
    signIn: (user: Credentials) => signIn(page, user),
    restartApp,
    setDistanceFromClient,
    setLocationAllowed,
  };
}

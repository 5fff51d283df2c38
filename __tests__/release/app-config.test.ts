import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { describe, expect, it } from 'vitest';

import { runExpo } from './run-expo';

const config = JSON.parse(await runExpo('config', '--type', 'introspect', '--json'));

it('uses no hosted build or update service', () => {
  expect(config.extra?.eas).toBeUndefined();
  expect(config.updates).toBeUndefined();
  expect(config.android.googleServicesFile).toBeUndefined();
});

describe('the Android manifest', () => {
  const { manifest }: AndroidManifest = config._internal.modResults.android.manifest;

  // A blocked permission stays listed, so that it is also removed from the libraries' manifests.
  function listPermissions({ isBlocked }: { isBlocked: boolean }) {
    return (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  it('requests foreground location only', () => {
    const permissions = listPermissions({ isBlocked: false });
    expect(permissions.filter((name) => /LOCATION|FOREGROUND_SERVICE/.test(name))).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
    ]);
  });

  it.each(['ACCESS_BACKGROUND_LOCATION', 'FOREGROUND_SERVICE_LOCATION'])('blocks %s', (name) => {
    expect(listPermissions({ isBlocked: true })).toContain(name);
  });

  it('keeps RECORD_AUDIO for dictation', () => {
    expect(listPermissions({ isBlocked: false })).toContain('RECORD_AUDIO');
  });

  it('disables backup', () => {
    expect(manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
  });
});

describe('Info.plist', () => {
  const infoPlist: InfoPlist = config._internal.modResults.ios.infoPlist;

  it('requests when-in-use location only, and no background mode', () => {
    expect(Object.keys(infoPlist).filter((key) => key.includes('Location'))).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('requires TLS outside the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  it.each([
    'Camera',
    'FaceID',
    'LocationWhenInUse',
    'Microphone',
    'PhotoLibrary',
    'SpeechRecognition',
  ])('replaces the default text of the %s permission', (name) => {
    expect(infoPlist[`NS${name}UsageDescription`]).toMatch(/^(?!Allow \$\(PRODUCT_NAME\)).+/);
  });
});

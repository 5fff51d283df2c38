import { expect, it } from '@jest/globals';
import { Linking, Platform } from 'react-native';

import { createSystemLinks } from '@/device/system-links';

const systemLinks = createSystemLinks();

it('opens an address in the maps app of the platform', async () => {
  await systemLinks.openMaps('18 Linden Ct #2, Dayton');
  const prefix = Platform.select({ ios: 'maps://?q=', android: 'geo:0,0?q=' });
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${prefix}18%20Linden%20Ct%20%232%2C%20Dayton`);
});

it.each([
  ['(937) 555-0142', 'tel:9375550142'],
  ['+1 937.555.0142', 'tel:+19375550142'],
  ['937-555-0142 ext. 12', 'tel:9375550142,12'],
  ['937-555-0142 x12', 'tel:9375550142,12'],
])('dials %s', async (phoneNumber, expectedUrl) => {
  await systemLinks.dialNumber(phoneNumber);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('opens the settings of the app', async () => {
  await systemLinks.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

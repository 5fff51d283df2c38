import { Linking, Platform } from 'react-native';

import type { SystemLinks } from '@/lib/services';

const MAPS_URL_PREFIX = Platform.OS === 'android' ? 'geo:0,0?q=' : 'maps://?q=';

/** A comma makes the dialer pause before the extension. */
function toDialString(phoneNumber: string): string {
  return phoneNumber.replace(/(?:extension|ext\.?|x)\s*(?=\d)/i, ',').replace(/[^\d+,]/g, '');
}

export function createSystemLinks(): SystemLinks {
  return {
    openSettings: () => Linking.openSettings(),
    openMaps: (address) => Linking.openURL(MAPS_URL_PREFIX + encodeURIComponent(address)),
    dialNumber: (phoneNumber) => Linking.openURL(`tel:${toDialString(phoneNumber)}`),
  };
}

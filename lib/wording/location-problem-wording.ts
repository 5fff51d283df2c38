import { type ClockEvent, formatDistance } from '@home-care-clock/domain';

import type { LocationProblem } from '@/lib/clock/clock-action';

export interface LocationProblemDescription {
  title: string;
  message: string;
  /** The phone's settings can fix the problem. */
  hasSettingsLink: boolean;
}

export function describeLocationProblem(
  problem: LocationProblem,
  { kind, distanceM }: ClockEvent,
  clientName: string,
): LocationProblemDescription {
  const continuation = `You can still clock ${kind}.`;
  const withoutLocation = `You can still clock ${kind}, but the visit will need a correction.`;
  switch (problem) {
    case 'outside_geofence':
      return {
        title: `You’re about ${formatDistance(distanceM ?? 0)} from ${clientName}’s home`,
        message: `${continuation} Your coordinator will see the distance.`,
        hasSettingsLink: false,
      };
    case 'weak_signal':
      return {
        title: 'The GPS signal is too weak to place you at the home',
        message: `Try near a window or door. ${continuation} Your coordinator will see that the signal was weak.`,
        hasSettingsLink: false,
      };
    case 'approximate':
      return {
        title: 'Precise location is turned off',
        message: `An approximate location can’t show that you’re at the home. Turn on precise location in Settings. ${continuation}`,
        hasSettingsLink: true,
      };
    case 'denied':
      return {
        title: 'Location is required for EVV',
        message: `Allow location in Settings. It’s read only when you clock in or out. ${withoutLocation}`,
        hasSettingsLink: true,
      };
    case 'services_off':
      return {
        title: 'Location is turned off on this phone',
        message: `Location is required for EVV. Turn it on in Settings. ${withoutLocation}`,
        hasSettingsLink: true,
      };
    case 'no_fix':
      return {
        title: 'Your phone couldn’t find your location',
        message: `Try near a window or door. ${withoutLocation}`,
        hasSettingsLink: false,
      };
  }
}

import type { ClockEvent } from '@home-care-clock/domain';

import type { Visit } from '@/lib/visits/visit';

import type { ClockActionState } from './clock-action';
import type { ClockAvailability } from './clock-availability';

/** The state and the actions of one visit's clock button. */
export interface ClockControl {
  availability: ClockAvailability;
  action: ClockActionState;
  /** The event that was just saved. */
  confirmedEvent: ClockEvent | null;
  pressButton: () => void;
  cancelAction: () => void;
}

/** The state and the actions of the sheets that a clock action can open. */
export interface ClockPrompt {
  action: ClockActionState;
  now: number;
  /** The visit that is being clocked. */
  visit: Visit | undefined;
  eventPreview: ClockEvent | null;
  /** The visit whose clock-out was forgotten. */
  departureVisit: Visit | undefined;
  /** A visit that the server reported cancelled or moved after the caregiver clocked in. */
  conflict: { shift: Visit['shift']; isCancelled: boolean } | undefined;
  confirmDeparture: (departureTime: string | null) => void;
  setComment: (comment: string) => void;
  saveAction: () => void;
  recheckLocation: () => void;
  openSettings: () => void;
  cancelAction: () => void;
  dismissConflict: () => void;
}

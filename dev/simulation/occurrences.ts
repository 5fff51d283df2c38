import { NETWORK_FAULTS } from './steps';

/** What a run must have exercised. Each is counted when it takes effect, not when it is planned. */
export const OCCURRENCES = [
  ...NETWORK_FAULTS,
  'token_expiry',
  'terminate_before_write',
  'terminate_after_write',
  'full_disk',
  'read_only_disk',
  'clock_jump',
  'sign_out',
  'cancel',
  'move',
  'reassign',
  'approve',
  'clock_event',
  'note',
  'incident',
  'photo',
  'trip',
  'correction',
  'failed_save',
  'rejected_correction',
  'interrupted_clock_event',
  'duplicate_clock_event',
  'visit_clocked_on_two_phones',
  'overlapping_entries',
] as const;

export type Occurrence = (typeof OCCURRENCES)[number];
export type CountOccurrence = (occurrence: Occurrence) => void;

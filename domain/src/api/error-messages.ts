import { ApiError, type ErrorCode, NetworkError } from './errors';

/** What the app and the console show for each error code. */
export const USER_MESSAGE_BY_ERROR_CODE: Record<ErrorCode, string> = {
  bad_request: 'The server couldn’t read this. Check it and try again.',
  invalid_credentials: 'Incorrect credentials',
  invalid_token: 'Your sign-in has ended. Sign in again.',
  account_deactivated: 'This account has been turned off. Contact your agency.',
  forbidden: 'Your account isn’t allowed to do this.',
  not_found: 'This is no longer available to you.',
  id_conflict: 'This couldn’t be saved as a new record. Enter it again.',
  duplicate_email: 'Another account already uses this email.',
  last_admin_required: 'The agency needs at least one active admin.',
  shift_overlap: 'This caregiver already has a shift at that time.',
  shift_started: 'This visit has been clocked, so it can’t be changed this way.',
  shift_cancelled: 'This shift was cancelled.',
  shift_not_ended: 'You can add times for this visit once it has ended.',
  correction_already_pending: 'A correction for this visit is already waiting for review.',
  correction_already_decided: 'Someone has already decided this request.',
  time_entry_overlap: 'These times overlap the hours of another visit.',
  photo_already_uploaded: 'This photo is already part of the report.',
  payload_too_large: 'This is too large to send.',
  unsupported_media_type: 'This file isn’t a photo that can be saved.',
  validation_failed: 'Some details weren’t accepted. Check them and try again.',
  clock_in_too_early: 'This clock-in was more than 15 minutes before the visit.',
  too_many_requests: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'Something went wrong on the server. Try again in a moment.',
  service_unavailable: 'The server is unavailable right now. Try again in a moment.',
};

/** Words any failure of a request for users. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return USER_MESSAGE_BY_ERROR_CODE[error.code];
  if (error instanceof NetworkError) {
    return 'Can’t reach the server. This needs a connection, so check yours and try again.';
  }
  return 'Something went wrong. Try again.';
}

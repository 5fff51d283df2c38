import { ApiError, describeError, NetworkError } from '@home-care-clock/domain';

import { describeRejection } from '@/lib/wording/record-wording';

import { FormError, STORAGE_FAILURE_MESSAGE } from './form';

/** Words the failure of a submission. What is not a request failure comes from the phone's storage. */
export function describeFailure(error: unknown): string {
  if (error instanceof FormError) return error.message;
  if (error instanceof ApiError)
    return describeRejection({ code: error.code, fields: error.details.fields });
  return error instanceof NetworkError ? describeError(error) : STORAGE_FAILURE_MESSAGE;
}

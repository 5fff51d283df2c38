import { ApiError } from '@home-care-clock/domain';

/** Returns `record`, or throws 404 when it is missing or hidden from the caller. */
export function requireRecord<Item>(
  record: Item | null | undefined,
  recordType: string,
  id: string,
): Item {
  if (record === undefined || record === null) {
    throw new ApiError('not_found', `No ${recordType} with id ${id} is visible to the caller`);
  }
  return record;
}

/** A 422 error. `fields` maps each field's path to a message for users. */
export function createValidationError(fields: Record<string, string>): ApiError {
  const fieldNames = Object.keys(fields).map((path) => path || '(root)');
  return new ApiError('validation_failed', `Invalid fields: ${fieldNames.join(', ')}`, { fields });
}

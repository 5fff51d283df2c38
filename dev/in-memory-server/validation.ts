import { ApiError, getFieldErrors } from '@home-care-clock/domain';
import type { z } from 'zod';

export function rejectFields(fields: Record<string, string>): never {
  throw new ApiError('validation_failed', `Invalid fields: ${Object.keys(fields)}`, { fields });
}

export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  return result.success ? result.data : rejectFields(getFieldErrors(result.error));
}

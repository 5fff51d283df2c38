import type { FastifyMultipartBaseOptions } from '@fastify/multipart';
import { ApiError, getFieldErrors, idSchema, MAX_PHOTO_BYTES } from '@home-care-clock/domain';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { createValidationError } from '../http/api-errors';

export const MULTIPART_OPTIONS: FastifyMultipartBaseOptions = {
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 1, fieldSize: 100 },
};

const photoUploadSchema = z.object({
  id: idSchema,
  file: z.instanceof(Buffer, { error: 'Attach a photo.' }),
});

export type PhotoUpload = z.infer<typeof photoUploadSchema>;

async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const valueByName: Record<string, unknown> = {};
  for await (const part of request.parts()) {
    valueByName[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
  }
  return valueByName;
}

/** Reads the multipart parts `id` and `file`, in either order. */
export async function readPhotoUpload(request: FastifyRequest): Promise<PhotoUpload> {
  const parts = await readParts(request).catch((error: FastifyError) => {
    // The parser reports a malformed body as a plain error, without a status code.
    throw error.statusCode ? error : new ApiError('bad_request', 'The multipart body is malformed');
  });
  const result = photoUploadSchema.safeParse(parts);
  if (!result.success) throw createValidationError(getFieldErrors(result.error));
  return result.data;
}

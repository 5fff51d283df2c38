import {
  clockEventSchema,
  errorResponseSchema,
  correctionSchema,
  idSchema,
  incidentSchema,
  noteSchema,
  tripSchema,
} from '@home-care-clock/domain';
import { z } from 'zod';

// Payloads use the schemas of stored records, which have no input limits, so that tightening a
// limit never makes a queued record unreadable.

const photoPayloadSchema = z.object({ id: idSchema, incidentId: idSchema, photoId: idSchema });

const PAYLOAD_SCHEMAS = {
  clockEvent: clockEventSchema
    .pick({
      id: true,
      shiftId: true,
      kind: true,
      deviceTime: true,
      lat: true,
      lng: true,
      accuracyM: true,
      comment: true,
    })
    .extend({ mocked: z.boolean() }),
  correction: correctionSchema.pick({
    id: true,
    shiftId: true,
    proposedIn: true,
    proposedOut: true,
    reason: true,
  }),
  note: noteSchema.pick({ id: true, shiftId: true, text: true, dictated: true, createdAt: true }),
  incident: incidentSchema
    .pick({
      id: true,
      shiftId: true,
      clientId: true,
      type: true,
      severity: true,
      occurredAt: true,
      description: true,
    })
    .extend({ photoIds: z.array(idSchema) }),
  photo: photoPayloadSchema,
  photoWithdrawal: photoPayloadSchema,
  /** `shiftId` is the visit from which the trip was logged. The server does not store it. */
  trip: tripSchema
    .omit({ userId: true, client: true, createdAt: true })
    .extend({ shiftId: idSchema.nullable() }),
};

export type RecordType = keyof typeof PAYLOAD_SCHEMAS;
export type RecordPayloads = { [Type in RecordType]: z.infer<(typeof PAYLOAD_SCHEMAS)[Type]> };

/** What the user recorded. `payload.id` identifies the record. */
export type RecordContent<Type extends RecordType = RecordType> = {
  [Key in Type]: { type: Key; payload: RecordPayloads[Key] };
}[Type];

export const recordContentSchema = z.union(
  Object.entries(PAYLOAD_SCHEMAS).map(([type, payload]) =>
    z.object({ type: z.literal(type), payload }),
  ),
) as z.ZodType<RecordContent>;

export const rejectionSchema = errorResponseSchema.shape.error.pick({ code: true, fields: true });
export type Rejection = z.infer<typeof rejectionSchema>;

export type OutboxRecord = RecordContent & {
  /** The zero-padded sequence number and the record's id. It sorts in enqueue order. */
  key: string;
  /** The server's refusal. A rejected record is not sent again. */
  rejection: Rejection | null;
};

export function getRecordShiftId({ payload }: RecordContent): string | null {
  return 'shiftId' in payload ? payload.shiftId : null;
}

/** The id of the record that the server must acknowledge before this one is sent. */
export function getParentRecordId({ payload }: RecordContent): string | null {
  return 'incidentId' in payload ? payload.incidentId : null;
}

/** Records with the same key are delivered in order. A server error delays no other key. */
export function getOrderingKey(content: RecordContent): string {
  return content.type === 'clockEvent' || content.type === 'correction'
    ? content.payload.shiftId
    : content.payload.id;
}

export function listRecordPhotoIds(content: RecordContent): string[] {
  if (content.type === 'photo') return [content.payload.photoId];
  return content.type === 'incident' ? content.payload.photoIds : [];
}

import { z } from 'zod';

import {
  createRequiredTextSchema,
  deviceInstantInputSchema,
  idSchema,
  instantSchema,
} from './primitives';
import { userSummarySchema } from './user';

export const MAX_NOTE_LENGTH = 5000;

/** Drafts stay on the phone, so every note on the server is `submitted`. */
export const noteSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  text: z.string(),
  dictated: z.boolean(),
  status: z.literal('submitted'),
  createdAt: instantSchema,
  submittedAt: instantSchema,
});

export const createNoteSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  text: createRequiredTextSchema(MAX_NOTE_LENGTH, 'Write the note first.'),
  dictated: z.boolean(),
  createdAt: deviceInstantInputSchema,
});

export type Note = z.infer<typeof noteSchema>;
export type NoteInput = z.infer<typeof createNoteSchema>;

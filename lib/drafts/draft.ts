import { idSchema } from '@home-care-clock/domain';
import { z } from 'zod';

import type { Collections, EntityStore } from '@/lib/storage/entity-store';

const draftSchema = z.object({
  /** The id that the record gets when the form is submitted. */
  recordId: idSchema,
  /** The form's values. `photoIds` keeps those photos on the phone. */
  values: z.looseObject({ photoIds: z.array(idSchema).optional() }),
});

export const DRAFT_SCHEMAS = { forms: draftSchema };

export type Draft = z.infer<typeof draftSchema>;
export type DraftData = Collections<typeof DRAFT_SCHEMAS>;
export type DraftStore = EntityStore<typeof DRAFT_SCHEMAS>;

export type FormType = 'note' | 'incident' | 'trip' | 'correction' | 'shift';

/** `subjectId` is the shift's id, or the id of the rejected record that is being edited. */
export function getDraftKey(formType: FormType, subjectId: string): string {
  return `${formType}/${subjectId}`;
}

export function getDraftSubjectId(draftKey: string): string {
  return draftKey.slice(draftKey.indexOf('/') + 1);
}

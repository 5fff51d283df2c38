import type { IncidentSeverity, IncidentType } from '@home-care-clock/domain';

export type SignInFormValues = { email: string; password: string };
export type NoteFormValues = { text: string; dictated: boolean };
export type IncidentFormValues = {
  type: IncidentType | null;
  severity: IncidentSeverity | null;
  occurredAt: string;
  description: string;
  photoIds: string[];
};

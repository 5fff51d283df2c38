export type Tone = 'neutral' | 'info' | 'warning' | 'danger' | 'success';

/** A status is always a word as well as a color. */
export interface StatusLabel {
  label: string;
  tone: Tone;
}

/** One line of a label and value table. */
export interface Fact {
  label: string;
  value: string;
}

export const SENT_LABEL: StatusLabel = { label: 'Sent', tone: 'success' };
export const UNSENT_LABEL: StatusLabel = { label: 'Not sent', tone: 'warning' };

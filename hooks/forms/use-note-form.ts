import {
  createNoteSchema,
  normalizeNoteText,
  type NoteInput,
  toIsoString,
  validateFields,
} from '@home-care-clock/domain';
import { useState } from 'react';

import { useServices } from '@/contexts/services-context';
import type { DraftForm } from '@/lib/forms/form';
import type { NoteFormValues } from '@/lib/forms/form-values';

import { type Dictation, useDictation } from './use-dictation';
import { useRecordForm, useRejectedRecord } from './use-record-form';

export interface NoteEditor {
  form: DraftForm<NoteFormValues>;
  dictation: Dictation;
  tidyText: () => void;
  /** Null unless the text is exactly as Tidy left it. */
  undoTidy: (() => void) | null;
}

export function useNoteForm(shiftId: string): NoteEditor {
  const { clock } = useServices();
  const rejectedRecord = useRejectedRecord();
  const [lastTidy, setLastTidy] = useState<{ original: string; result: string } | null>(null);
  const buildNote = ({ text, dictated }: NoteFormValues, id: string): NoteInput => ({
    id,
    shiftId,
    text,
    dictated,
    createdAt: toIsoString(clock.getCurrentTime()),
  });
  const form = useRecordForm<NoteFormValues>({
    formType: 'note',
    initialValues:
      rejectedRecord?.type === 'note' ? rejectedRecord.payload : { text: '', dictated: false },
    validateValues: (values, id) => validateFields(createNoteSchema, buildNote(values, id)),
    buildBatch: (values, id) => [
      { type: 'note', payload: createNoteSchema.parse(buildNote(values, id)) },
    ],
  });

  const { value: text, onChange: setText } = form.getField('text');
  const dictation = useDictation(text, (nextText) => {
    setText(nextText);
    form.getField('dictated').onChange(true);
  });

  return {
    form,
    dictation,
    tidyText() {
      const result = normalizeNoteText(text);
      if (result === text) return;
      setLastTidy({ original: text, result });
      setText(result);
    },
    undoTidy: lastTidy?.result === text ? () => setText(lastTidy.original) : null,
  };
}

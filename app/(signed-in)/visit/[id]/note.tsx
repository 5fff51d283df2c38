import { countCharacters, MAX_NOTE_LENGTH } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/button';
import { Row } from '@/components/atoms/layout';
import { ActionTile } from '@/components/molecules/action-tile';
import { FormActions } from '@/components/molecules/form-actions';
import { Notice } from '@/components/molecules/notice';
import { TextField } from '@/components/molecules/text-field';
import { Screen } from '@/components/organisms/screen';
import { VisitLoader, type VisitScreenProps } from '@/components/organisms/visit/visit-loader';
import { useNoteForm } from '@/hooks/forms/use-note-form';
import { goBack } from '@/hooks/navigation';
import { useRouteVisit } from '@/hooks/visits/use-visit';

function NoteScreen({ visit: { shift } }: VisitScreenProps): ReactElement {
  const { form, dictation, tidyText, undoTidy } = useNoteForm(shift.id);
  const { availability, status } = dictation;
  const lengthText = `${countCharacters(form.values.text).toLocaleString('en-US')} of ${MAX_NOTE_LENGTH.toLocaleString('en-US')} characters`;

  return (
    <Screen title="Visit note" overline={shift.client.name} onBack={goBack}>
      <TextField
        label="Note"
        placeholder="How did the visit go?"
        hint={lengthText}
        lineCount={8}
        {...form.getField('text')}
      />
      {status === 'listening' ? (
        <>
          <Notice
            tone="info"
            icon="mic"
            message="Listening…"
            detail={dictation.interimTranscript || 'Your words are added to the end of the note.'}
          />
          <Button label="Stop dictation" icon="square" onPress={dictation.stopDictation} />
        </>
      ) : (
        <>
          <Row isSpread>
            {availability === 'available' && (
              <ActionTile icon="mic" label="Dictate" onPress={dictation.startDictation} />
            )}
            {undoTidy ? (
              <ActionTile icon="rotate-ccw" label="Undo tidy" onPress={undoTidy} />
            ) : (
              <ActionTile icon="align-left" label="Tidy" onPress={tidyText} />
            )}
          </Row>
          {availability === 'denied' && (
            <Notice
              tone="neutral"
              icon="mic-off"
              message="To dictate, allow the microphone in the phone’s settings."
            />
          )}
          {availability === 'unsupported' && (
            <Notice
              tone="neutral"
              icon="mic-off"
              message="Private dictation isn’t available on this phone. Type the note instead."
            />
          )}
          {status === 'failed' && (
            <Notice
              tone="warning"
              message="Dictation stopped. Check the note, then try again."
              isAnnounced
            />
          )}
          <FormActions form={form} submitLabel="Submit note">
            {form.hasDraft && <Button label="Save draft" variant="secondary" onPress={goBack} />}
          </FormActions>
        </>
      )}
    </Screen>
  );
}

export default function NoteRoute(): ReactElement {
  return <VisitLoader {...useRouteVisit()} screen={NoteScreen} onBack={goBack} />;
}

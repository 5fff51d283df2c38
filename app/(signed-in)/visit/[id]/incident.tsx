import { MAX_INCIDENT_PHOTOS } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { Row } from '@/components/atoms/layout';
import { ActionTile } from '@/components/molecules/action-tile';
import { ChoiceField, listChoices } from '@/components/molecules/choice-group';
import { DateTimeField } from '@/components/molecules/date-time-field';
import { FieldFrame } from '@/components/molecules/field-frame';
import { FormActions } from '@/components/molecules/form-actions';
import { PhotoGrid } from '@/components/molecules/photo-grid';
import { TextField } from '@/components/molecules/text-field';
import { Screen } from '@/components/organisms/screen';
import { VisitLoader, type VisitScreenProps } from '@/components/organisms/visit/visit-loader';
import { useIncidentForm } from '@/hooks/forms/use-incident-form';
import { usePhotoAttachments } from '@/hooks/forms/use-photo-attachments';
import { goBack } from '@/hooks/navigation';
import { usePhotos } from '@/hooks/visits/use-photos';
import { useRouteVisit } from '@/hooks/visits/use-visit';
import { INCIDENT_TYPE_LABELS, SEVERITY_LABELS } from '@/lib/wording/record-wording';

function IncidentScreen({ visit: { shift } }: VisitScreenProps): ReactElement {
  const form = useIncidentForm(shift);
  const attachments = usePhotoAttachments(form.getField('photoIds'));
  const photos = usePhotos(null, form.values.photoIds);

  return (
    <Screen title="Report an incident" overline={shift.client.name} onBack={goBack}>
      <ChoiceField
        label="Type"
        choices={listChoices(INCIDENT_TYPE_LABELS)}
        {...form.getField('type')}
      />
      <ChoiceField
        label="Severity"
        choices={listChoices(SEVERITY_LABELS)}
        {...form.getField('severity')}
      />
      <DateTimeField label="Occurred" {...form.getField('occurredAt')} />
      <TextField label="What happened" lineCount={4} {...form.getField('description')} />
      <FieldFrame
        label={`Photos (${photos.length} of ${MAX_INCIDENT_PHOTOS})`}
        hint={
          attachments.isCameraDenied
            ? 'To take a photo, allow the camera in the phone’s settings.'
            : undefined
        }
        error={attachments.error}
      >
        <PhotoGrid photos={photos} onRemove={attachments.removePhoto} />
        <Row isSpread>
          {!attachments.isCameraDenied && (
            <ActionTile
              icon="camera"
              label="Take photo"
              onPress={() => attachments.addPhotos('camera')}
            />
          )}
          <ActionTile
            icon="image"
            label="Choose photos"
            onPress={() => attachments.addPhotos('library')}
          />
        </Row>
      </FieldFrame>
      <FormActions
        form={{ ...form, isSubmitting: form.isSubmitting || attachments.isProcessing }}
        submitLabel="Submit report"
      />
    </Screen>
  );
}

export default function IncidentRoute(): ReactElement {
  return <VisitLoader {...useRouteVisit()} screen={IncidentScreen} onBack={goBack} />;
}

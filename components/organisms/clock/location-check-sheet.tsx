import {
  type ClockEvent,
  formatFeet,
  formatTime,
  MAX_COMMENT_LENGTH,
} from '@home-care-clock/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/button';
import { Column } from '@/components/atoms/layout';
import { BottomSheet } from '@/components/molecules/bottom-sheet';
import { FactList } from '@/components/molecules/fact-list';
import { TextField } from '@/components/molecules/text-field';
import { useTimezone } from '@/contexts/profile-context';
import type { LocationProblem } from '@/lib/clock/clock-action';
import { describeLocationProblem } from '@/lib/wording/location-problem-wording';

/** The buttons appear where the clock button was, so a repeated tap on it must not answer. */
const INPUT_DELAY_MS = 1000;

export interface LocationCheckSheetProps {
  problem: LocationProblem;
  event: ClockEvent;
  clientName: string;
  onCommentChange: (comment: string) => void;
  onSave: () => void;
  onRecheck: () => void;
  onOpenSettings: () => void;
  onCancel: () => void;
}

export function LocationCheckSheet({
  problem,
  event,
  clientName,
  ...handlers
}: LocationCheckSheetProps): ReactElement {
  const timezone = useTimezone();
  const { title, message, hasSettingsLink } = describeLocationProblem(problem, event, clientName);
  const { kind, distanceM, accuracyM, geofenceMeters } = event;
  const [acceptsInput, setAcceptsInput] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <BottomSheet
      overline="Location check"
      title={title}
      message={`${message} Your time is kept as ${formatTime(event.deviceTime, timezone)}.`}
      onClose={handlers.onCancel}
      requiresChoice
    >
      {distanceM !== null && geofenceMeters !== null && (
        <FactList
          facts={[
            { label: 'Distance', value: formatFeet(distanceM) },
            { label: 'Allowed', value: formatFeet(geofenceMeters) },
            {
              label: 'GPS accuracy',
              value: accuracyM === null ? 'Unknown' : `± ${formatFeet(accuracyM)}`,
            },
          ]}
        />
      )}
      <TextField
        label="Comment (optional)"
        value={event.comment ?? ''}
        onChange={handlers.onCommentChange}
        maxLength={MAX_COMMENT_LENGTH}
      />
      <Column style={!acceptsInput && styles.inert}>
        <Button
          label={`Clock ${kind} ${event.lat === null ? 'without location' : 'anyway'}`}
          onPress={handlers.onSave}
        />
        {hasSettingsLink ? (
          <Button label="Open Settings" variant="secondary" onPress={handlers.onOpenSettings} />
        ) : (
          <Button label="Check location again" variant="secondary" onPress={handlers.onRecheck} />
        )}
        <Button label="Cancel" variant="plain" onPress={handlers.onCancel} />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });

import {
  type ClockKind,
  formatDateTime,
  isLateForClockOut,
  toIsoString,
  validateCorrectionTimes,
} from '@home-care-clock/domain';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/atoms/button';
import { BottomSheet } from '@/components/molecules/bottom-sheet';
import { ChoiceField } from '@/components/molecules/choice-group';
import { DateTimeField } from '@/components/molecules/date-time-field';
import { useTimezone } from '@/contexts/profile-context';
import type { CachedShift } from '@/lib/cache/cache-schemas';

const DEPARTURE_CHOICES = [
  { value: true, label: 'Earlier' },
  { value: false, label: 'Just now' },
];

export interface DepartureSheetProps {
  /** The visit that is still clocked in. */
  shift: CachedShift;
  clockInAt: string;
  /** `in` when the caregiver is trying to clock in to another visit. */
  requestedKind: ClockKind;
  now: number;
  /** Receives null for the present time. */
  onConfirm: (departureTime: string | null) => void;
  onCancel: () => void;
}

export function DepartureSheet({
  shift,
  clockInAt,
  requestedKind,
  now,
  onConfirm,
  onCancel,
}: DepartureSheetProps): ReactElement {
  const timezone = useTimezone();
  const [hasLeftEarlier, setHasLeftEarlier] = useState(isLateForClockOut(shift, now));
  const [departureTime, setDepartureTime] = useState(
    toIsoString(Math.min(now, Date.parse(shift.end))),
  );
  const [error] = Object.values(
    validateCorrectionTimes({ proposedIn: clockInAt, proposedOut: departureTime }, now),
  );
  return (
    <BottomSheet
      overline="Missing clock-out"
      title={`You’re still clocked in with ${shift.client.name}`}
      message={`You clocked in ${formatDateTime(clockInAt, timezone)}. The clock-out will record where you are now.`}
      onClose={onCancel}
    >
      <ChoiceField
        label="When did you leave?"
        choices={DEPARTURE_CHOICES}
        value={hasLeftEarlier}
        onChange={setHasLeftEarlier}
      />
      {hasLeftEarlier && (
        <DateTimeField
          label="Departure"
          hint="Your coordinator gets this time as a correction request."
          value={departureTime}
          onChange={setDepartureTime}
          error={error}
        />
      )}
      <Button
        label={requestedKind === 'in' ? 'Clock out, then clock in' : 'Confirm clock-out'}
        isDisabled={hasLeftEarlier && error !== undefined}
        onPress={() => onConfirm(hasLeftEarlier ? departureTime : null)}
      />
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </BottomSheet>
  );
}

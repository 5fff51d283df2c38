import {
  type ClockEvent,
  formatFeet,
  formatNearbyTime,
  formatTime,
  getClockInOpeningTime,
  isLateForClockOut,
} from '@home-care-clock/domain';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Dock } from '@/components/molecules/dock';
import { Notice } from '@/components/molecules/notice';
import { useTimezone } from '@/contexts/profile-context';
import type { ClockControl } from '@/lib/clock/clock-control';
import { hasUnsentEvents, type Visit } from '@/lib/visits/visit';
import { CLOCKED_LABELS, describeLocation } from '@/lib/wording/clock-event-wording';

function ClockConfirmation({ event }: { event: ClockEvent }): ReactElement {
  const { isVerified, detail } = describeLocation(event);
  const message = `${CLOCKED_LABELS[event.kind]} at ${formatTime(event.deviceTime, useTimezone())}`;
  return (
    <Notice
      tone={isVerified ? 'success' : 'warning'}
      icon="check-circle"
      message={message}
      detail={detail}
      isAnnounced
    />
  );
}

function getHint(
  { availability, action }: ClockControl,
  visit: Visit,
  now: number,
  timezone: string,
): string {
  if (action.phase === 'locating') {
    const { accuracyM, deviceTime } = action.event;
    const progress =
      accuracyM === null ? 'This can take 20 seconds.' : `Within ${formatFeet(accuracyM)} so far.`;
    return `${progress} Your time is kept as ${formatTime(deviceTime, timezone)}.`;
  }
  if (availability === 'too_early') {
    return `Clock-in opens at ${formatNearbyTime(getClockInOpeningTime(visit.shift), now, timezone)}.`;
  }
  if (availability === 'clock_in') return 'Your location is read only when you clock in or out.';
  if (availability === 'clock_out_again') return 'Clocked out too soon? The later time counts.';
  if (isLateForClockOut(visit.shift, now))
    return 'This visit ended over 2 hours ago. Clock out and say when you left.';
  return hasUnsentEvents(visit)
    ? 'Saved on this phone. Not sent yet.'
    : 'Your clock-in was sent to your agency.';
}

function ClockButton({
  control: { availability, action, pressButton },
}: {
  control: ClockControl;
}): ReactElement {
  if (
    action.phase === 'checking_access' ||
    action.phase === 'locating' ||
    action.phase === 'saving'
  ) {
    return (
      <Button
        label={action.phase === 'saving' ? 'Saving…' : 'Finding your location…'}
        isLarge
        isBusy
        onPress={pressButton}
      />
    );
  }
  if (availability === 'clock_out_again') {
    return (
      <Button label="Clock out again" icon="log-out" variant="secondary" onPress={pressButton} />
    );
  }
  return availability === 'clock_out' ? (
    <Button label="Clock Out" icon="log-out" isLarge onPress={pressButton} />
  ) : (
    <Button
      label="Clock In"
      icon="log-in"
      isLarge
      isDisabled={availability === 'too_early'}
      onPress={pressButton}
    />
  );
}

export interface ClockDockProps {
  visit: Visit | undefined;
  control: ClockControl;
  now: number;
  /** Names the visit, where the screen does not. */
  children?: ReactNode;
}

export function ClockDock({ visit, control, now, children }: ClockDockProps): ReactElement | null {
  const timezone = useTimezone();
  const { availability, action, confirmedEvent } = control;
  if (availability === 'none' && !confirmedEvent) return null;
  return (
    <Dock>
      {confirmedEvent && <ClockConfirmation event={confirmedEvent} />}
      {visit && availability !== 'none' && (
        <>
          {/* Above the clock button, so that a repeated tap on that button cannot land on it. */}
          {action.phase === 'checking_access' || action.phase === 'locating' ? (
            <Button
              label={`Cancel clock-${action.request.kind}`}
              variant="plain"
              onPress={control.cancelAction}
            />
          ) : (
            children
          )}
          <ClockButton control={control} />
          <AppText variant="caption" color="textMuted" isCentered>
            {getHint(control, visit, now, timezone)}
          </AppText>
        </>
      )}
    </Dock>
  );
}

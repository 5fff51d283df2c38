import { SECOND_MS } from '@home-care-clock/domain';
import { useLayoutEffect, useRef } from 'react';

import { useServices } from '@/contexts/services-context';
import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import { CLOCK_KIND_BY_AVAILABILITY, getClockAvailability } from '@/lib/clock/clock-availability';
import type { ClockControl } from '@/lib/clock/clock-control';
import type { Visit } from '@/lib/visits/visit';
import { selectVisits } from '@/store/selectors/visits';
import { cancelClockAction, startClockAction } from '@/store/thunks/clock-action';

import { useClockActionState } from './use-clock-action-state';

/** A tap this soon after the button changed was meant for the button as it was. */
const IGNORED_TAP_WINDOW_MS = 2 * SECOND_MS;

export function useClockAction(visit: Visit | undefined, now: number): ClockControl {
  const { clock } = useServices();
  const dispatch = useStoreDispatch();
  const action = useClockActionState();
  const confirmedEvent = useStoreSelector((state) => state.clock.confirmedEvent);
  const availability = useStoreSelector((state) =>
    visit ? getClockAvailability(visit, selectVisits(state), now) : 'none',
  );

  const buttonKey = visit && `${visit.shift.id}/${visit.clockEvents.length}`;
  const changedAtRef = useRef(-Infinity);
  useLayoutEffect(() => {
    if (buttonKey === undefined) return;
    return () => {
      changedAtRef.current = clock.getMonotonicTime();
    };
  }, [buttonKey, clock]);

  return {
    availability,
    action,
    confirmedEvent,
    pressButton() {
      const kind = CLOCK_KIND_BY_AVAILABILITY[availability];
      const isIgnored = clock.getMonotonicTime() - changedAtRef.current < IGNORED_TAP_WINDOW_MS;
      if (visit && kind && !isIgnored) void dispatch(startClockAction(visit.shift.id, kind));
    },
    cancelAction: () => void dispatch(cancelClockAction()),
  };
}

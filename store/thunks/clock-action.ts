import { type ClockKind, isLateForClockOut, toIsoString } from '@home-care-clock/domain';

import {
  applyLocationFix,
  buildClockBatch,
  type ClockRequest,
  findLocationProblem,
  getClockBatchId,
  type LocationAccess,
  type PendingClockAction,
} from '@/lib/clock/clock-action';
import {
  CLOCK_KIND_BY_AVAILABILITY,
  findOpenVisit,
  getClockAvailability,
} from '@/lib/clock/clock-availability';
import {
  acquireLocationFix,
  SUFFICIENT_ACCURACY_METERS,
} from '@/lib/location/acquire-location-fix';
import { logError } from '@/lib/log-error';
import { type AppThunk, requireUser, type StoreDependencies } from '@/store/dependencies';
import { selectDepartureVisit, selectEventPreview } from '@/store/selectors/clock-action';
import { selectVisit, selectVisits } from '@/store/selectors/visits';
import { confirmClockEvent, setClockAction } from '@/store/slices/clock-slice';

const FORGOTTEN_CLOCK_OUT_REASON = 'I forgot to clock out when I left.';

async function requestLocationAccess({
  services: { location },
  backgroundTracker,
}: StoreDependencies): Promise<LocationAccess> {
  if (!(await location.hasServicesEnabled())) return 'services_off';
  return backgroundTracker.runSystemDialog(() => location.requestPermission());
}

/** A failure does not stop the action: the write that saves the event reports it. */
function stageClockAction(action: PendingClockAction): AppThunk {
  return (_dispatch, _getState, dependencies) =>
    requireUser(dependencies).outbox.stageRecords(buildClockBatch(action)).catch(logError);
}

function enqueueClockAction({ request, event }: PendingClockAction): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const { sync, controller } = requireUser(dependencies);
    dependencies.clockActionController?.abort();
    dispatch(setClockAction({ phase: 'saving', request, event }));
    try {
      await sync.submitRecords(buildClockBatch({ request, event }));
      dispatch(confirmClockEvent(selectEventPreview(getState(), event)));
    } catch (error) {
      logError(error);
      if (!controller.signal.aborted)
        dispatch(setClockAction({ phase: 'save_failed', request, event }));
    }
  };
}

function runClockAction(request: ClockRequest): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const { services } = dependencies;
    const { signal } = (dependencies.clockActionController = new AbortController());
    dispatch(setClockAction({ phase: 'checking_access', request }));
    const access = await requestLocationAccess(dependencies).catch((): LocationAccess => 'denied');
    if (signal.aborted) return;

    const { eventId, shiftId, kind } = request;
    const deviceTime = toIsoString(services.clock.getCurrentTime());
    const noLocation = { lat: null, lng: null, accuracyM: null, mocked: false };
    const action = {
      request,
      event: { id: eventId, shiftId, kind, deviceTime, ...noLocation, comment: null },
    };
    const reportProgress = (progress: PendingClockAction): Promise<void> => {
      dispatch(setClockAction({ phase: 'locating', ...progress }));
      return dispatch(stageClockAction(progress));
    };
    await reportProgress(action);

    const fix =
      access === 'denied' || access === 'services_off'
        ? null
        : await acquireLocationFix(services, {
            // An approximate location never becomes more accurate.
            sufficientAccuracyMeters: access === 'precise' ? SUFFICIENT_ACCURACY_METERS : Infinity,
            signal,
            onProgress: (bestFix) => void reportProgress(applyLocationFix(action, bestFix)),
          });
    if (signal.aborted) return;

    const locatedAction = fix ? applyLocationFix(action, fix) : action;
    const preview = selectEventPreview(getState(), locatedAction.event);
    const problem = preview && findLocationProblem(access, preview);
    const hasAlreadyLeft = kind === 'out' && request.correction !== undefined;
    if (problem && !hasAlreadyLeft) {
      dispatch(setClockAction({ phase: 'confirming', problem, ...locatedAction }));
      await dispatch(stageClockAction(locatedAction));
    } else {
      await dispatch(enqueueClockAction(locatedAction));
    }
  };
}

/** Does nothing unless the rules allow `kind` and no other clock action is in progress. */
export function startClockAction(shiftId: string, kind: ClockKind): AppThunk {
  return async (dispatch, getState, { services }) => {
    const visits = selectVisits(getState());
    const visit = selectVisit(getState(), shiftId);
    const now = services.clock.getCurrentTime();
    if (!visit || getState().clock.action.phase !== 'idle') return;
    if (CLOCK_KIND_BY_AVAILABILITY[getClockAvailability(visit, visits, now)] !== kind) return;

    const request = { eventId: services.crypto.generateUuid(), shiftId, kind };
    const hasForgottenClockOut =
      kind === 'in' ? findOpenVisit(visits) : isLateForClockOut(visit.shift, now);
    if (hasForgottenClockOut) dispatch(setClockAction({ phase: 'asking_departure', request }));
    else await dispatch(runClockAction(request));
  };
}

/** Continues after "When did you leave?". `departureTime` is null for the present time. */
export function confirmDeparture(departureTime: string | null): AppThunk {
  return async (dispatch, getState, { services: { crypto } }) => {
    const { action } = getState().clock;
    if (action.phase !== 'asking_departure') return;
    const request = { ...action.request };
    const entry = selectDepartureVisit(getState())?.entry;
    if (entry && request.kind === 'in') {
      request.precedingClockOut = { id: crypto.generateUuid(), shiftId: entry.shiftId };
    }
    if (entry && departureTime !== null) {
      request.correction = {
        id: crypto.generateUuid(),
        shiftId: entry.shiftId,
        proposedIn: entry.clockInAt,
        proposedOut: departureTime,
        reason: FORGOTTEN_CLOCK_OUT_REASON,
      };
    }
    await dispatch(runClockAction(request));
  };
}

/** Replaces the pending action with one that has a new time and location. */
export function recheckLocation(): AppThunk {
  return async (dispatch, getState) => {
    const { action } = getState().clock;
    if (action.phase === 'confirming') await dispatch(runClockAction(action.request));
  };
}

/** Saves the pending action with the fix that it has, or none. */
export function saveClockAction(): AppThunk {
  return async (dispatch, getState) => {
    const { action } = getState().clock;
    if ('event' in action && action.phase !== 'saving') await dispatch(enqueueClockAction(action));
  };
}

export function cancelClockAction(): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const { action } = getState().clock;
    if (action.phase === 'idle' || action.phase === 'saving') return;
    dependencies.clockActionController?.abort();
    dispatch(setClockAction({ phase: 'idle' }));
    await requireUser(dependencies)
      .outbox.discardStagedRecords(getClockBatchId(action.request))
      .catch(logError);
  };
}

import {
  ApiError,
  formatDatedWindow,
  hasClientDetails,
  type ShiftDetail,
} from '@home-care-clock/domain';
import { router } from 'expo-router';

import { useProfile } from '@/contexts/profile-context';
import { goBack } from '@/hooks/navigation';
import { useApi } from '@/hooks/remote/use-api';
import type { CachedShift } from '@/lib/cache/cache-schemas';
import { getDraftKey } from '@/lib/drafts/draft';
import { type DraftForm, FormError } from '@/lib/forms/form';
import {
  buildShiftBody,
  getShiftTimes,
  type ShiftFormValues,
  validateShiftForm,
} from '@/lib/forms/shift-form';

import { useDraftForm } from './use-draft-form';

/** Creates a shift, or edits `shift`. Changing its client or caregiver replaces it with a new one. */
export function useShiftForm(
  initialValues: ShiftFormValues,
  shift?: CachedShift,
): DraftForm<ShiftFormValues> {
  const { timezone, serviceTypes } = useProfile().agency;
  const { sendRequest, reloadData } = useApi();

  function saveShift(values: ShiftFormValues, id: string): Promise<ShiftDetail> {
    const body = buildShiftBody(values, id, timezone);
    if (!shift || body.clientId !== shift.clientId || body.caregiverId !== shift.caregiverId) {
      return sendRequest('createShift', { body: { ...body, replacesShiftId: shift?.id } });
    }
    // A wall-clock time loses seconds and is ambiguous when DST ends, so only edited times are sent.
    const initialTimes = getShiftTimes(initialValues, timezone);
    const usualServiceCode =
      (hasClientDetails(shift.client) && shift.client.defaultServiceCode) || serviceTypes[0]?.code;
    return sendRequest('updateShift', {
      params: { id: shift.id },
      body: {
        start: body.start === initialTimes.start ? undefined : body.start,
        end: body.end === initialTimes.end ? undefined : body.end,
        tasks: body.tasks,
        serviceCode: body.serviceCode ?? usualServiceCode,
      },
    });
  }

  async function explainOverlap(error: unknown): Promise<never> {
    const id = error instanceof ApiError ? error.details.conflictingShiftId : undefined;
    const other = id && (await sendRequest('getShift', { params: { id } }).catch(() => null));
    if (!other) throw error;
    const times = formatDatedWindow(other.start, other.end, timezone);
    throw new FormError(
      `${other.caregiver.displayName} already has a shift with ${other.client.name}: ${times}.`,
    );
  }

  return useDraftForm({
    draftKey: getDraftKey('shift', shift?.id ?? 'new'),
    initialValues,
    dependentFields: ['endTime'],
    validateValues: (values, id) => validateShiftForm(values, id, timezone),
    async submitValues(values, recordId) {
      const { id } = await saveShift(values, recordId).catch(explainOverlap);
      reloadData();
      if (shift) goBack();
      if (id !== shift?.id) router.replace({ pathname: '/shift/[id]', params: { id } });
    },
  });
}

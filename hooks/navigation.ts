import type { PushMessage } from '@home-care-clock/domain';
import { router } from 'expo-router';

export type VisitFormType = 'note' | 'incident' | 'trip' | 'correction';

/** A screen that was opened by a link has no history, so it returns to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openVisit(id: string): void {
  router.navigate({ pathname: '/visit/[id]', params: { id } });
}

/** `rejectedId` names a rejected record that the form edits and replaces. */
export function openVisitForm(formType: VisitFormType, id: string, rejectedId?: string): void {
  const pathname = `/visit/[id]/${formType}` as const;
  if (rejectedId) router.replace({ pathname, params: { id, rejectedId } });
  else router.navigate({ pathname, params: { id } });
}

/** The coordinator's view of any caregiver's visit. */
export function openShift(id: string): void {
  router.navigate({ pathname: '/shift/[id]', params: { id } });
}

export function openRecord(id: string): void {
  router.navigate({ pathname: '/record/[id]', params: { id } });
}

export function openNotificationSubject({ kind, refId }: PushMessage): void {
  if (kind === 'correction_decided') openRecord(refId);
  else openVisit(refId);
}

import type { InboxNotification, NotificationKind, PushMessage } from '@home-care-clock/domain';

interface PushText {
  title: string;
  body: string;
}

// These appear on the lock screen, so they name no client.
const PUSH_TEXTS: Record<NotificationKind, PushText> = {
  shift_assigned: { title: 'New shift', body: 'A shift was added to your schedule.' },
  shift_changed: { title: 'Shift changed', body: 'One of your shifts was changed.' },
  shift_cancelled: { title: 'Shift cancelled', body: 'One of your shifts was cancelled.' },
  correction_decided: {
    title: 'Correction reviewed',
    body: 'Your correction request has an answer.',
  },
};

export function describePushMessage({ kind }: PushMessage): PushText {
  return PUSH_TEXTS[kind];
}

export function getNotificationTitle({ kind, correctionStatus }: InboxNotification): string {
  return correctionStatus ? `Correction ${correctionStatus}` : PUSH_TEXTS[kind].title;
}

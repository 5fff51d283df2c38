import type {
  Agency,
  Client,
  ClockEvent,
  Correction,
  InboxNotification,
  IncidentInput,
  Note,
  PlannedTimeEntry,
  Review,
  Shift,
  TimeEntry,
  Trip,
  User,
} from '@home-care-clock/domain';

export interface StoredUser extends User {
  password: string;
  deactivationTime: number | null;
}

export interface StoredSession {
  id: string;
  userId: string;
  /** The highest refresh token counter that has been presented. */
  refreshCounter: number;
  expiryTime: number;
  isRevoked: boolean;
}

export interface StoredShift extends Shift {
  earliestStart: string;
  /** In `compareClockEvents` order. */
  clockEvents: ClockEvent[];
  entry: (TimeEntry & PlannedTimeEntry) | null;
}

export type StoredCorrection = Omit<Correction, 'timeEntryId'>;

export interface StoredIncident extends IncidentInput {
  reporterId: string;
  createdAt: string;
}

export interface StoredNotification extends Omit<InboxNotification, 'shift' | 'correctionStatus'> {
  shiftId: string;
}

/** Each map is keyed by the id of its records, unless noted. */
export class ServerState {
  readonly agencies = new Map<string, Agency>();
  readonly users = new Map<string, StoredUser>();
  readonly clients = new Map<string, Client>();
  readonly sessions = new Map<string, StoredSession>();
  readonly shifts = new Map<string, StoredShift>();
  readonly clockEvents = new Map<string, ClockEvent>();
  readonly corrections = new Map<string, StoredCorrection>();
  readonly notes = new Map<string, Note>();
  readonly incidents = new Map<string, StoredIncident>();
  readonly photos = new Map<string, ArrayBuffer>();
  readonly trips = new Map<string, Trip>();
  readonly notifications = new Map<string, StoredNotification>();
  /** By the id of the reviewed clock event or incident. */
  readonly reviews = new Map<string, Review>();
  /** The session that registered each push token. */
  readonly pushTokens = new Map<string, StoredSession>();

  private idCount = 0;

  /** Sequential UUIDs, so that a seeded simulation repeats exactly. */
  readonly generateId = (): string =>
    `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, '0')}`;
}

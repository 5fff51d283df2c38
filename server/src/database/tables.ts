import type {
  Agency,
  Client,
  ClockEvent,
  Correction,
  CorrectionStatus,
  Incident,
  Note,
  NotificationKind,
  ServiceType,
  Shift,
  ShiftStatus,
  TimeEntry,
  Trip,
  User,
} from '@home-care-clock/domain';
import type { Generated, GeneratedAlways, JSONColumnType, Kysely } from 'kysely';

// Names are camelCase here and snake_case in PostgreSQL. Instants are UTC ISO 8601 strings.

interface TenantTable {
  agencyId: string;
}

interface AgencyTable extends Omit<Agency, 'serviceTypes'> {
  serviceTypes: JSONColumnType<ServiceType[]>;
}

interface UserTable extends Omit<User, 'active'> {
  passwordHash: string;
  deactivatedAt: string | null;
  /** True while `deactivatedAt` is null. */
  active: GeneratedAlways<boolean>;
}

interface ClientTable extends Omit<Client, 'active'> {
  active: Generated<boolean>;
}

export type RevocationReason = 'logout' | 'password_change' | 'deactivation';

interface SessionTable extends TenantTable {
  id: string;
  userId: string;
  /** The highest counter among the refresh tokens presented so far. */
  refreshCounter: Generated<number>;
  createdAt: string;
  expiresAt: string;
  revocationReason: RevocationReason | null;
}

interface LoginAttemptTable {
  key: string;
  attemptCount: number;
  expiresAt: string;
}

interface PushTokenTable extends TenantTable {
  token: string;
  userId: string;
  sessionId: string;
}

interface ShiftTable extends Omit<Shift, 'start' | 'end' | 'status'> {
  startAt: string;
  endAt: string;
  /** The earliest `startAt` that the shift has ever had. */
  earliestStartAt: string;
  status: Generated<ShiftStatus>;
}

interface CorrectionTable extends TenantTable, Omit<Correction, 'timeEntryId' | 'status'> {
  status: Generated<CorrectionStatus>;
}

/** One row per clock event that needs review and has none yet. */
interface ClockEventReviewQueueTable extends TenantTable {
  clockEventId: string;
  deviceTime: string;
}

interface TimeEntryTable extends TenantTable, TimeEntry {
  /** See `PlannedTimeEntry`. The API reports no entry for a deferred row. */
  deferred: Generated<boolean>;
}

interface NotificationTable extends TenantTable {
  id: string;
  /** Orders notifications that have the same `createdAt`. */
  sequenceNumber: GeneratedAlways<number>;
  userId: string;
  kind: NotificationKind;
  shiftId: string;
  correctionId: string | null;
  read: Generated<boolean>;
  createdAt: string;
}

type DerivedIncidentField =
  'client' | 'reporter' | 'photoKeys' | 'pendingPhotoIds' | 'status' | 'review';

interface IncidentTable extends TenantTable, Omit<Incident, DerivedIncidentField> {
  /** 0 for `low`, 1 for `medium`, 2 for `high`. */
  severityRank: GeneratedAlways<number>;
}

/** A declared photo. `content` and `uploadedAt` are null until it arrives. */
interface IncidentPhotoTable extends TenantTable {
  id: string;
  incidentId: string;
  /** The index in the report's `photoIds`. */
  position: number;
  content: Buffer | null;
  uploadedAt: string | null;
}

/** Exactly one of `clockEventId` and `incidentId` is set. */
interface ReviewTable extends TenantTable {
  id: string;
  clockEventId: string | null;
  incidentId: string | null;
  reviewerId: string;
  comment: string | null;
  createdAt: string;
}

export interface Tables {
  agencies: AgencyTable;
  users: UserTable;
  clients: ClientTable;
  sessions: SessionTable;
  loginAttempts: LoginAttemptTable;
  pushTokens: PushTokenTable;
  shifts: ShiftTable;
  corrections: CorrectionTable;
  clockEvents: TenantTable & ClockEvent;
  clockEventReviewQueue: ClockEventReviewQueueTable;
  timeEntries: TimeEntryTable;
  notifications: NotificationTable;
  notes: TenantTable & Omit<Note, 'author' | 'status'>;
  incidents: IncidentTable;
  incidentPhotos: IncidentPhotoTable;
  trips: TenantTable & Omit<Trip, 'client'>;
  reviews: ReviewTable;
}

/** The query builder, or a transaction on it. */
export type Database = Kysely<Tables>;

/** A qualified column name, such as `notes.shiftId`. */
export type ColumnName = {
  [Table in keyof Tables]: `${Table}.${keyof Tables[Table] & string}`;
}[keyof Tables];

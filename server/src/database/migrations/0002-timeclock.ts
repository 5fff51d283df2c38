import { type Migration, sql } from 'kysely';

export const timeclockMigration: Migration = {
  async up(database) {
    await sql`
      create extension if not exists btree_gist;

      create table shifts (
        id uuid primary key,
        agency_id uuid not null,
        client_id uuid not null,
        caregiver_id uuid not null,
        start_at timestamptz not null,
        end_at timestamptz not null,
        earliest_start_at timestamptz not null,
        tasks text[] not null,
        status text not null default 'scheduled'
          check (status in ('scheduled', 'in_progress', 'completed', 'missed', 'cancelled')),
        service_code text not null,
        replaces_shift_id uuid references shifts,
        updated_at timestamptz not null,
        foreign key (client_id, agency_id) references clients (id, agency_id),
        foreign key (caregiver_id, agency_id) references users (id, agency_id),
        constraint shifts_duration
          check (end_at > start_at and end_at - start_at <= interval '24 hours'),
        constraint shifts_no_overlap
          exclude using gist (caregiver_id with =, tstzrange(start_at, end_at) with &&)
          where (status <> 'cancelled')
      );
      create index shifts_by_agency on shifts (agency_id, start_at, id);
      create index shifts_by_caregiver on shifts (caregiver_id, start_at, id);
      create index shifts_by_client on shifts (client_id, caregiver_id);
      create index shifts_scheduled on shifts (end_at) where status = 'scheduled';

      create table corrections (
        id uuid primary key,
        agency_id uuid not null,
        shift_id uuid not null references shifts,
        user_id uuid not null,
        created_by uuid not null references users,
        proposed_in timestamptz not null,
        proposed_out timestamptz not null,
        reason text not null,
        status text not null default 'pending'
          check (status in ('pending', 'approved', 'rejected')),
        reviewer_id uuid references users,
        reviewer_comment text,
        reviewed_at timestamptz,
        created_at timestamptz not null,
        foreign key (user_id, agency_id) references users (id, agency_id),
        check (proposed_out >= proposed_in),
        check ((status = 'pending') = (reviewer_id is null))
      );
      create unique index corrections_one_pending on corrections (shift_id)
        where status = 'pending';
      create index corrections_by_shift on corrections (shift_id);
      create index corrections_by_agency on corrections (agency_id, created_at, id);
      create index corrections_by_status on corrections (agency_id, status, created_at, id);
      create index corrections_by_user on corrections (user_id, created_at, id);

      create table clock_events (
        id uuid primary key,
        agency_id uuid not null,
        shift_id uuid not null references shifts,
        user_id uuid not null,
        kind text not null check (kind in ('in', 'out')),
        device_time timestamptz not null,
        device_sent_at timestamptz,
        server_time timestamptz not null,
        lat double precision,
        lng double precision,
        accuracy_m double precision,
        distance_m double precision,
        client_lat double precision,
        client_lng double precision,
        geofence_meters integer,
        flags text[] not null,
        violation_code text,
        comment text,
        source text not null check (source in ('device', 'correction')),
        correction_id uuid references corrections,
        foreign key (user_id, agency_id) references users (id, agency_id),
        check ((source = 'correction') = (correction_id is not null))
      );
      create index clock_events_by_shift on clock_events (shift_id);

      create function reject_modification() returns trigger language plpgsql as $$
        begin
          raise exception '% is not allowed: table % is append-only', tg_op, tg_table_name;
        end
      $$;
      create trigger clock_events_append_only before update or delete or truncate on clock_events
        for each statement execute function reject_modification();

      create table clock_event_review_queue (
        clock_event_id uuid primary key references clock_events,
        agency_id uuid not null,
        device_time timestamptz not null
      );
      create index clock_event_review_queue_by_agency
        on clock_event_review_queue (agency_id, device_time, clock_event_id);

      create table time_entries (
        id uuid primary key,
        agency_id uuid not null,
        shift_id uuid not null unique references shifts,
        user_id uuid not null,
        clock_in_id uuid not null references clock_events,
        clock_out_id uuid references clock_events,
        clock_in_at timestamptz not null,
        clock_out_at timestamptz,
        minutes integer not null check (minutes >= 0),
        status text not null check (status in ('open', 'closed', 'corrected')),
        deferred boolean not null default false,
        foreign key (user_id, agency_id) references users (id, agency_id),
        check ((status = 'open') = (clock_out_at is null)),
        check (status = 'open' or not deferred)
      );
      create unique index time_entries_one_open on time_entries (user_id)
        where status = 'open' and not deferred;
      create index time_entries_by_agency on time_entries (agency_id, clock_in_at, shift_id);
      create index time_entries_by_user on time_entries (user_id, clock_in_at, shift_id);
      create index time_entries_open_or_long on time_entries (user_id)
        where status = 'open' or minutes >= 1440;

      create table notifications (
        id uuid primary key,
        sequence_number bigint not null generated always as identity,
        agency_id uuid not null,
        user_id uuid not null,
        kind text not null check (
          kind in ('shift_assigned', 'shift_changed', 'shift_cancelled', 'correction_decided')
        ),
        shift_id uuid not null references shifts,
        correction_id uuid references corrections,
        read boolean not null default false,
        created_at timestamptz not null,
        foreign key (user_id, agency_id) references users (id, agency_id),
        check ((kind = 'correction_decided') = (correction_id is not null))
      );
      create index notifications_by_user on notifications (user_id, created_at, sequence_number);
    `.execute(database);
  },
};

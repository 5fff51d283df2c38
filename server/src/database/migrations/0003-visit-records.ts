import { type Migration, sql } from 'kysely';

export const visitRecordsMigration: Migration = {
  async up(database) {
    await sql`
      create table notes (
        id uuid primary key,
        agency_id uuid not null,
        shift_id uuid not null references shifts,
        author_id uuid not null,
        text text not null check (char_length(text) between 1 and 5000),
        dictated boolean not null,
        created_at timestamptz not null,
        submitted_at timestamptz not null,
        foreign key (author_id, agency_id) references users (id, agency_id)
      );
      create index notes_by_shift on notes (shift_id);
      create index notes_by_agency on notes (agency_id, created_at, id);

      create table incidents (
        id uuid primary key,
        agency_id uuid not null,
        shift_id uuid references shifts,
        client_id uuid not null,
        reporter_id uuid not null,
        type text not null
          check (type in ('fall', 'injury', 'medication', 'behavior', 'property', 'other')),
        severity text not null check (severity in ('low', 'medium', 'high')),
        severity_rank integer not null generated always as (
          case severity when 'high' then 2 when 'medium' then 1 else 0 end
        ) stored,
        occurred_at timestamptz not null,
        description text not null check (char_length(description) between 10 and 4000),
        reviewer_id uuid references users,
        created_at timestamptz not null,
        foreign key (client_id, agency_id) references clients (id, agency_id),
        foreign key (reporter_id, agency_id) references users (id, agency_id)
      );
      create index incidents_by_shift on incidents (shift_id);
      create index incidents_by_agency on incidents (agency_id, occurred_at, id);
      create index incidents_by_reporter on incidents (reporter_id, occurred_at, id);
      create index incidents_unreviewed on incidents (agency_id, severity_rank, occurred_at, id)
        where reviewer_id is null;

      create table incident_photos (
        id uuid primary key,
        agency_id uuid not null references agencies,
        incident_id uuid not null references incidents,
        position integer not null check (position between 0 and 4),
        content bytea,
        uploaded_at timestamptz,
        unique (incident_id, position),
        check ((content is null) = (uploaded_at is null))
      );
      -- JPEG data does not compress further.
      alter table incident_photos alter column content set storage external;

      create table trips (
        id uuid primary key,
        agency_id uuid not null,
        user_id uuid not null,
        client_id uuid,
        purpose text not null check (purpose in ('transport', 'pickup')),
        from_text text not null,
        to_text text not null,
        start_at timestamptz not null,
        end_at timestamptz not null,
        miles double precision not null check (miles between 0 and 500),
        created_at timestamptz not null,
        foreign key (user_id, agency_id) references users (id, agency_id),
        foreign key (client_id, agency_id) references clients (id, agency_id),
        check (end_at > start_at)
      );
      create index trips_by_agency on trips (agency_id, start_at, id);
      create index trips_by_user on trips (user_id, start_at, id);

      create table reviews (
        id uuid primary key,
        agency_id uuid not null,
        clock_event_id uuid unique references clock_events,
        incident_id uuid unique references incidents,
        reviewer_id uuid not null,
        comment text,
        created_at timestamptz not null,
        foreign key (reviewer_id, agency_id) references users (id, agency_id),
        check (num_nonnulls(clock_event_id, incident_id) = 1)
      );
    `.execute(database);
  },
};

import { type Migration, sql } from 'kysely';

export const accountsMigration: Migration = {
  async up(database) {
    await sql`
      create function format_instant(instant timestamptz) returns text
        language sql stable parallel safe
        as $$ select to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;

      create table agencies (
        id uuid primary key,
        name text not null,
        geofence_meters integer not null check (geofence_meters > 0),
        timezone text not null,
        pay_period_type text not null
          check (pay_period_type in ('weekly', 'biweekly', 'semimonthly')),
        pay_period_anchor_date date not null,
        service_types jsonb not null check (jsonb_array_length(service_types) > 0),
        phone text not null
      );

      create table users (
        id uuid primary key,
        agency_id uuid not null references agencies,
        role text not null check (role in ('caregiver', 'coordinator', 'admin')),
        display_name text not null,
        email text not null constraint users_email_key unique,
        password_hash text not null,
        employee_number text,
        deactivated_at timestamptz,
        active boolean not null generated always as (deactivated_at is null) stored,
        unique (id, agency_id)
      );
      create index users_by_name on users (agency_id, lower(display_name), id);

      create table clients (
        id uuid primary key,
        agency_id uuid not null references agencies,
        name text not null,
        address text not null,
        lat double precision not null check (lat between -90 and 90),
        lng double precision not null check (lng between -180 and 180),
        phone text not null,
        emergency_contact text not null,
        care_notes text not null,
        active boolean not null default true,
        medicaid_id text,
        default_service_code text,
        unique (id, agency_id)
      );
      create index clients_by_name on clients (agency_id, lower(name), id);

      create table sessions (
        id uuid primary key,
        agency_id uuid not null,
        user_id uuid not null,
        refresh_counter integer not null default 0,
        created_at timestamptz not null,
        expires_at timestamptz not null,
        revocation_reason text
          check (revocation_reason in ('logout', 'password_change', 'deactivation')),
        foreign key (user_id, agency_id) references users (id, agency_id)
      );
      create index sessions_by_user on sessions (user_id);

      create table login_attempts (
        key text primary key,
        attempt_count integer not null,
        expires_at timestamptz not null
      );

      create table push_tokens (
        token uuid primary key,
        agency_id uuid not null,
        user_id uuid not null,
        session_id uuid not null references sessions on delete cascade,
        foreign key (user_id, agency_id) references users (id, agency_id)
      );
      create index push_tokens_by_user on push_tokens (user_id);
      create index push_tokens_by_session on push_tokens (session_id);
    `.execute(database);
  },
};

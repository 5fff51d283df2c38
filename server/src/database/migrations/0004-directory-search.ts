import { type Migration, sql } from 'kysely';

/** Stores the text that searches match, because folding every row takes longer than scanning. */
export const directorySearchMigration: Migration = {
  async up(database) {
    await sql`
      -- Removes case, accents and apostrophes.
      create function fold_text(value text) returns text language sql immutable parallel safe as $$
        select lower(regexp_replace(normalize(value, nfd), '[\u0300-\u036f''’]', '', 'g'))
      $$;
      -- Fails now, not at the first insert, unless the database's encoding is UTF8.
      select fold_text('');

      alter table users add column search_text text not null generated always as (
        fold_text(display_name || ' ' || email || ' ' || coalesce(employee_number, ''))
      ) stored;
      alter table clients add column search_text text not null generated always as (
        fold_text(name || ' ' || address || ' ' || coalesce(medicaid_id, ''))
      ) stored;
    `.execute(database);
  },
};

import { instantSchema } from '@home-care-clock/domain';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { Tables } from './tables';

/**
 * The current row of `table` as JSON in the form of `schema`. Each field is read from the column
 * of the same name, unless `expressions` has an entry for it.
 */
export function buildRecordJson<Schema extends z.ZodObject>(
  table: keyof Tables,
  schema: Schema,
  expressions: { [Field in keyof Schema['shape']]?: RawBuilder<unknown> } = {},
): RawBuilder<z.output<Schema>> {
  const fields = Object.entries(schema.shape).map(([name, fieldSchema]) => {
    const value = expressions[name] ?? sql.ref(`${table}.${name}`);
    const valueSchema = fieldSchema instanceof z.ZodNullable ? fieldSchema.unwrap() : fieldSchema;
    const formattedValue = valueSchema === instantSchema ? sql`format_instant(${value})` : value;
    return sql`${formattedValue} as ${sql.raw(`"${name}"`)}`;
  });
  return sql`(select row_to_json(fields) from (select ${sql.join(fields)}) fields)`;
}

import {Column, is, sql, type SQL} from 'drizzle-orm';

/** Formats an `instant` column as its mapper does, which does not run inside JSON. */
function formatField(name: string, field: Column | SQL): SQL {
  const value = sql.identifier(name);
  const isInstant =
    is(field, Column) && field.getSQLType() === 'timestamp with time zone';
  return isInstant
    ? sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${value}`
    : sql`${value}`;
}

/**
 * Builds a subquery that adds to each row of `query` a `json` column: its
 * `fields` as JSON text. They must be the first fields of `query`, in order.
 */
export function selectJsonRows(
  query: SQL,
  fields: Record<string, Column | SQL>,
): SQL {
  const entries = Object.entries(fields);
  const names = entries.map(([name]) => sql.identifier(name));
  const values = entries.map(([name, field]) => formatField(name, field));
  return sql`(
    select source.*, row_to_json(item)::text as json
    from (${query}) as source (${sql.join(names, sql`, `)}),
      lateral (select ${sql.join(values, sql`, `)}) as item
  ) as json_rows`;
}

import {sql, type Column, type GetColumnData, type SQL} from 'drizzle-orm';

type JsonRow<Columns extends Record<string, Column>> = {
  [Key in keyof Columns]: GetColumnData<Columns[Key]>;
};

/**
 * Selects `columns` as one JSON value, which the driver decodes faster than
 * many columns. Column mappers do not run, so `instant` is unsupported.
 */
export function selectJson<Columns extends Record<string, Column>>(
  columns: Columns,
): SQL<JsonRow<Columns>> {
  const pairs = Object.entries(columns).map(([key, column]) =>
    sql`${key}, ${column}`.inlineParams(),
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Like `selectJson`, for a left-joined table: null if the join found no `id`. */
export function selectJoinedJson<
  Columns extends Record<string, Column> & {id: Column},
>(columns: Columns): SQL<JsonRow<Columns> | null> {
  return sql`case when ${columns.id} is not null then ${selectJson(columns)} end`;
}

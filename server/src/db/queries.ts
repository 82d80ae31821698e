import {
  addDays,
  startOfDay,
  type AppError,
  type Day,
  type Page,
  type PageRequest,
} from '@pumpsetu/domain';
import {
  and,
  eq,
  gte,
  lt,
  lte,
  or,
  sql,
  type Column,
  type GetColumnData,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import pg from 'pg';
import {matchText} from './textSearch';

export interface Pageable<Row> {
  limit(count: number): {offset(count: number): PromiseLike<Row[]>};
}

/** A list's ordered query, which can be awaited, paged or embedded in other SQL. */
export type ListSelection<Row> = Pageable<Row> &
  PromiseLike<Row[]> &
  SQLWrapper;

/** A page from `size + 1` rows: the extra row says that there is more. */
export function toPage<Row>(rows: Row[], {page, size}: PageRequest): Page<Row> {
  return {items: rows.slice(0, size), page, size, hasMore: rows.length > size};
}

export async function readPage<Row>(
  query: Pageable<Row>,
  request: PageRequest,
): Promise<Page<Row>> {
  const {page, size} = request;
  return toPage(await query.limit(size + 1).offset((page - 1) * size), request);
}

/** The row of a query that always gives one, such as an insert. */
export async function onlyRow<Row>(query: PromiseLike<Row[]>): Promise<Row> {
  const [row] = await query;
  if (row === undefined) {
    throw new Error('The query gave no row');
  }
  return row;
}

/** Each word of a search is in one of the columns. */
export function matchesWords(
  search: string,
  columns: (Column | SQL)[],
): SQL | undefined {
  const words = search.split(/\s+/).filter(Boolean);
  return and(
    ...words.map(word => or(...columns.map(column => matchText(column, word)))),
  );
}

/** A filter that applies only when its value was given. */
export function eqIfGiven<C extends Column>(
  column: C,
  value: GetColumnData<C, 'raw'> | null | undefined,
): SQL | undefined {
  return value === undefined || value === null ? undefined : eq(column, value);
}

/** An instant falls on or between two Indian days, where they are given. */
export function duringDays(
  column: Column,
  {from, to}: {from?: Day; to?: Day},
): SQL | undefined {
  return and(
    from ? gte(column, startOfDay(from)) : undefined,
    to ? lt(column, startOfDay(addDays(to, 1))) : undefined,
  );
}

/** Matches a date `column` from `from` to `to`, inclusive. Either bound may be omitted. */
export function matchDayRange(
  column: Column,
  {from, to}: {from?: Day; to?: Day},
): SQL | undefined {
  return and(
    from ? gte(column, from) : undefined,
    to ? lte(column, to) : undefined,
  );
}

/** Like `inArray`, but `subquery` runs first, so an OR around it can use the index on `column`. */
export function matchAny(column: Column, subquery: SQLWrapper): SQL {
  return sql`${column} = any(array${subquery})`;
}

/** Like `inArray`, but binds `values` as one parameter, so their number is not limited. */
export function matchValues(column: Column, values: unknown[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** An instant's month in India, as YYYY-MM. */
export function monthInIndia(column: Column): SQL<string> {
  return sql`to_char(${column} at time zone 'Asia/Kolkata', 'YYYY-MM')`;
}

/** A column's sum over the rows that meet the condition; 0 over none. */
export function sumWhere(column: Column, condition = sql`true`): SQL<number> {
  return sql`coalesce(sum(${column}) filter (where ${condition}), 0)`.mapWith(
    Number,
  );
}

/** Counts the rows that meet `condition`. */
export function countWhere(condition = sql`true`): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

/** For `.catch()`: turns a broken constraint, by its name, into a refusal. */
export function refusing(
  refusals: Record<string, () => AppError>,
): (error: unknown) => never {
  return error => {
    const cause = error instanceof Error ? error.cause : undefined;
    const refusal =
      cause instanceof pg.DatabaseError
        ? refusals[cause.constraint ?? '']
        : undefined;
    throw refusal?.() ?? error;
  };
}

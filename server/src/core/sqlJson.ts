import { is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgTimestamp, type PgTable } from 'drizzle-orm/pg-core';

/** One column or expression for each key of `Shape`. */
export type JsonFields<Shape> = Record<keyof Shape, SQLWrapper>;

interface RowSource {
  from: PgTable | SQL;
  where: SQL | undefined;
}

// PostgreSQL's own JSON format for a time has an offset, where the contract requires "Z".
function formatField(field: SQLWrapper): SQLWrapper {
  if (!is(field, PgTimestamp)) return field;
  return sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Builds a JSON object in SQL. Time columns become ISO 8601 strings in UTC. */
export function buildJsonObject<Shape>(fields: JsonFields<Shape>): SQL<Shape> {
  const keyValuePairs = Object.entries<SQLWrapper>(fields).map(
    ([key, field]) => sql`${sql.raw(`'${key}'`)}, ${formatField(field)}`,
  );
  return sql<Shape>`json_build_object(${sql.join(keyValuePairs, sql`, `)})`;
}

/** Builds a subquery that yields `value` for the one matching row, or null without one. */
export function buildSubquery<Value>(value: SQLWrapper, { from, where }: RowSource): SQL<Value> {
  return sql<Value>`(select ${formatField(value).getSQL()} from ${from} where ${where})`;
}

/** Builds a subquery that yields a JSON array with one `element` for each matching row. */
export function buildJsonArray<Element>(
  element: SQL<Element>,
  { orderBy, ...source }: RowSource & { orderBy: SQLWrapper[] },
): SQL<Element[]> {
  const sortKeys = sql.join(orderBy, sql`, `);
  return buildSubquery(sql`coalesce(json_agg(${element} order by ${sortKeys}), '[]')`, source);
}

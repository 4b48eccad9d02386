import { sql } from 'kysely';

/**
 * Returns a parenthesized subquery of `values` for `IN`. It binds one parameter however long the list is, and
 * keeps integers as INTEGER, which the driver would bind as REAL.
 */
export function selectValues<Value extends string | number>(values: readonly Value[]) {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { SearchScope } from './SearchScope';

function buildScopeCondition(sourceId: RawBuilder<unknown>, scope: SearchScope): RawBuilder<SqlBool> {
  switch (scope.kind) {
    case 'all':
      return sql`TRUE`;
    case 'category':
      return sql`${sourceId} IN (SELECT id FROM sources WHERE categoryId = ${scope.categoryId})`;
    case 'source':
      return sql`${sourceId} = ${scope.sourceId}`;
  }
}

/** Returns the condition that the source id in `column` is within `scope`. */
export function filterByScope(column: string, scope: SearchScope): RawBuilder<SqlBool> {
  return buildScopeCondition(sql.ref(column), scope);
}

/** The same for the `sourceId` of a keyword match. The plus stops SQLite from trying every source for each match. */
export function filterMatchesByScope(scope: SearchScope): RawBuilder<SqlBool> {
  return buildScopeCondition(sql`+sourceId`, scope);
}

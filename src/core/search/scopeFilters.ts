import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { SearchScope } from './SearchScope';

/** Returns the condition that the source id in `column` is within `scope`. */
export function filterByScope(column: string, scope: SearchScope): RawBuilder<SqlBool> {
  switch (scope.kind) {
    case 'all':
      return sql`TRUE`;
    case 'category':
      return sql`${sql.ref(column)} IN (SELECT id FROM sources WHERE categoryId = ${scope.categoryId})`;
    case 'source':
      return sql`${sql.ref(column)} = ${scope.sourceId}`;
  }
}

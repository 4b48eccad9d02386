import type { ContentDatabase } from '../database/ContentDatabase';
import { filterByScope } from '../search/scopeFilters';
import type { SearchScope } from '../search/SearchScope';

export function selectSourcesInScope(db: ContentDatabase, scope: SearchScope) {
  return db.selectFrom('sources').select(['id', 'title', 'categoryId']).where(filterByScope('id', scope));
}

/** Returns those of `sourceIds` that still exist and are in `scope`. */
export async function filterSourceIds(
  db: ContentDatabase,
  scope: SearchScope,
  sourceIds: readonly string[],
): Promise<Set<string>> {
  const rows = await selectSourcesInScope(db, scope)
    .where('id', 'in', [...new Set(sourceIds)])
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export async function isScopeDeleted(db: ContentDatabase, scope: SearchScope): Promise<boolean> {
  if (scope.kind === 'all') return false;
  if (scope.kind === 'source') return !(await selectSourcesInScope(db, scope).executeTakeFirst());
  return !(await db
    .selectFrom('categories')
    .select('id')
    .where('id', '=', scope.categoryId)
    .executeTakeFirst());
}

/** Returns the category of the scope's sources, or undefined if they can be in any. */
export async function getScopeCategoryId(
  db: ContentDatabase,
  scope: SearchScope,
): Promise<string | undefined> {
  if (scope.kind === 'all') return undefined;
  if (scope.kind === 'category') return scope.categoryId;
  return (await selectSourcesInScope(db, scope).executeTakeFirst())?.categoryId;
}

import { sql } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import type { ChatTables } from '../database/tables/chat';
import type { SearchScope } from '../search/SearchScope';

const THREAD_PAGE_SIZE = 40;

export interface Thread {
  id: string;
  title: string;
  scope: SearchScope;
  updatedAt: number;
}

export type ThreadCursor = Pick<Thread, 'updatedAt' | 'id'>;

type ScopeColumns = Pick<ChatTables['chatThreads'], 'scopeKind' | 'scopeId'>;

export function toScopeColumns(scope: SearchScope): ScopeColumns {
  if (scope.kind === 'all') return { scopeKind: 'all', scopeId: null };
  return { scopeKind: scope.kind, scopeId: scope.kind === 'category' ? scope.categoryId : scope.sourceId };
}

export function isSameScope(first: SearchScope, second: SearchScope): boolean {
  return first.kind === second.kind && toScopeColumns(first).scopeId === toScopeColumns(second).scopeId;
}

function toScope({ scopeKind, scopeId }: ScopeColumns): SearchScope {
  if (scopeKind === 'all') return { kind: 'all' };
  const id = scopeId ?? '';
  return scopeKind === 'category' ? { kind: 'category', categoryId: id } : { kind: 'source', sourceId: id };
}

function selectThreads(db: ContentDatabase) {
  return db.selectFrom('chatThreads').select(['id', 'title', 'scopeKind', 'scopeId', 'updatedAt']);
}

function toThread({ scopeKind, scopeId, ...row }: Omit<Thread, 'scope'> & ScopeColumns): Thread {
  return { ...row, scope: toScope({ scopeKind, scopeId }) };
}

export async function getThread(db: ContentDatabase, threadId: string): Promise<Thread | null> {
  const row = await selectThreads(db).where('id', '=', threadId).executeTakeFirst();
  return row ? toThread(row) : null;
}

/** Lists the most recently used threads first. */
export async function listThreads(db: ContentDatabase, cursor: ThreadCursor | null) {
  let query = selectThreads(db).orderBy('updatedAt', 'desc').orderBy('id', 'desc').limit(THREAD_PAGE_SIZE);
  if (cursor) query = query.where(sql<boolean>`(updatedAt, id) < (${cursor.updatedAt}, ${cursor.id})`);
  const threads = (await query.execute()).map(toThread);
  const nextCursor: ThreadCursor | null = threads[THREAD_PAGE_SIZE - 1] ?? null;
  return { threads, nextCursor };
}

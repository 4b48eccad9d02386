import { sql } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import { getNameKey } from './names';

const PAGE_SIZE = 40;

export type SourceFilter =
  { kind: 'all' } | { kind: 'category'; categoryId: string } | { kind: 'topic'; topic: string };

/** The sort key of the last source of a page. */
export interface SourceCursor {
  updatedAt: number;
  rowId: number;
}

export type SourceSummary = Awaited<ReturnType<typeof listSourceSummaries>>[number];
export type Source = NonNullable<Awaited<ReturnType<typeof getSource>>>;

function selectSummaries(db: ContentDatabase) {
  return db
    .selectFrom('sources')
    .leftJoin('recordings', 'recordings.id', 'sources.recordingId')
    .select([
      'sources.id',
      'sources.kind',
      'sources.title',
      'sources.categoryId',
      'sources.pageCount',
      'sources.textStatus',
      'sources.indexStatus',
      'sources.updatedAt',
      'recordings.durationMs',
    ]);
}

/** Returns the sources that exist, in the order of `sourceIds`. */
export async function listSourceSummaries(db: ContentDatabase, sourceIds: readonly string[]) {
  const rows = await selectSummaries(db).where('sources.id', 'in', sourceIds).execute();
  return rows.sort((first, second) => sourceIds.indexOf(first.id) - sourceIds.indexOf(second.id));
}

/** Returns one page, most recently changed first. */
export async function listSources(
  db: ContentDatabase,
  filter: SourceFilter,
  cursor: SourceCursor | null,
): Promise<{ sources: SourceSummary[]; nextCursor: SourceCursor | null }> {
  // The sort key comes from the table whose index also applies the filter.
  const sortedTable = filter.kind === 'topic' ? 'sourceTopics' : 'sources';
  const updatedAt = sql.ref(`${sortedTable}.updatedAt`);
  const rowId = sql.ref<number>(`${sortedTable}.rowid`);
  let query = selectSummaries(db).select(rowId.as('rowId'));
  if (filter.kind === 'category') query = query.where('sources.categoryId', '=', filter.categoryId);
  if (filter.kind === 'topic') {
    query = query.innerJoin('sourceTopics', (join) =>
      join.onRef('sourceTopics.sourceId', '=', 'sources.id').on('topicKey', '=', getNameKey(filter.topic)),
    );
  }
  if (cursor) {
    query = query.where(sql<boolean>`(${updatedAt}, ${rowId}) < (${cursor.updatedAt}, ${cursor.rowId})`);
  }
  const sources = await query.orderBy(updatedAt, 'desc').orderBy(rowId, 'desc').limit(PAGE_SIZE).execute();
  const last = sources[PAGE_SIZE - 1];
  return { sources, nextCursor: last ? { updatedAt: last.updatedAt, rowId: last.rowId } : null };
}

export async function listSourceIds(db: ContentDatabase, filter: SourceFilter): Promise<string[]> {
  const query =
    filter.kind === 'topic'
      ? db
          .selectFrom('sourceTopics')
          .select('sourceId as id')
          .where('topicKey', '=', getNameKey(filter.topic))
      : db
          .selectFrom('sources')
          .select('id')
          .where((eb) =>
            filter.kind === 'category' ? eb('categoryId', '=', filter.categoryId) : eb.lit(true),
          );
  return (await query.execute()).map(({ id }) => id);
}

/** Returns everything but the body, or null if the source was deleted. */
export async function getSource(db: ContentDatabase, sourceId: string) {
  const row = await selectSummaries(db)
    .select([
      'sources.filePath',
      'sources.recordingId',
      'sources.isPasswordProtected',
      'sources.bodyVersion',
      'sources.createdAt',
    ])
    .where('sources.id', '=', sourceId)
    .executeTakeFirst();
  if (!row) return null;
  const topicRows = await db
    .selectFrom('sourceTopics')
    .select('label')
    .where('sourceId', '=', sourceId)
    .orderBy('sortOrder')
    .execute();
  return {
    ...row,
    isPasswordProtected: row.isPasswordProtected === 1,
    topics: topicRows.map(({ label }) => label),
  };
}

export async function findSourceIdByContentHash(db: ContentDatabase, contentHash: string) {
  const row = await db
    .selectFrom('sources')
    .select('id')
    .where('contentHash', '=', contentHash)
    .executeTakeFirst();
  return row?.id ?? null;
}

/** Returns the topics that most sources share; among equals, the newest first. */
export function listTopics(db: ContentDatabase, limit: number) {
  return db
    .selectFrom('topics')
    .select(['label', 'sourceCount'])
    .orderBy('sourceCount', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(limit)
    .execute();
}

export async function countSources(db: ContentDatabase, filter: SourceFilter): Promise<number> {
  const query =
    filter.kind === 'topic'
      ? db.selectFrom('topics').select('sourceCount').where('topicKey', '=', getNameKey(filter.topic))
      : db
          .selectFrom('categories')
          .select('sourceCount')
          .where((eb) => (filter.kind === 'category' ? eb('id', '=', filter.categoryId) : eb.lit(true)));
  return (await query.execute()).reduce((sum, { sourceCount }) => sum + sourceCount, 0);
}

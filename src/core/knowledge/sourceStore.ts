import type { Insertable, Updateable } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import type { KnowledgeTables } from '../database/tables/knowledge';
import type { SourceText } from './bodyQueries';
import { resolveCategoryId } from './categories';
import { getNameKey } from './names';

// These functions write several tables, so each takes a transaction.

type SourceTable = KnowledgeTables['sources'];

export interface SourceContent extends SourceText {
  topics: string[];
}

export async function replaceTopics(transaction: ContentDatabase, sourceId: string, labels: string[]) {
  await transaction.deleteFrom('sourceTopics').where('sourceId', '=', sourceId).execute();
  if (labels.length === 0) return;
  const updatedAt = transaction.selectFrom('sources').select('updatedAt').where('id', '=', sourceId);
  const rows = labels.map((label, sortOrder) => ({
    sourceId,
    topicKey: getNameKey(label),
    label,
    sortOrder,
    updatedAt,
  }));
  await transaction
    .insertInto('sourceTopics')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function insertSource(
  transaction: ContentDatabase,
  row: Omit<Insertable<SourceTable>, 'categoryId' | 'updatedAt'> & { categoryId?: string },
  { body, anchors, topics }: SourceContent,
): Promise<void> {
  const categoryId = await resolveCategoryId(transaction, row.categoryId);
  await transaction
    .insertInto('sources')
    .values({ ...row, categoryId, updatedAt: row.createdAt })
    .execute();
  await transaction
    .insertInto('sourceBodies')
    .values({ sourceId: row.id, body, anchors: JSON.stringify(anchors) })
    .execute();
  await replaceTopics(transaction, row.id, topics);
}

/** Keeps topics that the user edited. Returns false if the source was deleted. */
export async function replaceSourceContent(
  transaction: ContentDatabase,
  sourceId: string,
  fields: Updateable<SourceTable>,
  { body, anchors, topics }: SourceContent,
): Promise<boolean> {
  const row = await transaction
    .updateTable('sources')
    .set((eb) => ({ ...fields, indexStatus: 'pending', bodyVersion: eb('bodyVersion', '+', 1) }))
    .where('id', '=', sourceId)
    .returning('hasEditedTopics')
    .executeTakeFirst();
  if (!row) return false;
  await transaction
    .updateTable('sourceBodies')
    .set({ body, anchors: JSON.stringify(anchors) })
    .where('sourceId', '=', sourceId)
    .execute();
  if (row.hasEditedTopics === 0) await replaceTopics(transaction, sourceId, topics);
  return true;
}

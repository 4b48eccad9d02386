import { sql } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import type { BodyAnchor } from '../database/tables/knowledge';
import { MAX_EDITABLE_BODY_LENGTH } from './limits';

export interface SourceText {
  body: string;
  anchors: BodyAnchor[];
}

export async function getSourceText(db: ContentDatabase, sourceId: string): Promise<SourceText | null> {
  const row = await db
    .selectFrom('sourceBodies')
    .select(['body', 'anchors'])
    .where('sourceId', '=', sourceId)
    .executeTakeFirst();
  return row ? { body: row.body, anchors: JSON.parse(row.anchors) as BodyAnchor[] } : null;
}

/** Returns the runs of consecutive PDF pages that have no text layer. */
export async function listPageRangesWithoutText(db: ContentDatabase, sourceId: string) {
  const row = await db
    .selectFrom('sources')
    .innerJoin('sourceBodies', 'sourceBodies.sourceId', 'sources.id')
    .select(['pageCount', 'anchors'])
    .where('id', '=', sourceId)
    .executeTakeFirst();
  if (!row?.pageCount) return [];
  const textPageNumbers = (JSON.parse(row.anchors) as BodyAnchor[]).flatMap(
    (anchor) => anchor.pageNumber ?? [],
  );
  return [...textPageNumbers, row.pageCount + 1]
    .map((pageNumber, index) => ({ first: (textPageNumbers[index - 1] ?? 0) + 1, last: pageNumber - 1 }))
    .filter(({ first, last }) => first <= last);
}

export async function isTooLongToEdit(db: ContentDatabase, sourceId: string): Promise<boolean> {
  const row = await db
    .selectFrom('sourceBodies')
    .select('sourceId')
    .where('sourceId', '=', sourceId)
    .where(sql`length(body)`, '>', MAX_EDITABLE_BODY_LENGTH)
    .executeTakeFirst();
  return row !== undefined;
}

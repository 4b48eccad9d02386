import type { Selectable } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import type { ParagraphSegment, RecordingTables } from '../database/tables/recordings';
import { indexNewParagraphs, reindexParagraph } from './search/searchEntries';

// The only writer of `paragraphs`, so that the search index always agrees with it.

export interface Paragraph {
  id: string;
  recordingId: string;
  revision: number;
  index: number;
  startMs: number;
  endMs: number;
  text: string;
  segments: ParagraphSegment[];
  edited: boolean;
  isUnclear: boolean;
}

export type NewParagraph = Omit<Paragraph, 'edited' | 'isUnclear'> &
  Partial<Pick<Paragraph, 'edited' | 'isUnclear'>>;

export type ParagraphFields = Partial<
  Pick<Paragraph, 'text' | 'segments' | 'endMs' | 'edited' | 'isUnclear'>
>;

/** Keeps a statement far below SQLite's limit on bound parameters. */
const INSERT_BATCH_SIZE = 100;

function encodeFlag(flag: boolean | undefined): 0 | 1 | undefined {
  if (flag === undefined) return undefined;
  return flag ? 1 : 0;
}

export function toParagraph(row: Selectable<RecordingTables['paragraphs']>): Paragraph {
  return {
    ...row,
    segments: JSON.parse(row.segments) as ParagraphSegment[],
    edited: row.edited === 1,
    isUnclear: row.isUnclear === 1,
  };
}

export async function insertParagraphs(
  transaction: ContentDatabase,
  paragraphs: readonly NewParagraph[],
): Promise<void> {
  for (let offset = 0; offset < paragraphs.length; offset += INSERT_BATCH_SIZE) {
    const batch = paragraphs.slice(offset, offset + INSERT_BATCH_SIZE);
    const rows = batch.map((paragraph) => ({
      ...paragraph,
      segments: JSON.stringify(paragraph.segments),
      edited: encodeFlag(paragraph.edited ?? false),
      isUnclear: encodeFlag(paragraph.isUnclear ?? false),
    }));
    await transaction.insertInto('paragraphs').values(rows).execute();
    await indexNewParagraphs(transaction, batch);
  }
}

/** Changes the given fields. A paragraph that no longer exists is ignored. */
export async function updateParagraph(
  transaction: ContentDatabase,
  id: string,
  fields: ParagraphFields,
): Promise<void> {
  const paragraph = await transaction
    .updateTable('paragraphs')
    .set({
      ...fields,
      segments: fields.segments && JSON.stringify(fields.segments),
      edited: encodeFlag(fields.edited),
      isUnclear: encodeFlag(fields.isUnclear),
    })
    .where('id', '=', id)
    .returning(['id', 'recordingId', 'text'])
    .executeTakeFirst();
  if (paragraph && fields.text !== undefined) await reindexParagraph(transaction, paragraph);
}

export async function deleteRevision(
  transaction: ContentDatabase,
  recordingId: string,
  revision: number,
): Promise<void> {
  await transaction
    .deleteFrom('paragraphs')
    .where('recordingId', '=', recordingId)
    .where('revision', '=', revision)
    .execute();
}

/** Lists a revision in order. `revision` defaults to the recording's `transcriptRevision`. */
export async function listParagraphs(
  db: ContentDatabase,
  recordingId: string,
  revision?: number,
): Promise<Paragraph[]> {
  const currentRevision = db
    .selectFrom('recordings')
    .select('transcriptRevision')
    .where('id', '=', recordingId);
  const rows = await db
    .selectFrom('paragraphs')
    .selectAll()
    .where('recordingId', '=', recordingId)
    .where('revision', '=', revision ?? currentRevision)
    .orderBy('index')
    .execute();
  return rows.map(toParagraph);
}

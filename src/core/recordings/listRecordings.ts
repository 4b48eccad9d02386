import { sql } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import type { Recording } from './recordingStore';

const PAGE_SIZE = 30;
const PREVIEW_LENGTH = 200;

export interface RecordingSummary extends Recording {
  /** The start of the transcript, or null if it has no paragraph. */
  previewText: string | null;
}

export type RecordingCursor = Pick<Recording, 'createdAt' | 'id'>;

export interface RecordingPage {
  recordings: RecordingSummary[];
  nextCursor: RecordingCursor | null;
}

/** Lists recordings newest first, without the one that is being captured. */
export async function listRecordings(
  db: ContentDatabase,
  cursor: RecordingCursor | null,
): Promise<RecordingPage> {
  let query = db
    .selectFrom('recordings')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('paragraphs')
        .select(sql<string>`substr(text, 1, ${PREVIEW_LENGTH})`.as('text'))
        .whereRef('recordingId', '=', 'recordings.id')
        .whereRef('revision', '=', 'recordings.transcriptRevision')
        .where('isUnclear', '=', 0)
        .orderBy('index')
        .limit(1)
        .as('previewText'),
    )
    .where('audioStatus', '!=', 'capturing')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) query = query.where(sql<boolean>`(createdAt, id) < (${cursor.createdAt}, ${cursor.id})`);

  const rows = await query.execute();
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    recordings: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow ? { createdAt: lastRow.createdAt, id: lastRow.id } : null,
  };
}

export function listRecoveredRecordings(db: ContentDatabase): Promise<Recording[]> {
  return db
    .selectFrom('recordings')
    .selectAll()
    .where(sql<boolean>`isRecovered = 1`)
    .orderBy('createdAt', 'desc')
    .execute();
}

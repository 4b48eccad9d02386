import { sql } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';

/** Two transcriptions time the same sentence within about this much of each other. */
const TIME_TOLERANCE_MS = 2000;

/**
 * Moves each highlight to the paragraph of `revision` at its time: one that holds the quote if there is one,
 * and otherwise the one that overlaps it most. A negative overlap is a distance.
 */
export async function reattachHighlights(
  transaction: ContentDatabase,
  recordingId: string,
  revision: number,
): Promise<void> {
  const highlights = await transaction
    .selectFrom('highlights')
    .select(['id', 'quote', 'startMs', 'endMs'])
    .where('recordingId', '=', recordingId)
    .execute();
  for (const { id, quote, startMs, endMs } of highlights) {
    const overlapMs = sql`min(endMs, ${endMs}) - max(startMs, ${startMs})`;
    const bestParagraphId = transaction
      .selectFrom('paragraphs')
      .select('paragraphs.id')
      .where('paragraphs.recordingId', '=', recordingId)
      .where('revision', '=', revision)
      .orderBy(sql`${overlapMs} > ${-TIME_TOLERANCE_MS} AND instr(text, ${quote}) > 0`, 'desc')
      .orderBy(overlapMs, 'desc')
      .limit(1);
    await transaction
      .updateTable('highlights')
      .set({ paragraphId: bestParagraphId })
      .where('id', '=', id)
      .execute();
  }
}

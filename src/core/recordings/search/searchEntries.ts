import type { ContentDatabase } from '../../database/ContentDatabase';
import { analyzeText } from '../../text/analyzer';

interface IndexedParagraph {
  id: string;
  recordingId: string;
  text: string;
}

// Triggers copy each inserted and deleted entry to the FTS5 index, so an entry is replaced and never updated.

export async function indexTitle(
  transaction: ContentDatabase,
  recordingId: string,
  title: string,
): Promise<void> {
  await transaction
    .deleteFrom('recordingSearchEntries')
    .where('recordingId', '=', recordingId)
    .where('paragraphId', 'is', null)
    .execute();
  await transaction
    .insertInto('recordingSearchEntries')
    .values({ recordingId, terms: analyzeText(title) })
    .execute();
}

export async function indexNewParagraphs(
  transaction: ContentDatabase,
  paragraphs: readonly IndexedParagraph[],
): Promise<void> {
  const entries = paragraphs.map(({ id, recordingId, text }) => ({
    recordingId,
    paragraphId: id,
    terms: analyzeText(text),
  }));
  await transaction.insertInto('recordingSearchEntries').values(entries).execute();
}

export async function reindexParagraph(
  transaction: ContentDatabase,
  paragraph: IndexedParagraph,
): Promise<void> {
  await transaction.deleteFrom('recordingSearchEntries').where('paragraphId', '=', paragraph.id).execute();
  await indexNewParagraphs(transaction, [paragraph]);
}

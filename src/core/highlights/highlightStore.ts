import type { IdGenerator } from '../../ports/IdGenerator';
import type { ContentDatabase } from '../database/ContentDatabase';
import { toParagraph } from '../recordings/paragraphStore';
import { trimRange } from '../text/splitSentences';
import type { TextRange } from '../text/TextRange';
import type { Highlight } from './HighlightService';
import { createQuote, findQuoteRange, type Quote } from './quotes';

export async function listHighlights(db: ContentDatabase, recordingId: string): Promise<Highlight[]> {
  const rows = await db
    .selectFrom('highlights')
    .leftJoin('paragraphs', 'paragraphs.id', 'highlights.paragraphId')
    .selectAll('highlights')
    .select('paragraphs.text')
    .where('highlights.recordingId', '=', recordingId)
    .orderBy('highlights.startMs')
    .orderBy('quoteOffset')
    .execute();
  return rows.map(({ text, quoteOffset, ...highlight }) => {
    const range = findQuoteRange(text ?? '', highlight.quote, quoteOffset);
    return { ...highlight, range, isChanged: range === null };
  });
}

/** Stores the user's highlight in place of an equal one. Returns the recording's id, or null if `range` is blank. */
export async function saveUserHighlight(
  transaction: ContentDatabase,
  { id, paragraphId, range }: { id: string; paragraphId: string; range?: TextRange },
): Promise<string | null> {
  const row = await transaction
    .selectFrom('paragraphs')
    .selectAll()
    .where('id', '=', paragraphId)
    .executeTakeFirstOrThrow(() => new Error(`paragraphId (${paragraphId}) does not exist`));
  const paragraph = toParagraph(row);
  const { recordingId } = paragraph;
  const end = Math.min(range?.end ?? Infinity, paragraph.text.length);
  const quote = createQuote(paragraph, trimRange(paragraph.text, { start: range?.start ?? 0, end }));
  if (quote.quote === '') return null;

  await transaction
    .deleteFrom('highlights')
    .where('paragraphId', '=', paragraphId)
    .where('quote', '=', quote.quote)
    .where('startMs', '=', quote.startMs)
    .execute();
  await transaction
    .insertInto('highlights')
    .values({ ...quote, id, recordingId, origin: 'user' })
    .execute();
  return recordingId;
}

/** Keeps the quotes that are still an exact substring of their paragraph, which may have been edited meanwhile. */
async function verifyQuotes(transaction: ContentDatabase, quotes: readonly Quote[]): Promise<Quote[]> {
  const paragraphIds = quotes.map((quote) => quote.paragraphId);
  const paragraphs = await transaction
    .selectFrom('paragraphs')
    .select(['id', 'text'])
    .where('id', 'in', paragraphIds)
    .execute();
  const textsById = new Map(paragraphs.map(({ id, text }) => [id, text]));
  return quotes.filter(({ paragraphId, quote }) => textsById.get(paragraphId)?.includes(quote));
}

/** Returns the number of verified quotes. If there is none, the earlier highlights stay. */
export async function replaceModelHighlights(
  transaction: ContentDatabase,
  idGenerator: IdGenerator,
  recordingId: string,
  quotes: readonly Quote[],
): Promise<number> {
  const verifiedQuotes = await verifyQuotes(transaction, quotes);
  if (verifiedQuotes.length === 0) return 0;
  await transaction
    .deleteFrom('highlights')
    .where('recordingId', '=', recordingId)
    .where('origin', '=', 'model')
    .execute();

  const userHighlights = await listHighlights(transaction, recordingId);
  const isHighlightedByUser = ({ paragraphId, quote }: Quote) =>
    userHighlights.some(
      (highlight) =>
        highlight.paragraphId === paragraphId && !highlight.isChanged && highlight.quote.includes(quote),
    );
  const rows = verifiedQuotes
    .filter((quote) => !isHighlightedByUser(quote))
    .map((quote) => ({ ...quote, id: idGenerator.createId(), recordingId, origin: 'model' as const }));
  if (rows.length > 0) await transaction.insertInto('highlights').values(rows).execute();
  return verifiedQuotes.length;
}

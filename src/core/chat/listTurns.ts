import type { ContentDatabase } from '../database/ContentDatabase';
import type { Citation, Turn, TurnKey } from './Turn';

interface TurnRange {
  threadId: string;
  /** Exclusive. Null starts at the newest turn. */
  beforeTurnIndex: number | null;
  limit: number;
}

async function listCitations(db: ContentDatabase, messageIds: string[]) {
  const rows = await db
    .selectFrom('citations')
    .leftJoin('sources', 'sources.id', 'citations.sourceId')
    .selectAll('citations')
    .select(['sources.title', 'sources.kind', 'sources.recordingId'])
    .where('messageId', 'in', messageIds)
    .orderBy('number')
    .execute();

  const citationsByMessageId = new Map<string, Citation[]>(messageIds.map((id) => [id, []]));
  for (const { messageId, sourceId, title, kind, recordingId, ...citation } of rows) {
    const source =
      sourceId !== null && title !== null && kind ? { id: sourceId, title, kind, recordingId } : null;
    citationsByMessageId.get(messageId)?.push({ ...citation, source });
  }
  return citationsByMessageId;
}

/** Lists turns, newest first. */
export async function listTurns(
  db: ContentDatabase,
  { threadId, beforeTurnIndex, limit }: TurnRange,
): Promise<Turn[]> {
  const rows = await db
    .selectFrom('chatMessages as answer')
    .innerJoin('chatMessages as question', (join) =>
      join
        .onRef('question.threadId', '=', 'answer.threadId')
        .on('question.role', '=', 'user')
        .onRef('question.turnIndex', '=', 'answer.turnIndex'),
    )
    .select(['answer.id as answerId', 'answer.turnIndex', 'answer.status', 'answer.text as answer'])
    .select('question.text as question')
    .where('answer.threadId', '=', threadId)
    .where('answer.role', '=', 'assistant')
    .where('answer.turnIndex', '<', beforeTurnIndex ?? Number.MAX_SAFE_INTEGER)
    .orderBy('answer.turnIndex', 'desc')
    .limit(limit)
    .execute();
  const citationsByMessageId = await listCitations(
    db,
    rows.map(({ answerId }) => answerId),
  );

  return rows.map((row) => {
    const passages = citationsByMessageId.get(row.answerId) ?? [];
    const isDeclined = row.status === 'nothing_found';
    const citations = isDeclined ? [] : passages;
    return {
      ...row,
      threadId,
      status: row.status ?? 'interrupted',
      citations,
      citedSourceIds: [...new Set(citations.flatMap(({ source }) => source?.id ?? []))],
      closestPassages: isDeclined ? passages.filter(({ source }) => source !== null) : [],
    };
  });
}

export async function getTurn(
  db: ContentDatabase,
  { threadId, turnIndex }: TurnKey,
): Promise<Turn | undefined> {
  const [turn] = await listTurns(db, { threadId, beforeTurnIndex: turnIndex + 1, limit: 1 });
  return turn;
}

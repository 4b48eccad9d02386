import { sql } from 'kysely';

import type { ContentDatabase } from '../../database/ContentDatabase';
import { createSnippet } from '../../text/createSnippet';
import { findMatchRanges } from '../../text/findMatchRanges';
import { buildMatchQuery } from '../../text/matchQuery';
import type { TextRange } from '../../text/TextRange';
import { createYielder } from '../../runtime/yielder';

export const MAX_SEARCH_RESULT_COUNT = 50;

export interface RecordingSearchResult {
  recordingId: string;
  title: string;
  titleMatchRanges: TextRange[];
  createdAt: number;
  durationMs: number;
  matchingParagraphCount: number;
  /** The earliest matching paragraph, or null if only the title matches. */
  firstMatch: { startMs: number; snippet: string; matchRanges: TextRange[] } | null;
}

interface MatchRow {
  recordingId: string;
  title: string;
  createdAt: number;
  durationMs: number;
  matchingParagraphCount: number;
  startMs: number | null;
  text: string | null;
}

async function selectMatchRows(db: ContentDatabase, matchQuery: string): Promise<MatchRow[]> {
  // With min() in the select list, SQLite takes the bare column `paragraphs.id` from the row that has the minimum.
  const { rows } = await sql<MatchRow>`
    SELECT recordings.id AS recordingId, recordings.title, recordings.createdAt, recordings.durationMs,
      count(paragraphs.id) AS matchingParagraphCount, min(paragraphs.startMs) AS startMs,
      (SELECT text FROM paragraphs AS firstMatch WHERE firstMatch.id = paragraphs.id) AS text
    FROM recordingSearchIndex
    CROSS JOIN recordingSearchEntries AS entries INDEXED BY recordingSearchEntryOwners
      ON entries.id = recordingSearchIndex.rowid
    CROSS JOIN recordings ON recordings.id = entries.recordingId
    LEFT JOIN paragraphs INDEXED BY paragraphPositions ON paragraphs.id = entries.paragraphId
    WHERE recordingSearchIndex MATCH ${matchQuery}
      AND recordings.audioStatus != 'capturing'
      AND (entries.paragraphId IS NULL OR paragraphs.revision = recordings.transcriptRevision)
    GROUP BY recordings.id
    ORDER BY count(*) > count(paragraphs.id) DESC, recordings.createdAt DESC
    LIMIT ${MAX_SEARCH_RESULT_COUNT}
  `.execute(db);
  return rows;
}

function describeMatch({ startMs, text, ...recording }: MatchRow, query: string): RecordingSearchResult {
  const titleMatchRanges = findMatchRanges(recording.title, query);
  if (startMs === null || text === null) return { ...recording, titleMatchRanges, firstMatch: null };
  const { snippet, matchRanges } = createSnippet(text, query);
  return { ...recording, titleMatchRanges, firstMatch: { startMs, snippet, matchRanges } };
}

/** Searches titles and current transcripts. Recordings whose title matches come first, then the newest. */
export async function searchRecordings(db: ContentDatabase, query: string): Promise<RecordingSearchResult[]> {
  const matchQuery = buildMatchQuery(query);
  if (matchQuery === null) return [];
  const yieldToEventLoop = createYielder();
  const results: RecordingSearchResult[] = [];
  for (const row of await selectMatchRows(db, matchQuery)) {
    results.push(describeMatch(row, query));
    await yieldToEventLoop();
  }
  return results;
}

import type { Kysely } from 'kysely';

import type { ChatTables } from './tables/chat';
import type { HighlightTables } from './tables/highlights';
import type { KnowledgeTables } from './tables/knowledge';
import type { RecordingTables } from './tables/recordings';
import type { SearchTables } from './tables/search';
import type { TranscriptionTables } from './tables/transcription';
import type { TranscriptTables } from './tables/transcripts';
import type { TranslationTables } from './tables/translation';

export type ContentTables = ChatTables &
  HighlightTables &
  KnowledgeTables &
  RecordingTables &
  SearchTables &
  TranscriptionTables &
  TranscriptTables &
  TranslationTables;

/** The database or a transaction on it. */
export type ContentDatabase = Kysely<ContentTables>;

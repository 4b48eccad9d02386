import type { Atom } from 'jotai/vanilla';

import type { HighlightOrigin } from '../database/tables/highlights';
import type { Outcome } from '../runtime/outcome';
import type { TextRange } from '../text/TextRange';

export interface Highlight {
  id: string;
  recordingId: string;
  /** Null after a new transcription that produced no paragraph. */
  paragraphId: string | null;
  quote: string;
  startMs: number;
  endMs: number;
  origin: HighlightOrigin;
  /** The quote no longer appears word for word in the paragraph. */
  isChanged: boolean;
  /** Null if `isChanged`. */
  range: TextRange | null;
}

type GenerationFailureCode =
  'model_missing' | 'no_highlights_found' | 'highlights_failed' | 'insufficient_storage' | 'cancelled';

export interface HighlightService {
  /** The finished fraction, from 0 to 1, by the id of each recording whose highlights are being generated. */
  progressAtom: Atom<Readonly<Record<string, number>>>;
  /**
   * Replaces the model's highlights and keeps the user's. Resolves with the number picked. A failure changes
   * nothing. `cancelled` needs no message. A second call for the same recording joins the first.
   */
  generate(recordingId: string): Promise<Outcome<number, GenerationFailureCode>>;
  cancel(recordingId: string): void;
  /** In time order. Changes with the topic `highlights`, which also follows every `transcript` event. */
  list(recordingId: string): Promise<Highlight[]>;
  /** Highlights `range` of the saved paragraph, or all of it. Adding the same quote twice keeps one. */
  add(selection: { paragraphId: string; range?: TextRange }): Promise<Outcome<undefined, 'empty_selection'>>;
  remove(highlightId: string): Promise<void>;
}

import { analyzeText } from '../../text/analyzer';
import { splitSentences } from '../../text/splitSentences';
import { CHUNKING } from '../retrievalParameters';

/** Returns the index terms of `text` with a space on both sides of each, so that a substring can mark a word's edge. */
export function analyzeLine(text: string): string {
  return ` ${analyzeText(text)} `;
}

/** Returns the `chunkIndex.terms` value of a chunk: one line per sentence. */
export function analyzeChunk(text: string): string {
  return splitSentences(text, CHUNKING.maxSentenceLength)
    .map(({ start, end }) => analyzeLine(text.slice(start, end)))
    .join('\n');
}

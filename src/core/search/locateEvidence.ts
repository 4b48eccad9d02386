import { splitSentences } from '../text/splitSentences';
import { analyzeLine } from './indexing/analyzeChunk';
import { listQueryTerms, matchTerm } from './keywords/queryTerms';
import type { Passage } from './Passage';
import { CHUNKING } from './retrievalParameters';

interface Evidence {
  excerpt: string;
  /** Offsets in the source's body. */
  startOffset: number;
  endOffset: number;
  startMs: number | null;
}

/** Returns the sentence of `passage` that best matches `claimText`, or its first sentence if none does. */
export function locateEvidence(passage: Passage, claimText: string): Evidence {
  const sentences = splitSentences(passage.text, CHUNKING.maxSentenceLength);
  const lines = sentences.map(({ start, end }) => analyzeLine(passage.text.slice(start, end)));
  const scores = lines.map(() => 0);
  for (const term of listQueryTerms(claimText)) {
    const matches = lines.map((line) => matchTerm(term, line));
    // A term that many sentences hold says little about which one is meant.
    const matchSum = Math.max(
      1,
      matches.reduce((sum, match) => sum + match, 0),
    );
    matches.forEach((match, index) => (scores[index]! += (match * term.lengthFactor) / matchSum));
  }

  const { start, end } = sentences[scores.indexOf(Math.max(...scores))] ?? { start: 0, end: 0 };
  const startOffset = passage.startOffset + start;
  const anchor = passage.timeAnchors.filter(({ offset }) => offset <= startOffset).pop();
  return {
    excerpt: passage.text.slice(start, end),
    startOffset,
    endOffset: passage.startOffset + end,
    startMs: anchor?.startMs ?? passage.startMs,
  };
}

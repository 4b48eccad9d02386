import type { Passage } from '../search/Passage';
import { analyzeText } from '../text/analyzer';
import { removeUnfinishedMarker, validateCitations } from './citationMarkers';
import { DECLINE_TOKEN } from './prompts';
import type { CitedText } from './Turn';

// Models also write "NO ANSWER", escape the underscore, or add emphasis.
const DECLINE_PATTERN = /[*`]*NO\\?[_ ]ANSWER[*`.。]*/g;
const STARTS_WITH_DECLINE = /^[\s*`]*(?:NO\\?[_ ]ANSWER|no[_ ]answer\W*$|No[_ ][Aa]nswer\W*$)/;

/** An uncited answer is attributed to a passage that holds at least this share of its terms. */
const MIN_ATTRIBUTION_OVERLAP = 0.6;

/** Returns the passage that holds the largest share of the terms of `text`. */
export function findBestOverlap(text: string, passages: readonly Passage[]) {
  const terms = [...new Set(analyzeText(text).split(' '))];
  const overlaps = passages.map((passage) => {
    const passageTerms = new Set(analyzeText(passage.text).split(' '));
    return { passage, overlap: terms.filter((term) => passageTerms.has(term)).length / terms.length };
  });
  return overlaps.sort((a, b) => b.overlap - a.overlap)[0];
}

/** Returns what can be shown of an unfinished output: no cut marker, and no part of the decline token. */
export function parsePartialOutput(output: string, passages: readonly Passage[], firstNumber = 1): CitedText {
  if (DECLINE_TOKEN.startsWith(output.trim()) || STARTS_WITH_DECLINE.test(output)) {
    return { text: '', passages: [] };
  }
  return validateCitations(
    removeUnfinishedMarker(output.replace(DECLINE_PATTERN, '')),
    passages,
    firstNumber,
  );
}

/** Returns null if the model declined. Small models often omit markers, so an uncited answer is attributed. */
export function parseOutput(output: string, passages: readonly Passage[], firstNumber = 1): CitedText | null {
  if (STARTS_WITH_DECLINE.test(output)) return null;
  const outputWithoutToken = output.replace(DECLINE_PATTERN, '');
  const answer = validateCitations(outputWithoutToken, passages, firstNumber);
  if (answer.passages.length > 0) return answer;
  if (outputWithoutToken !== output) return null;

  const best = answer.text ? findBestOverlap(answer.text, passages) : undefined;
  if (!best || best.overlap < MIN_ATTRIBUTION_OVERLAP) return answer;
  return { text: `${answer.text} [${firstNumber}]`, passages: [best.passage] };
}

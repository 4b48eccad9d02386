import { estimateTokenCount } from '../text/estimateTokenCount';
import { findBreakOffset } from '../text/findBreakOffset';
import type { Passage } from './Passage';
import { SELECTION } from './retrievalParameters';

function countPassageTokens({ sourceTitle, text }: Passage): number {
  return estimateTokenCount(sourceTitle) + estimateTokenCount(text) + SELECTION.passageOverheadTokenCount;
}

/** Drops the end of `passage` until it fits. Returns nothing if its title alone is over the budget. */
function shortenPassage(passage: Passage, tokenBudget: number): Passage[] {
  if (countPassageTokens(passage) <= tokenBudget) return [passage];
  if (passage.text.length < 10) return [];
  const text = passage.text.slice(0, findBreakOffset(passage.text, 0, Math.floor(passage.text.length * 0.9)));
  return shortenPassage({ ...passage, text, endOffset: passage.startOffset + text.length }, tokenBudget);
}

/**
 * Takes whole passages in order, skipping those that repeat another or do not fit. Only the best passage is ever
 * shortened, when it exceeds the budget alone.
 */
export function fitTokenBudget(passages: readonly Passage[], tokenBudget: number): Passage[] {
  const [bestPassage, ...otherPassages] = passages;
  if (!bestPassage) return [];
  const selectedPassages: Passage[] = [];
  let remainingTokenCount = tokenBudget;
  for (const passage of [...shortenPassage(bestPassage, tokenBudget), ...otherPassages]) {
    const tokenCount = countPassageTokens(passage);
    if (tokenCount > remainingTokenCount || selectedPassages.some(({ text }) => text === passage.text))
      continue;
    selectedPassages.push(passage);
    remainingTokenCount -= tokenCount;
  }
  return selectedPassages.slice(0, SELECTION.maxPassageCount);
}

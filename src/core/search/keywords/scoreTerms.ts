import { KEYWORDS } from '../retrievalParameters';
import type { QueryTerm } from './queryTerms';

function matchTerm({ grams }: QueryTerm, analyzedText: string): number {
  let matchCount = 0;
  for (const gram of grams) if (analyzedText.includes(gram)) matchCount++;
  return (matchCount / grams.length) ** 2;
}

/** Returns the weight of the terms that `analyzedText` holds. A partly matched term counts in part. */
export function sumMatchedWeight(terms: readonly QueryTerm[], analyzedText: string): number {
  return terms.reduce((sum, term) => sum + term.weight * matchTerm(term, analyzedText), 0);
}

/** Returns how much of the question a chunk covers, from 0 to 1. Terms in one sentence count more than scattered ones. */
export function scoreChunk(terms: readonly QueryTerm[], chunkTerms: string, titleTerms: string): number {
  const totalWeight = terms.reduce((sum, { weight }) => sum + weight, 0);
  if (totalWeight === 0) return 0;
  const chunkWeight = sumMatchedWeight(terms, `${titleTerms}\n${chunkTerms}`);
  const sentenceWeight = Math.max(...chunkTerms.split('\n').map((line) => sumMatchedWeight(terms, line)));
  return (
    (KEYWORDS.sentenceWeight * sentenceWeight + (1 - KEYWORDS.sentenceWeight) * chunkWeight) / totalWeight
  );
}

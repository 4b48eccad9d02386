const MAX_NGRAM_LENGTH = 6;
/** chrF weights recall this many times as much as precision. */
const RECALL_WEIGHT = 2;

export interface TextPair {
  hypothesis: string;
  reference: string;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function listWords(text: string): string[] {
  return normalizeText(text).match(/\S+/g) ?? [];
}

function computeEditDistance(source: string[], target: string[]): number {
  let previousRow = [...Array(target.length + 1).keys()];
  for (const [sourceIndex, sourceWord] of source.entries()) {
    const row = [sourceIndex + 1];
    for (const [index, targetWord] of target.entries()) {
      const substitutionCost = previousRow[index]! + Number(sourceWord !== targetWord);
      row.push(Math.min(substitutionCost, previousRow[index + 1]! + 1, row[index]! + 1));
    }
    previousRow = row;
  }
  return previousRow.at(-1)!;
}

/** Word edits over reference words, ignoring case and punctuation. */
export function computeWordErrorRate(pairs: readonly TextPair[]): number {
  let editCount = 0;
  let wordCount = 0;
  for (const { hypothesis, reference } of pairs) {
    editCount += computeEditDistance(listWords(hypothesis), listWords(reference));
    wordCount += listWords(reference).length;
  }
  return editCount / wordCount;
}

/** Ignores case and punctuation. Spaces count, except next to a Chinese character. */
export function containsAnswer(text: string, answer: string): boolean {
  const separateWords = (value: string) =>
    ` ${listWords(value.replace(/\p{Script=Han}/gu, ' $& ')).join(' ')} `;
  return separateWords(text).includes(separateWords(answer));
}

function listNgrams(text: string, length: number): string[] {
  const characters = [...text.replace(/\s/g, '')];
  return characters.slice(length - 1).map((_, index) => characters.slice(index, index + length).join(''));
}

function countMatches(hypothesisNgrams: string[], referenceNgrams: string[]): number {
  const remainingCounts = new Map<string, number>();
  referenceNgrams.forEach((ngram) => remainingCounts.set(ngram, (remainingCounts.get(ngram) ?? 0) + 1));
  return hypothesisNgrams.filter((ngram) => {
    const remainingCount = remainingCounts.get(ngram) ?? 0;
    remainingCounts.set(ngram, remainingCount - 1);
    return remainingCount > 0;
  }).length;
}

/** The corpus-level character n-gram F-score of Popović (2015), from 0 to 100. White space is ignored. */
export function computeChrf(pairs: readonly TextPair[]): number {
  let precision = 0;
  let recall = 0;
  for (let length = 1; length <= MAX_NGRAM_LENGTH; length++) {
    const counts = { match: 0, hypothesis: 0, reference: 0 };
    for (const pair of pairs) {
      const hypothesisNgrams = listNgrams(pair.hypothesis, length);
      const referenceNgrams = listNgrams(pair.reference, length);
      counts.match += countMatches(hypothesisNgrams, referenceNgrams);
      counts.hypothesis += hypothesisNgrams.length;
      counts.reference += referenceNgrams.length;
    }
    if (counts.match === 0) break;
    precision += counts.match / counts.hypothesis / MAX_NGRAM_LENGTH;
    recall += counts.match / counts.reference / MAX_NGRAM_LENGTH;
  }
  const squaredWeight = RECALL_WEIGHT ** 2;
  return recall === 0
    ? 0
    : (100 * (1 + squaredWeight) * precision * recall) / (squaredWeight * precision + recall);
}

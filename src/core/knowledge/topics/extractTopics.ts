import { createYielder } from '../../runtime/yielder';
import { HAN_CLAUSE_LENGTH, hasUnspacedScript, listCandidates } from './listCandidates';

const TOPIC_COUNT = 5;
const TITLE_BOOST = 2;
/** A phrase that scores below this share of the best one is noise. */
const MIN_RELATIVE_SCORE = 0.15;
const RANKED_PHRASE_COUNT = 200;
const FRAGMENT_RATIO = 0.7;
const SAMPLE_LENGTH = 600;
/** A script without spaces gives several candidates for each character. */
const UNSPACED_SAMPLE_LENGTH = 150;
const MAX_SAMPLE_COUNT = 40;
/** Words that share this many leading characters are treated as forms of one word. */
const STEM_LENGTH = 6;

const HAN_START = /^\p{sc=Han}/u;

interface Phrase {
  label: string;
  occurrenceCount: number;
  score: number;
}

/** Returns evenly spaced parts of `body`, so that the cost is bounded. Parts end at word boundaries. */
function sampleBody(body: string): string[] {
  const sampleLength = hasUnspacedScript(body.slice(0, SAMPLE_LENGTH))
    ? UNSPACED_SAMPLE_LENGTH
    : SAMPLE_LENGTH;
  const stride = Math.max(sampleLength, Math.ceil(body.length / MAX_SAMPLE_COUNT));
  const findBoundary = (offset: number) =>
    offset === 0 ? 0 : offset + Math.max(0, body.slice(offset, offset + 40).search(/[\s\p{P}]|$/u));
  return Array.from({ length: Math.ceil(body.length / stride) }, (_, index) =>
    body.slice(findBoundary(index * stride), findBoundary(index * stride + sampleLength)),
  );
}

function listStems(label: string): string[] {
  if (HAN_START.test(label))
    return Array.from(label.slice(1), (character, index) => label.charAt(index) + character);
  return label
    .toLowerCase()
    .split(' ')
    .map((word) => word.slice(0, STEM_LENGTH));
}

function isOverlapping(first: string, second: string): boolean {
  const containsStemOf = (text: string, label: string) =>
    listStems(label).some((stem) => text.toLowerCase().includes(stem));
  return containsStemOf(first, second) || containsStemOf(second, first);
}

/** True for a phrase that mostly occurs inside a longer one, such as an n-gram that cuts through a word. */
function isFragment({ label, occurrenceCount }: Phrase, phrases: Phrase[]): boolean {
  if (label.length === HAN_CLAUSE_LENGTH && HAN_START.test(label)) return true;
  return phrases.some(
    (other) =>
      other.label.length > label.length &&
      other.occurrenceCount >= occurrenceCount * FRAGMENT_RATIO &&
      other.label.includes(label),
  );
}

function selectTopics(phrases: Phrase[]): string[] {
  const rankedPhrases = phrases
    .sort((first, second) => second.score - first.score)
    .slice(0, RANKED_PHRASE_COUNT);
  const minScore = (rankedPhrases[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  const labels: string[] = [];
  for (const phrase of rankedPhrases) {
    const { label, score } = phrase;
    if (labels.length === TOPIC_COUNT || score < minScore) break;
    if (isFragment(phrase, rankedPhrases)) continue;
    if (!labels.some((selected) => isOverlapping(selected, label))) labels.push(label);
  }
  return labels.map((label) => label.replace(/^\p{Ll}(?!\p{Lu})/u, (initial) => initial.toUpperCase()));
}

/** Returns up to five key phrases, best first: those that occur twice in the body, or in both title and body. */
export async function extractTopics(title: string, body: string): Promise<string[]> {
  const yieldToEventLoop = createYielder();
  const titleKeys = new Set(
    listCandidates(title.slice(0, SAMPLE_LENGTH)).map(({ phrase }) => phrase.toLowerCase()),
  );
  const phrasesByKey = new Map<string, Phrase>();
  const eligiblePhrases = new Set<Phrase>();
  for (const sample of sampleBody(body)) {
    for (const candidate of listCandidates(sample)) {
      const key = candidate.phrase.toLowerCase();
      const phrase = phrasesByKey.get(key) ?? { label: candidate.phrase, occurrenceCount: 0, score: 0 };
      phrasesByKey.set(key, phrase);
      // A phrase that ever occurs in lower case is no proper name.
      if (candidate.phrase === key) phrase.label = key;
      phrase.occurrenceCount += 1;
      phrase.score += candidate.weight * (titleKeys.has(key) ? TITLE_BOOST : 1);
      if (phrase.occurrenceCount > 1 || titleKeys.has(key)) eligiblePhrases.add(phrase);
    }
    await yieldToEventLoop();
  }
  return selectTopics([...eligiblePhrases]);
}

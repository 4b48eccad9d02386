import { createYielder } from '../runtime/yielder';
import { estimateTokenCount } from '../text/estimateTokenCount';
import { splitSentences } from '../text/splitSentences';
import { createQuote, type Quote, type QuotedParagraph } from './quotes';

/** About five minutes of speech. A small model attends poorly to a longer list. */
const SECTION_TOKEN_COUNT = 1200;
const NUMBERING_TOKEN_COUNT = 5;
/** Shorter sentences, such as "Okay.", are not candidates. */
const MIN_SENTENCE_TOKEN_COUNT = 5;
const MAX_QUOTE_LENGTH = 400;

const TARGET_HIGHLIGHT_COUNT = 12;
const MAX_PICKS_PER_SECTION = 5;
const MIN_SENTENCES_PER_PICK = 4;

export interface Section {
  sentences: Quote[];
  /** At least 1, so that the highlights cover the whole recording. */
  pickCount: number;
}

async function listCandidates(paragraphs: readonly QuotedParagraph[]) {
  const yieldToEventLoop = createYielder();
  const candidates: { sentence: Quote; tokenCount: number }[] = [];
  for (const paragraph of paragraphs) {
    for (const range of splitSentences(paragraph.text, MAX_QUOTE_LENGTH)) {
      const sentence = createQuote(paragraph, range);
      const tokenCount = estimateTokenCount(sentence.quote);
      if (tokenCount < MIN_SENTENCE_TOKEN_COUNT) continue;
      candidates.push({ sentence, tokenCount: tokenCount + NUMBERING_TOKEN_COUNT });
    }
    await yieldToEventLoop();
  }
  return candidates;
}

/** Divides the transcript's sentences into consecutive sections of about equal size. */
export async function buildSections(paragraphs: readonly QuotedParagraph[]): Promise<Section[]> {
  const candidates = await listCandidates(paragraphs);
  const totalTokenCount = candidates.reduce((sum, candidate) => sum + candidate.tokenCount, 0);
  const sectionCount = Math.ceil(totalTokenCount / SECTION_TOKEN_COUNT);
  const sentenceGroups = Array.from({ length: sectionCount }, (): Quote[] => []);
  let tokenOffset = 0;
  for (const { sentence, tokenCount } of candidates) {
    sentenceGroups[Math.floor((tokenOffset * sectionCount) / totalTokenCount)]!.push(sentence);
    tokenOffset += tokenCount;
  }
  const maxPickCount = Math.min(MAX_PICKS_PER_SECTION, Math.ceil(TARGET_HIGHLIGHT_COUNT / sectionCount));
  return sentenceGroups.map((sentences) => ({
    sentences,
    pickCount: Math.min(maxPickCount, Math.ceil(sentences.length / MIN_SENTENCES_PER_PICK)),
  }));
}

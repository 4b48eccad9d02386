import type { InferenceScheduler } from '../models/InferenceScheduler';
import { createYielder } from '../runtime/yielder';
import type { Passage } from '../search/Passage';
import { estimateTokenCount } from '../text/estimateTokenCount';
import { splitSentences } from '../text/splitSentences';
import type { ActiveAnswer } from './activeAnswers';
import { escapeMarkers } from './citationMarkers';
import { completePrompt } from './completePrompt';
import {
  MAX_SECTION_SUMMARY_TOKEN_COUNT,
  MAX_SUMMARY_SECTION_COUNT,
  SUMMARY_SECTION_TOKEN_BUDGET,
} from './limits';
import { findBestOverlap, parseOutput, parsePartialOutput } from './parseOutput';
import type { CitedText, GeneratedAnswer } from './Turn';

const MAX_QUOTE_LENGTH = 300;

interface SummaryOptions {
  question: string;
  /** All passages of the source, in order. */
  passages: readonly Passage[];
  activeAnswer: ActiveAnswer;
  signal: AbortSignal;
}

async function splitIntoSections(passages: readonly Passage[]): Promise<Passage[][]> {
  const yieldToEventLoop = createYielder();
  const sections: Passage[][] = [];
  let freeTokenCount = 0;
  for (const passage of passages) {
    const tokenCount = estimateTokenCount(passage.sourceTitle + passage.text);
    if (tokenCount > freeTokenCount) {
      sections.push([]);
      freeTokenCount = SUMMARY_SECTION_TOKEN_BUDGET;
    }
    sections.at(-1)?.push(passage);
    freeTokenCount -= tokenCount;
    await yieldToEventLoop();
  }
  return sections;
}

function appendParagraph(summary: CitedText, paragraph: CitedText): CitedText {
  return {
    text: [summary.text, paragraph.text].filter(Boolean).join('\n\n'),
    passages: [...summary.passages, ...paragraph.passages],
  };
}

function quoteFirstSentence(text: string): string {
  const [sentence] = splitSentences(text, MAX_QUOTE_LENGTH);
  return `> ${escapeMarkers(text.slice(sentence?.start, sentence?.end)).replace(/\s+/g, ' ')}`;
}

/** Every section gets a cited paragraph. Where the model wrote none, its first sentence is quoted. */
function parseSectionSummary(output: string, passages: readonly Passage[], firstNumber: number): CitedText {
  const paragraph = parseOutput(output, passages, firstNumber);
  if (paragraph && paragraph.passages.length > 0) return paragraph;
  const text = paragraph?.text || quoteFirstSentence(passages[0]?.text ?? '');
  const best = findBestOverlap(text, passages);
  return { text: `${text} [${firstNumber}]`, passages: best ? [best.passage] : [] };
}

/** Writes one paragraph per section, so that every passage of the source is in exactly one prompt. */
export async function summarizeSource(
  inference: InferenceScheduler,
  { question, passages, activeAnswer, signal }: SummaryOptions,
): Promise<GeneratedAnswer> {
  const sections = await splitIntoSections(passages);
  if (sections.length === 0) return { status: 'nothing_found', text: '', passages: [] };
  if (sections.length > MAX_SUMMARY_SECTION_COUNT)
    return { status: 'source_too_long', text: '', passages: [] };

  let summary: CitedText = { text: '', passages: [] };
  for (const [index, section] of sections.entries()) {
    const earlierParagraphs = summary;
    const firstNumber = summary.passages.length + 1;
    activeAnswer.setProgress({
      phase: 'reading',
      passages: section,
      section: { number: index + 1, count: sections.length },
    });
    const { output, promptPassages } = await completePrompt(inference, {
      loadContent: async () => ({ task: 'summarizeSection', question, passages: section, history: [] }),
      maxTokenCount: MAX_SECTION_SUMMARY_TOKEN_COUNT,
      activeAnswer,
      signal,
      parsePartial: (partialOutput, fittedPassages) =>
        appendParagraph(earlierParagraphs, parsePartialOutput(partialOutput, fittedPassages, firstNumber)),
    });
    summary = appendParagraph(summary, parseSectionSummary(output, promptPassages, firstNumber));
    // The token estimate can be low. Passages that did not fit become the next section.
    if (promptPassages.length < section.length)
      sections.splice(index + 1, 0, section.slice(promptPassages.length));
  }
  return { ...summary, status: 'answered' };
}

import { CHAT_SYSTEM_PROMPT, DECLINE_TOKEN, TASK_INSTRUCTIONS } from '../../../src/core/chat/prompts';
import { analyzeText } from '../../../src/core/text/analyzer';
import { splitSentences } from '../../../src/core/text/splitSentences';
import type { CompletionRequest } from '../../../src/ports/LanguageModel';

const MAX_SENTENCE_LENGTH = 300;
/** Skips headings and greetings. */
const MIN_SUMMARY_SENTENCE_LENGTH = 60;
const STEM_LENGTH = 5;
const NO_MODEL_ANSWER = 'No language model is loaded in this preview, so only your sources can be quoted.';
const STOP_WORDS = new Set(
  `a about after an and any are as at be by can did do does for from has have how i in is it me much many my of on or
  really s say says source sources that the their there they this to was we were what when where which who why will with
  you`.split(/\s+/),
);

interface Sentence {
  passageNumber: number;
  title: string;
  text: string;
}

function readSection(prompt: string, tag: string): string {
  return new RegExp(`<${tag}>\\n([^]*?)\\n</${tag}>`).exec(prompt)?.[1] ?? '';
}

function listSentences(prompt: string): Sentence[] {
  const passages = readSection(prompt, 'passages')
    .split(/^\[\d+\] /m)
    .slice(1);
  return passages.flatMap((passage, index) => {
    const [title = '', ...lines] = passage.split('\n');
    const body = lines.filter((line) => !line.startsWith('#')).join('\n');
    return splitSentences(body, MAX_SENTENCE_LENGTH).map(({ start, end }) => ({
      passageNumber: index + 1,
      title,
      text: body
        .slice(start, end)
        .replace(/^[-*] /, '')
        .replace(/\s+/g, ' '),
    }));
  });
}

function listStems(text: string): Set<string> {
  const terms = analyzeText(text).split(' ');
  return new Set(
    terms.filter((term) => term && !STOP_WORDS.has(term)).map((term) => term.slice(0, STEM_LENGTH)),
  );
}

function takeFirstPerPassage(sentences: Sentence[]): Sentence[] {
  return sentences.filter(
    (sentence) =>
      sentences.find(({ passageNumber }) => passageNumber === sentence.passageNumber) === sentence,
  );
}

/** Returns the best sentence of up to two passages. A match in the title counts a third. */
function findMatches(sentences: Sentence[], question: string): Sentence[] {
  const questionStems = listStems(question);
  const countMatches = (text: string) =>
    [...listStems(text)].filter((stem) => questionStems.has(stem)).length;
  const ranked = sentences
    .map((sentence) => ({
      ...sentence,
      score: countMatches(sentence.text) + countMatches(sentence.title) / 3,
    }))
    .sort((a, b) => b.score - a.score);
  const minScore = (ranked[0]?.score ?? 0) * 0.6;
  return takeFirstPerPassage(ranked.filter(({ score }) => score > 0 && score >= minScore)).slice(0, 2);
}

function citeSentences(sentences: Sentence[]): string {
  return sentences
    .map(({ text, passageNumber }) => text.replace(/[.!?。]?$/, ` [${passageNumber}]$&`))
    .join(' ');
}

/** Answers by quoting the sentences of the prompt's passages that share words with the question. */
export function answerQuestion({ messages: [system, user] }: CompletionRequest): string | null {
  if (system?.text !== CHAT_SYSTEM_PROMPT || !user) return null;
  const sentences = listSentences(user.text);
  if (user.text.endsWith(TASK_INSTRUCTIONS.summarizeSection)) {
    const longSentences = sentences.filter(({ text }) => text.length >= MIN_SUMMARY_SENTENCE_LENGTH);
    return citeSentences(
      takeFirstPerPassage(longSentences.length > 0 ? longSentences : sentences).slice(0, 4),
    );
  }

  const question = readSection(user.text, 'question');
  // A question such as "Why is that?" has no term of its own, and continues the previous one.
  const previousQuestion =
    readSection(user.text, 'earlier_turns')
      .match(/(?<=^Q: ).*/gm)
      ?.at(-1) ?? '';
  const matches = findMatches(sentences, listStems(question).size > 0 ? question : previousQuestion);
  if (matches.length > 0) return citeSentences(matches);
  return user.text.endsWith(TASK_INSTRUCTIONS.answerAnyway) ? NO_MODEL_ANSWER : DECLINE_TOKEN;
}

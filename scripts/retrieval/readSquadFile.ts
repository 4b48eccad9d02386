import { readFile } from 'node:fs/promises';

import { type } from 'arktype';

import type { TextRange } from '../../src/core/text/TextRange';

const PARAGRAPH_SEPARATOR = '\n\n';

const squadParagraph = type({
  context: 'string',
  qas: type({
    question: 'string',
    answers: type({ text: 'string', answer_start: 'number.integer' }).array(),
  }).array(),
});
const parseSquad = type('string.json.parse').to({
  data: type({ 'title?': 'string', paragraphs: squadParagraph.array() }).array(),
});

export interface LabelledQuestion {
  text: string;
  /** Ranges in the article's body. */
  answers: TextRange[];
}

export interface Article {
  title: string;
  body: string;
  questions: LabelledQuestion[];
}

/** SQuAD counts code points, and JavaScript counts UTF-16 code units. */
function toCodeUnitOffset(text: string, codePointOffset: number): number {
  return [...text].slice(0, codePointOffset).join('').length;
}

function toArticle(title: string, paragraphs: (typeof squadParagraph.infer)[]): Article {
  let paragraphOffset = 0;
  const questions = paragraphs.flatMap(({ context, qas }) => {
    const offset = paragraphOffset;
    paragraphOffset += context.length + PARAGRAPH_SEPARATOR.length;
    return qas.map(({ question, answers }) => ({
      text: question,
      answers: answers.map(({ text, answer_start: answerStart }) => {
        const start = offset + toCodeUnitOffset(context, answerStart);
        return { start, end: start + text.length };
      }),
    }));
  });
  return {
    title,
    body: paragraphs.map(({ context }) => context).join(PARAGRAPH_SEPARATOR),
    questions: questions.filter(({ answers }) => answers.length > 0),
  };
}

/** Reads a SQuAD 1.1 or 2.0 file. Questions without an answer are left out. */
export async function readSquadFile(filePath: string): Promise<Article[]> {
  const squad = parseSquad((await readFile(filePath, 'utf8')).replace(/^\ufeff/, ''));
  if (squad instanceof type.errors) {
    throw new Error(`filePath (${filePath}) is not in SQuAD format: ${squad.summary.slice(0, 300)}`);
  }
  return squad.data.map(({ title, paragraphs }, index) =>
    toArticle(title?.replaceAll('_', ' ').trim() || `Article ${index + 1}`, paragraphs),
  );
}

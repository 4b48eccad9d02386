import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../../test/support/temporaryFiles';
import { measureRetrieval } from './measureRetrieval';
import { readSquadFile } from './readSquadFile';

function writeJsonFile(content) {
  const filePath = path.join(createTemporaryDirectory(), 'questions.json');
  writeFileSync(filePath, JSON.stringify(content));
  return filePath;
}

const createParagraph = (context, question, text, answerStart) => ({
  context,
  qas: [{ question, answers: [{ text, answer_start: answerStart }] }],
});

test('converts an answer position in code points to a range of the article', async () => {
  const paragraphs = [
    { context: 'First.', qas: [] },
    createParagraph('😀 Zebras graze.', 'Who?', 'Zebras', 2),
  ];

  const [{ body, questions }] = await readSquadFile(writeJsonFile({ data: [{ paragraphs }] }));

  const [{ start, end }] = questions[0].answers;
  expect(body.slice(start, end)).toBe('Zebras');
});

test('names a file that is not in SQuAD format', async () => {
  await expect(readSquadFile(writeJsonFile({ rows: [] }))).rejects.toThrow(
    /questions\.json\) is not in SQuAD format/,
  );
});

test('the same words in another article are not a hit', async () => {
  const data = [
    { title: 'One', paragraphs: [createParagraph('Zebras graze.', 'What do zebras do?', 'graze', 7)] },
    { title: 'Two', paragraphs: [createParagraph('Horses graze.', 'What do zebras do?', 'graze', 7)] },
  ];

  const figures = await measureRetrieval(await readSquadFile(writeJsonFile({ data })));

  expect(figures.recallAt1).toBe(0.5);
});

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTestServices } from '../../test/support/createTestServices';
import { createTemporaryDirectory } from '../../test/support/temporaryFiles';
import { createSound } from '../../test/support/transcription';
import { evaluateAnswers } from './evaluateAnswers';
import { evaluateSpeech } from './evaluateSpeech';
import { evaluateTranslation } from './evaluateTranslation';

const BUDGET_ARTICLE = {
  title: 'Budget',
  body: 'The budget is 400 euros.',
  questions: [{ text: 'What is the budget?', answers: [{ start: 14, end: 23 }] }],
};

function createCorpus(sentencesByFileName) {
  const dataDirectory = createTemporaryDirectory();
  mkdirSync(path.join(dataDirectory, 'ntrex'));
  Object.entries(sentencesByFileName).forEach(([fileName, sentence]) =>
    writeFileSync(path.join(dataDirectory, 'ntrex', `${fileName}.txt`), `${sentence}\r\n`),
  );
  return dataDirectory;
}

test("scores the transcript against the clip's reference", async () => {
  const session = await createTestServices();
  session.adapters.speechRecognizer.enqueueText('Sleep helps our memory.');

  const result = await evaluateSpeech(session, [
    { samples: createSound(2000), referenceText: 'SLEEP HELPS YOUR MEMORY' },
  ]);

  expect(result.wordErrorRate).toBe(0.25);
});

test.each([
  ['It is 400 euros [1].', 1],
  ['It is 900 euros [1].', 0],
])('scores the answer "%s" as %i', async (answer, answerAccuracy) => {
  const session = await createTestServices();
  session.adapters.languageModel.enqueueCompletion(answer);

  expect(await evaluateAnswers(session, [BUDGET_ARTICLE], 1)).toMatchObject({ answerAccuracy });
});

test("scores a translation against the target language's line", async () => {
  const { adapters, services } = await createTestServices();
  const dataDirectory = createCorpus({
    eng: 'The train is late.',
    deu: 'Der Zug ist verspätet.',
    spa: 'El tren llega tarde.',
    fra: 'Le train est en retard.',
    jpn: '電車が遅れています。',
    kor: '기차가 늦습니다.',
    'zho-CN': '火车晚点了。',
  });
  adapters.languageModel.enqueueCompletion('Der Zug ist verspätet.');

  const results = await evaluateTranslation(services, dataDirectory, 1);

  expect(results['en to de']).toEqual({ sentenceCount: 1, chrf: expect.closeTo(100), failureRate: 0 });
});

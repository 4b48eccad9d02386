import { createTestServices } from '../../../test/support/createTestServices';
import { addSource } from '../../../test/support/search';

const SENTENCES = ['Welcome to the course.', 'The exam is in March.', 'The essay is due in May.'];
const BODY = SENTENCES.join(' ');

test.each([
  ['Your essay is due in May', SENTENCES[2], 20_000],
  ['Exams take place in March', SENTENCES[1], 10_000],
  ['无关', SENTENCES[0], 0],
])('the claim "%s" resolves to "%s" at %d ms', async (claim, excerpt, startMs) => {
  const app = await createTestServices({ hasModels: false });
  const anchors = SENTENCES.map((sentence, index) => ({
    offset: BODY.indexOf(sentence),
    startMs: index * 10_000,
  }));
  await addSource(app, { id: 'lecture', body: BODY, anchors });
  const [passage] = await app.services.search.listSourcePassages('lecture');

  const evidence = app.services.search.locateEvidence(passage, claim);

  expect(evidence).toMatchObject({ excerpt, startMs, startOffset: BODY.indexOf(excerpt) });
});

import { createExcerpt } from './createExcerpt';

const BODY = 'Two groups learned. Sleep halved the relearning.\nNaps did not.';

test.each([
  ['a word', { start: 37, end: 47 }, { start: 17, end: 27 }],
  ['a sentence', { start: 20, end: 48 }, { start: 0, end: 28 }],
])('opens with the sentence of %s', (_name, range, expectedRange) => {
  expect(createExcerpt(BODY, range)).toEqual({
    text: 'Sleep halved the relearning. Naps did not.',
    range: expectedRange,
  });
});

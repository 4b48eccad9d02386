import { listTimedSentences } from './timedSentences';

// In window time, the second range starts at 5000.
const RANGES = [
  { startMs: 1000, endMs: 6000 },
  { startMs: 16_000, endMs: 21_000 },
];

test.each([
  ['a segment after a removed pause', [6000, 9000], [17_000, 20_000]],
  ['a segment that starts just before the pause', [4400, 9000], [16_000, 20_000]],
  ['a segment that ends just after the pause', [0, 5600], [1000, 6000]],
  ['a segment that spans the pause', [2000, 8000], [3000, 19_000]],
  ['a short segment just before the pause', [4400, 5000], [5400, 6000]],
  ['a segment past the end of the window', [11_000, 12_000], [21_000, 21_000]],
])('maps %s to recording time', (_, [startMs, endMs], expectedTimes) => {
  const [sentence] = listTimedSentences([{ startMs, endMs, text: 'Hello.' }], RANGES);

  expect([sentence.startMs, sentence.endMs]).toEqual(expectedTimes);
});

test('times each sentence of a segment that spans a pause on its own side', () => {
  const segment = { startMs: 0, endMs: 10_000, text: 'This comes before it. That comes after the gap.' };

  const sentences = listTimedSentences([segment], RANGES);

  expect(sentences.map(({ text, startMs }) => [text, startMs])).toEqual([
    ['This comes before it.', 1000],
    ['That comes after the gap.', 16_000],
  ]);
});

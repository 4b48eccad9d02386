import { computeChrf, computeWordErrorRate, containsAnswer } from './textMetrics';

test.each([
  ['case and punctuation', "It's late, now.", 'ITS LATE NOW', 0],
  ['a substitution', 'the cat sat down', 'the dog sat down', 0.25],
  ['an insertion and a deletion', 'oh the cat sat', 'the cat sat down', 0.5],
  ['no output', '', 'the cat', 1],
])('computes the word error rate of %s', (_, hypothesis, reference, expectedRate) => {
  expect(computeWordErrorRate([{ hypothesis, reference }])).toBe(expectedRate);
});

test.each([
  ['equal text', 'Guten Morgen', 'Guten Morgen', 100],
  ['no output', '', 'Guten Morgen', 0],
  // Precision is 1, and recall is the mean of 6/7, 5/6, 4/5, 3/4, 2/3 and 1/2.
  ['a missing last character', 'abcdef', 'abcdefg', 77.57],
])('computes the chrF of %s', (_, hypothesis, reference, expectedScore) => {
  expect(computeChrf([{ hypothesis, reference }])).toBeCloseTo(expectedScore, 1);
});

test.each([
  ['They allowed 308 points.', '308', true],
  ['They allowed 3080 points.', '308', false],
  ['黑豹队丢了308分。', '308分', true],
])('checks whether "%s" contains "%s"', (text, answer, isExpected) => {
  expect(containsAnswer(text, answer)).toBe(isExpected);
});

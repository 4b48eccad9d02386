import { lexAnswer } from './lexAnswer';

test.each([
  ['It is due in March [1].', 'It is due in March. [1]'],
  ['In March [1][2], or later.', 'In March, [1][2] or later.'],
  ['三月です[1]。', '三月です。 [1]'],
  ['Read items[1].name first.', 'Read items[1].name first.'],
])('leaves no punctuation after a citation chip in "%s"', (text, expectedText) => {
  expect(lexAnswer(text)[0].raw).toBe(expectedText);
});

import { MAX_PART_LENGTH } from './limits';
import { splitIntoParts } from './splitIntoParts';

const LONG_TEXTS = [
  ['sentences', 'The library opens at nine. '.repeat(100).trim()],
  ['paragraphs', 'First line.\n\n- one\n- two\r\n\r\nLast line. '.repeat(40).trim()],
  ['Chinese', '图书馆九点开门。'.repeat(200)],
  ['unpunctuated speech', 'and then we went home '.repeat(100).trim()],
  ['emoji', '😀'.repeat(900)],
];

test.each(LONG_TEXTS)('the parts of %s add up to the text', (_, text) => {
  const parts = splitIntoParts(text);

  expect(parts.map((part) => part.precedingSpace + part.text).join('')).toBe(text);
});

test.each(LONG_TEXTS)('no part of %s exceeds the maximum length', (_, text) => {
  const lengths = splitIntoParts(text).map((part) => part.text.length);

  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_PART_LENGTH);
});

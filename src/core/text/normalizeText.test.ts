import { toSingleLine, truncateText } from './normalizeText';

test.each([
  [' Budget\n\treview ', 'Budget review'],
  ['Budget\0review', 'Budget review'],
  ['Cafe\u0301', 'Caf\u00e9'],
])('puts %j on a single line', (text, expected) => {
  expect(toSingleLine(text)).toBe(expected);
});

test.each([
  ['keeps text that fits', 'Budget one', 'Budget one'],
  ['cuts at a space', 'Budget review', 'Budget…'],
  ['cuts before a surrogate pair', 'aaaaaaaa😀😀', 'aaaaaaaa…'],
])('truncation %s', (_description, text, expected) => {
  expect(truncateText(text, 10)).toBe(expected);
});

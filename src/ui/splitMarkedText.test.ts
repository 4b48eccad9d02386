import { splitMarkedText } from './splitMarkedText';

test('merges unsorted, overlapping ranges', () => {
  const segments = splitMarkedText('abcdef', [
    { start: 2, end: 5 },
    { start: 1, end: 3 },
  ]);

  expect(segments).toMatchObject([
    { text: 'a', mark: 'none' },
    { text: 'bcde', mark: 'marked' },
    { text: 'f', mark: 'none' },
  ]);
});

test('clamps a range to the text', () => {
  expect(splitMarkedText('abc', [{ start: -1, end: 9 }])).toMatchObject([{ text: 'abc', mark: 'marked' }]);
});

test('gives an active range priority over a range that contains it', () => {
  const segments = splitMarkedText('abc', [
    { start: 1, end: 2, isActive: true },
    { start: 0, end: 3 },
  ]);

  expect(segments.map((segment) => segment.mark)).toEqual(['marked', 'active', 'marked']);
});

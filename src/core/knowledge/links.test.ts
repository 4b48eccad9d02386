import { splitAtLinks } from './links';

test.each([
  ['See https://example.org/a.', 'https://example.org/a'],
  ['A [paper](https://example.org/a).', 'https://example.org/a'],
  ['At https://example.org/Memory_(book), too', 'https://example.org/Memory_(book)'],
  ['见https://example.org/a。然后', 'https://example.org/a'],
])('finds the link in %s', (text, expectedUrl) => {
  expect(splitAtLinks(text).filter(({ isLink }) => isLink)).toMatchObject([{ text: expectedUrl }]);
});

test('makes no link of another scheme', () => {
  expect(splitAtLinks('tel:123 file:///a')).toMatchObject([{ isLink: false }]);
});

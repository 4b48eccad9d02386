import fc from 'fast-check';

import { createWebSearchUrl } from './webSearchUrl';

test('keeps the whole query in one parameter', () => {
  const url = new URL(createWebSearchUrl('R&D #1 = 50% 予算?'));

  expect([...url.searchParams]).toEqual([['q', 'R&D #1 = 50% 予算?']]);
});

test('accepts any string, unpaired surrogates included', () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));

  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (query) => new URL(createWebSearchUrl(query)).hash === ''),
  );
});

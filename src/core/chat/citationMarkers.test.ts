import fc from 'fast-check';

import { escapeMarkers, findClaim, removeUnfinishedMarker, validateCitations } from './citationMarkers';

const PASSAGES = ['a', 'b', 'c', 'd'];

test('removes marker 7 when the prompt held four passages', () => {
  expect(validateCitations('True [2]. Invented [7].', PASSAGES)).toEqual({
    text: 'True [1]. Invented.',
    passages: ['b'],
  });
});

test('renumbers markers in order of first use', () => {
  expect(validateCitations('One [3]. Two [1]. Three [3].', PASSAGES)).toEqual({
    text: 'One [1]. Two [2]. Three [1].',
    passages: ['c', 'a'],
  });
});

test.each([
  '[2][3]',
  '[2, 3]',
  '[2,3]',
  '[2; 3]',
  '[2-3]',
  '[2–3]',
  '【2】【3】',
  '【2、3】',
  '［２］［３］',
  '[^2][^3]',
  '[Passage 2, passage 3]',
  '[2, 3, 9]',
])('reads %s as passages 2 and 3', (markers) => {
  expect(validateCitations(`Fact ${markers}.`, PASSAGES)).toEqual({
    text: 'Fact [1][2].',
    passages: ['b', 'c'],
  });
});

test.each(['In [2024] it rose.', 'Use `items[1]` here.', '```\nitems[2]\n```', 'A [note] here.'])(
  'leaves %j unchanged',
  (text) => {
    expect(validateCitations(text, PASSAGES)).toEqual({ text, passages: [] });
  },
);

test('removes a marker that forms when another is removed', () => {
  expect(validateCitations('Fact [[9]7].', PASSAGES).text).toBe('Fact.');
});

test.each(['Fact [', 'Fact [1', 'Fact 【1,'])('hides the cut marker of %j', (text) => {
  expect(removeUnfinishedMarker(text)).toBe('Fact');
});

test.each([
  'Cats purr. Dogs bark [1]. Owls hoot.',
  'Cats purr. Dogs bark. [1] Owls hoot.',
  '- Cats purr [2]\nDogs bark [2][1]',
])('finds the claim of marker 1 in %j', (text) => {
  expect(findClaim(text, 1)).toMatch(/^Dogs bark\.?$/);
});

describe('for any output', () => {
  const fragment = fc.constantFrom(...'[ [ ] ] 【 】 0 1 2 3 7 , - ^ word [1] [4] [9]'.split(' '), ' ', '\n');
  const output = fc.array(fragment, { maxLength: 30 }).map((fragments) => fragments.join(''));
  const listNumbers = (text: string) => [
    ...new Set([...text.matchAll(/\[(\d{1,3})\]/g)].map(([, n]) => Number(n))),
  ];

  test('the markers count from 1 to the number of cited passages', () => {
    fc.assert(
      fc.property(output, (text) => {
        const result = validateCitations(text, PASSAGES);
        expect(listNumbers(result.text)).toEqual(result.passages.map((_, index) => index + 1));
      }),
      { numRuns: 1000 },
    );
  });

  test('validating twice changes nothing', () => {
    fc.assert(
      fc.property(output, (text) => {
        const result = validateCitations(text, PASSAGES);
        expect(validateCitations(result.text, result.passages)).toEqual(result);
      }),
      { numRuns: 1000 },
    );
  });

  test('escaped text cites nothing', () => {
    fc.assert(
      fc.property(output, (text) => validateCitations(escapeMarkers(text), PASSAGES).passages.length === 0),
      { numRuns: 1000 },
    );
  });
});

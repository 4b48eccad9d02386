import { findMatches, replaceMatches } from './findAndReplace';

function replaceAll(texts, query, replacement, isWholeWord = false) {
  return Object.fromEntries(replaceMatches(texts, findMatches(texts, { query, isWholeWord }), replacement));
}

test('finds matches in every paragraph without regard to case', () => {
  expect(findMatches(['Sleep, sleep.', 'No.', 'SLEEP'], { query: 'sleep', isWholeWord: false })).toEqual([
    { paragraphIndex: 0, start: 0, end: 5 },
    { paragraphIndex: 0, start: 7, end: 12 },
    { paragraphIndex: 2, start: 0, end: 5 },
  ]);
});

test.each(['', '  '])('finds nothing for the blank query "%s"', (query) => {
  expect(findMatches(['a  b'], { query, isWholeWord: false })).toEqual([]);
});

test.each(['C++', '(a', 'a.b', '[x]', '\\', 'a-b', '$1'])('treats the query %s as text', (query) => {
  expect(replaceAll([`aXb ${query} z`], query, 'Y')).toEqual({ 0: 'aXb Y z' });
});

test('searches for one Latin letter only as a whole word', () => {
  expect([replaceAll(['plan b'], 'b', 'B'), replaceAll(['plan b'], 'b', 'B', true)]).toEqual([
    {},
    { 0: 'plan B' },
  ]);
});

test('treats the replacement as text', () => {
  expect(replaceAll(['ten euros'], 'ten', '$&10')).toEqual({ 0: '$&10 euros' });
});

test('matches a straight apostrophe with a curly one', () => {
  expect(replaceAll(["Ask O'Neil."], 'O’Neil', 'Oona')).toEqual({ 0: 'Ask Oona.' });
});

test('returns only the paragraphs that have a match', () => {
  expect(replaceAll(['Ann met Ann.', 'Nobody.'], 'Ann', 'Anne')).toEqual({ 0: 'Anne met Anne.' });
});

test('a whole-word search skips a match inside a word', () => {
  expect(replaceAll(['Ann is planning Annés.'], 'ann', 'Jo', true)).toEqual({ 0: 'Jo is planning Annés.' });
});

test('a whole-word search matches inside a script without spaces', () => {
  expect(replaceAll(['这是海马提的作用'], '海马提', '海马体', true)).toEqual({ 0: '这是海马体的作用' });
});

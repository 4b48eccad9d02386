import { createSnippet } from './createSnippet';
import { findMatchRanges } from './findMatchRanges';

test.each([
  ['the start of a word', 'Membranes remember', 'mem', ['Mem']],
  ['each word of the query', 'red and green', 'green red', ['red', 'green']],
  ['a letter with its combining mark', 'un cafe\u0301 noir', 'café', ['cafe\u0301']],
  ['text after a letter that expands', 'Große \ufb01sh Straße', 'strasse', ['Straße']],
  ['text after an emoji', '😀😀 Ziel', 'ziel', ['Ziel']],
  ['the inside of Chinese text', '线粒体产生能量', '能量', ['能量']],
  ['a Latin word inside Japanese text', '新しいiPhoneです', 'iphone', ['iPhone']],
  ['Arabic with vowel points', 'في المَدْرَسَة', 'مدرسة', ['مَدْرَسَة']],
  ['nothing for punctuation', 'a (b)', '(', []],
])('matches %s', (_name, text, query, expectedTexts) => {
  expect(findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end))).toEqual(expectedTexts);
});

test('a snippet marks a match that lies deep in the text', () => {
  const { snippet, matchRanges } = createSnippet(
    `${'lorem ipsum\n'.repeat(40)}Zebra ${'dolor '.repeat(40)}`,
    'zeb',
  );

  expect(matchRanges.map(({ start, end }) => snippet.slice(start, end))).toEqual(['Zeb']);
});

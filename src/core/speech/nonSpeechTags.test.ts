import { removeNonSpeechTags } from './nonSpeechTags';

test.each([
  ' [BLANK_AUDIO]',
  '(wind blowing)',
  '*coughs*',
  '♪ ♪',
  '（音楽）',
  '【掌声】',
  '...',
  '[Music] (bell).',
])('leaves nothing of %s', (text) => {
  expect(removeNonSpeechTags(text)).toBe('');
});

test.each([
  [' [Music] Welcome back.', 'Welcome back.'],
  ['That is true (laughs) for sure.', 'That is true for sure.'],
  ['We call it f(x) here.', 'We call it f(x) here.'],
  ['(a) is 2 * 3 * 4 (roughly)', '(a) is 2 * 3 * 4 (roughly)'],
])('keeps the speech in %s', (text, expectedText) => {
  expect(removeNonSpeechTags(text)).toBe(expectedText);
});

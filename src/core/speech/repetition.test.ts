import { hasRepetitionLoop } from './repetition';

test.each([
  ['a sentence', 'Thanks for watching this video. '.repeat(4)],
  ['a word after normal speech', `The result was clear, ${'and '.repeat(30)}`],
  ['a sentence with varying punctuation', 'I will see you then. i will see you then, '.repeat(2)],
  ['Chinese text', '请不吝点赞订阅'.repeat(8)],
])('detects a loop of %s', (_, text) => {
  expect(hasRepetitionLoop(text)).toBe(true);
});

test.each([
  ['emphasis', 'No, no, no, no, no, that is not what I meant.'],
  ['a sentence said three times', 'Please write this down in your notes. '.repeat(3)],
  [
    'a recurring opening',
    'We test the code. We test the docs. We test the server. We test the build. We test it.',
  ],
  ['empty text', ''],
])('accepts %s', (_, text) => {
  expect(hasRepetitionLoop(text)).toBe(false);
});

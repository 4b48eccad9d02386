import type { Passage } from '../search/Passage';
import { parseOutput, parsePartialOutput } from './parseOutput';

const PASSAGES = [{ text: 'Owls hunt at night.' }, { text: 'The budget is 40,000 euros.' }] as Passage[];

test.each([
  'NO_ANSWER',
  ' NO_ANSWER.',
  '**NO\\_ANSWER**',
  'No answer.',
  'NO_ANSWER [1]',
  'It is not stated. NO_ANSWER',
])('reads %j as a declined answer', (output) => {
  expect(parseOutput(output, PASSAGES)).toBeNull();
});

test('keeps a cited answer that ends with the decline token', () => {
  expect(parseOutput('Owls hunt at night [1]. NO_ANSWER', PASSAGES)?.text).toBe('Owls hunt at night [1].');
});

test('keeps an answer that starts with the words "No answer"', () => {
  expect(parseOutput('No answer came from the owls [1].', PASSAGES)?.passages).toEqual([PASSAGES[0]]);
});

test('attributes an answer without markers to the passage that holds its words', () => {
  expect(parseOutput('The budget is 40,000 euros.', PASSAGES)).toEqual({
    text: 'The budget is 40,000 euros. [1]',
    passages: [PASSAGES[1]],
  });
});

test('does not attribute an answer that no passage supports', () => {
  expect(parseOutput('Paris lies on the Seine.', PASSAGES)?.passages).toEqual([]);
});

test.each(['NO', 'NO_ANS', 'NO_ANSWER'])('shows nothing of the partial output %j', (output) => {
  expect(parsePartialOutput(output, PASSAGES).text).toBe('');
});

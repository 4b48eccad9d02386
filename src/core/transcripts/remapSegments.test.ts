import fc from 'fast-check';

import { remapSegments } from './remapSegments';

/** `|` marks each segment boundary. Segment N starts at N seconds. */
function editSegments(markedText, newText) {
  const parts = markedText.split('|');
  const segments = parts.map((_, index) => ({
    offset: parts.slice(0, index).join('').length,
    startMs: index * 1000,
    endMs: index * 1000 + 900,
  }));
  return remapSegments(segments, parts.join(''), newText).map((segment, index, all) => [
    segment.startMs,
    newText.slice(segment.offset, all[index + 1]?.offset).trim(),
  ]);
}

const TEXT = 'Doctor Wocker slept. |Wocker woke up. |He recalled more.';

test.each([
  [
    'a name is replaced in several segments',
    ['Doctor van Walker slept.', 'van Walker woke up.', 'He recalled more.'],
  ],
  [
    'words are added before the first segment',
    ['Well, so, Doctor Wocker slept.', 'Wocker woke up.', 'He recalled more.'],
  ],
  [
    'words are added at the start of a sentence',
    ['Doctor Wocker slept.', 'And then Wocker woke up.', 'He recalled more.'],
  ],
  ['both words at a boundary change', ['Doctor Wocker napped.', 'Walker woke up.', 'She recalled more.']],
])('each sentence keeps its time when %s', (_, sentences) => {
  expect(editSegments(TEXT, sentences.join(' '))).toEqual([
    [0, sentences[0]],
    [1000, sentences[1]],
    [2000, sentences[2]],
  ]);
});

test.each([
  ['first', 'Wocker woke up. He recalled more.', [1000, 2000]],
  ['middle', 'Doctor Wocker slept. He recalled more.', [0, 2000]],
  ['last', 'Doctor Wocker slept. Wocker woke up.', [0, 1000]],
])('drops the %s segment when its text is deleted', (_, newText, expectedTimes) => {
  expect(editSegments(TEXT, newText).map(([startMs]) => startMs)).toEqual(expectedTimes);
});

test('leaves added closing punctuation with the preceding segment', () => {
  expect(editSegments('we slept |we woke', 'We slept. We woke.')).toEqual([
    [0, 'We slept.'],
    [1000, 'We woke.'],
  ]);
});

test('follows an edit in a script without spaces', () => {
  expect(editSegments('我们睡觉了。|记忆变好了。', '我们大家都睡觉了。记忆力变好了。')).toEqual([
    [0, '我们大家都睡觉了。'],
    [1000, '记忆力变好了。'],
  ]);
});

test('keeps one segment for an emptied paragraph', () => {
  expect(editSegments(TEXT, '')).toEqual([[0, '']]);
});

test('the segments of any edit cover the whole new text', () => {
  fc.assert(
    fc.property(fc.lorem({ mode: 'sentences' }), (newText) => {
      const texts = editSegments(TEXT, newText).map(([, text]) => text);

      expect(texts.join('').replaceAll(' ', '')).toBe(newText.replaceAll(' ', ''));
    }),
  );
});

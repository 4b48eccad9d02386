import { buildParagraphs } from './paragraphBuilder';

const SENTENCE = 'The hippocampus replays the experiences of the day while we are in our deepest sleep.';

function timeSentences(texts, pauseMs = 0) {
  return texts.map((text, index) => {
    const startMs = index * (3000 + pauseMs);
    return { text, startMs, endMs: startMs + 3000 };
  });
}

const countSegments = (paragraphs) => paragraphs.map((paragraph) => paragraph.segments.length);

test.each([
  ['joins sentences without a pause', [SENTENCE, SENTENCE], 0, [2]],
  ['breaks at a pause after a sentence', [SENTENCE, SENTENCE], 1500, [1, 1]],
  ['does not leave a very short paragraph at a pause', ['Okay.', SENTENCE], 1500, [2]],
  ['does not break inside a sentence at a short pause', [SENTENCE.slice(0, -1), 'at night.'], 1500, [2]],
  ['breaks at any long pause', ['So', 'Anyway.'], 5000, [1, 1]],
  ['breaks steady speech at a comfortable length', Array(6).fill(SENTENCE), 0, [4, 2]],
  [
    'breaks Japanese after fewer characters',
    Array(8).fill('睡眠は記憶を定着させるためにとても重要な役割を果たしています。'),
    0,
    [6, 2],
  ],
  ['breaks unpunctuated Chinese', Array(16).fill('睡眠对于巩固我们白天学到的知识非常的重要'), 0, [13, 3]],
])('%s', (_, texts, pauseMs, expectedSegmentCounts) => {
  expect(countSegments(buildParagraphs(timeSentences(texts, pauseMs)))).toEqual(expectedSegmentCounts);
});

test('puts no space between Chinese sentences', () => {
  expect(buildParagraphs(timeSentences(['大家好。', '今天讲记忆。']))[0].text).toBe('大家好。今天讲记忆。');
});

test('continues the open paragraph, with the offset and times of each sentence', () => {
  const [first, second] = timeSentences(['Hello.', 'Welcome.']);
  const [openParagraph] = buildParagraphs([first]);

  expect(buildParagraphs([second], openParagraph)).toEqual([
    {
      text: 'Hello. Welcome.',
      startMs: 0,
      endMs: 6000,
      segments: [
        { offset: 0, startMs: 0, endMs: 3000 },
        { offset: 7, startMs: 3000, endMs: 6000 },
      ],
    },
  ]);
});

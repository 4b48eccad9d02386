import fc from 'fast-check';

import { createSilence, createSound } from '../../../test/support/transcription';
import { concatenateSamples, getDurationMs, toSampleCount } from '../speech/pcm';
import { createWindowPacker, MAX_WINDOW_MS } from './windowPacker';

const PROPERTY_OPTIONS = { numRuns: 30 };

/** Each span has its own level, so that misplaced samples show. A pause of 0 is a block boundary. */
function createSpans(layout) {
  let endMs = 0;
  return layout.map(([pauseMs, durationMs], index) => {
    const startMs = endMs + pauseMs;
    endMs = startMs + durationMs;
    return { startMs, endMs, samples: new Int16Array(toSampleCount(durationMs)).fill(index + 1) };
  });
}

const spanLists = fc
  .array(
    fc.tuple(
      fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 60_000 })),
      fc.oneof(fc.integer({ min: 1, max: 6000 }), fc.integer({ min: 1, max: 70_000 })),
    ),
    { maxLength: 10 },
  )
  .map(createSpans);

function packSpans(spans) {
  const packer = createWindowPacker();
  return [...spans.flatMap(packer.addSpan), packer.finish()].filter(Boolean);
}

const joinSamples = (parts) => Buffer.from(concatenateSamples(parts.map((part) => part.samples)).buffer);
const sumDurationsMs = (ranges) => ranges.reduce((sum, range) => sum + range.endMs - range.startMs, 0);

describe('for any spans', () => {
  test.each([
    [
      'every sample is sent once and in order',
      (windows, spans) => joinSamples(windows).equals(joinSamples(spans)),
    ],
    [
      'no window exceeds 30 s',
      (windows) => windows.every(({ samples }) => getDurationMs(samples) <= MAX_WINDOW_MS),
    ],
    [
      'every window but the last holds at least 22 s',
      (windows) => windows.slice(0, -1).every(({ samples }) => getDurationMs(samples) >= 22_000),
    ],
    [
      'the ranges of a window account for its samples',
      (windows) => windows.every(({ samples, ranges }) => getDurationMs(samples) === sumDurationsMs(ranges)),
    ],
    [
      'no window overlaps the one before',
      (windows) => windows.slice(1).every(({ startMs }, index) => startMs >= windows[index].endMs),
    ],
  ])('%s', (_, isSatisfied) => {
    fc.assert(
      fc.property(spanLists, (spans) => isSatisfied(packSpans(spans), spans)),
      PROPERTY_OPTIONS,
    );
  });
});

test('ends a window at its last pause', () => {
  const spans = createSpans([
    [0, 12_000],
    [5000, 12_000],
    [5000, 12_000],
  ]);

  expect(packSpans(spans).map(({ startMs, endMs }) => [startMs, endMs])).toEqual([
    [0, 29_000],
    [34_000, 46_000],
  ]);
});

test('cuts speech without a pause at its quietest frame', () => {
  const samples = concatenateSamples([createSound(26_000), createSilence(100), createSound(13_900)]);

  const [firstWindow] = packSpans([{ startMs: 0, endMs: 40_000, samples }]);

  expect(firstWindow.endMs).toBe(26_050);
});

test('does not take a block boundary for a pause', () => {
  const spans = [
    { startMs: 0, endMs: 25_000, samples: createSound(25_000) },
    { startMs: 25_000, endMs: 35_000, samples: createSound(10_000) },
  ];

  expect(packSpans(spans)[0].endMs).toBe(29_950);
});

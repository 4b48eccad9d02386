import { createPcmConverter } from './pcmConverter';

function createTone(frequencyHz, sampleRateHz) {
  return Float32Array.from(
    { length: sampleRateHz },
    (_, index) => 0.5 * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
}

function convertPieces(sampleRateHz, pieces) {
  const converter = createPcmConverter(sampleRateHz);
  return [...pieces.flatMap((piece) => [...converter.convert(piece, 1)]), ...converter.flush()];
}

const countUpwardCrossings = (samples) =>
  samples.filter((sample, index) => samples[index - 1] < 0 && sample >= 0).length;

test.each([8_000, 16_000, 22_050, 44_100, 48_000])(
  'keeps the duration and pitch of audio at %i Hz',
  (sampleRateHz) => {
    const samples = convertPieces(sampleRateHz, [createTone(440.5, sampleRateHz)]);

    expect(samples).toHaveLength(16_000);
    expect(countUpwardCrossings(samples)).toBe(440);
  },
);

test.each([8_000, 44_100])('gives the same samples however audio at %i Hz is split', (sampleRateHz) => {
  const tone = createTone(440, sampleRateHz);

  const samples = convertPieces(sampleRateHz, [
    tone.subarray(0, 1),
    tone.subarray(1, 777),
    tone.subarray(777),
  ]);

  expect(samples).toEqual(convertPieces(sampleRateHz, [tone]));
});

test('attenuates a frequency that would alias into the speech band', () => {
  expect(Math.max(...convertPieces(48_000, [createTone(15_000, 48_000)]).slice(5, -5))).toBeLessThan(500);
});

test('averages the channels', () => {
  expect([...createPcmConverter(16_000).convert(Float32Array.of(0.5, 0, -1, 0), 2)]).toEqual([
    8_192, -16_384,
  ]);
});

test('clips instead of wrapping around', () => {
  expect([...createPcmConverter(16_000).convert(Float32Array.of(1, -1.5), 1)]).toEqual([32_767, -32_768]);
});

import { createWaveformBuilder } from './waveformBuilder';

test('holds at most 1,024 levels for a long stream', () => {
  const builder = createWaveformBuilder();

  builder.addSamples(new Int16Array(16_000 * 600).fill(100));

  expect(builder.getPeaks().length).toBeGreaterThan(512);
  expect(builder.getPeaks().length).toBeLessThanOrEqual(1024);
});

test('keeps the position of a loud part when it lowers the resolution', () => {
  const builder = createWaveformBuilder();

  builder.addSamples(new Int16Array(16_000 * 45));
  builder.addSamples(new Int16Array(16_000 * 15).fill(-9_000));

  const peaks = builder.getPeaks();
  expect(peaks.indexOf(255) / peaks.length).toBeCloseTo(0.75, 2);
});

test('gives zeros for silence', () => {
  const builder = createWaveformBuilder();

  builder.addSamples(new Int16Array(320));

  expect([...builder.getPeaks()]).toEqual([0, 0]);
});

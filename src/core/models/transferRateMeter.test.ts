import { createFakeClock } from '../../../dev/fakes/clock';
import { createTransferRateMeter } from './transferRateMeter';

function createMeter() {
  const clock = createFakeClock(0);
  const samples = [];
  return { clock, samples, recordProgress: createTransferRateMeter(clock, (sample) => samples.push(sample)) };
}

test('leaves the bytes of an earlier session out of the rate', () => {
  const { clock, samples, recordProgress } = createMeter();
  recordProgress(900_000);
  clock.advance(2000);

  recordProgress(1_000_000);

  expect(samples.map(({ bytesPerSecond }) => bytesPerSecond)).toEqual([null, 50_000]);
});

test('reports a burst of progress once', () => {
  const { clock, samples, recordProgress } = createMeter();
  recordProgress(0);
  clock.advance(10);

  recordProgress(1000);

  expect(samples).toHaveLength(1);
});

test('reports no rate after the clock is set back', () => {
  const { clock, samples, recordProgress } = createMeter();
  recordProgress(0);
  clock.setTime(-60_000);

  recordProgress(1000);

  expect(samples.at(-1).bytesPerSecond).toBeNull();
});

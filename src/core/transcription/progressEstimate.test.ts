import { createFakeClock } from '../../../dev/fakes/clock';
import { createProgressEstimator } from './progressEstimate';

test('gives no time left before a second window has finished', () => {
  const estimator = createProgressEstimator(120_000, createFakeClock(0).now);

  estimator.recordWindow(30_000);

  expect(estimator.estimateProgress(30_000)).toEqual({ fraction: 0.25, remainingMs: null });
});

test('estimates the time left without the time of the first window', () => {
  const clock = createFakeClock(0);
  const estimator = createProgressEstimator(120_000, clock.now);
  clock.advance(50_000);
  estimator.recordWindow(30_000);

  clock.advance(5000);
  estimator.recordWindow(60_000);

  expect(estimator.estimateProgress(60_000).remainingMs).toBe(10_000);
});

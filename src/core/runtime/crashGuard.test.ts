import { simulateCrashes } from '../../../test/support/crashes';
import { createTestAdapters } from '../../../test/support/createTestServices';
import { MAX_CRASH_COUNT, RepeatedCrashError, resetCrashCount, runWithCrashGuard } from './crashGuard';

const waitForever = () => new Promise(() => {});

/** The next crash is the one that reaches the limit. */
function createAdaptersBelowLimit() {
  const adapters = createTestAdapters();
  simulateCrashes(adapters, 'job', MAX_CRASH_COUNT - 1);
  return adapters;
}

const runJob = (adapters, jobKey = 'job') => runWithCrashGuard(adapters, jobKey, async () => 'complete');

test('runs a job that crashed fewer times than the limit', async () => {
  expect(await runJob(createAdaptersBelowLimit())).toBe('complete');
});

test('rejects a job that reached the limit', async () => {
  const adapters = createAdaptersBelowLimit();

  simulateCrashes(adapters, 'job', 1);

  await expect(runJob(adapters)).rejects.toThrow(RepeatedCrashError);
});

test('counts each job separately', async () => {
  const adapters = createTestAdapters();

  simulateCrashes(adapters, 'job');

  expect(await runJob(adapters, 'other job')).toBe('complete');
});

test('runs the job again after a reset', async () => {
  const adapters = createTestAdapters();
  simulateCrashes(adapters, 'job');

  resetCrashCount(adapters, 'job');

  expect(await runJob(adapters)).toBe('complete');
});

test.each(['inactive', 'background'])('does not count a kill in the %s state', async (state) => {
  const adapters = createAdaptersBelowLimit();

  void runWithCrashGuard(adapters, 'job', waitForever);
  adapters.appLifecycle.setState(state);

  expect(await runJob(adapters)).toBe('complete');
});

test('counts a crash of a job that started before the app became active', async () => {
  const adapters = createAdaptersBelowLimit();
  adapters.appLifecycle.setState('inactive');

  void runWithCrashGuard(adapters, 'job', waitForever);
  adapters.appLifecycle.setState('active');

  await expect(runJob(adapters)).rejects.toThrow(RepeatedCrashError);
});

test('forgets earlier crashes when the job records progress', async () => {
  const adapters = createAdaptersBelowLimit();

  void runWithCrashGuard(adapters, 'job', (recordProgress) => {
    recordProgress();
    return waitForever();
  });

  expect(await runJob(adapters)).toBe('complete');
});

test('forgets earlier crashes when the job succeeds', async () => {
  const adapters = createAdaptersBelowLimit();

  await runJob(adapters);
  simulateCrashes(adapters, 'job', 1);

  expect(await runJob(adapters)).toBe('complete');
});

test('keeps earlier crashes when the job rejects', async () => {
  const adapters = createAdaptersBelowLimit();

  await Promise.allSettled([runWithCrashGuard(adapters, 'job', () => Promise.reject(new Error('Aborted')))]);
  simulateCrashes(adapters, 'job', 1);

  await expect(runJob(adapters)).rejects.toThrow(RepeatedCrashError);
});

import { createFakeErrorReporter } from '../../../dev/fakes/systemServices';
import { createBackgroundTasks } from './backgroundTasks';
import { createWorker } from './worker';

function createTestWorker(processNextJob) {
  const errorReporter = createFakeErrorReporter();
  const tasks = createBackgroundTasks(errorReporter);
  return { errorReporter, tasks, worker: createWorker(tasks, 'test', processNextJob) };
}

test('checks again when it is woken during a check that finds nothing', async () => {
  const processNextJob = jest.fn(async () => false);
  const { tasks, worker } = createTestWorker(processNextJob);

  worker.wake();
  worker.wake();
  await tasks.waitUntilIdle();

  expect(processNextJob).toHaveBeenCalledTimes(2);
});

test('reports an error that escapes a job', async () => {
  const error = new Error('Injected failure');
  const { errorReporter, tasks, worker } = createTestWorker(() => Promise.reject(error));

  worker.wake();
  await tasks.waitUntilIdle();

  expect(errorReporter.takeErrors()).toEqual([error]);
});

test('starts no job after shutdown', async () => {
  const processNextJob = jest.fn(async () => true);
  const { tasks, worker } = createTestWorker(processNextJob);
  await tasks.shutDown();

  worker.wake();

  expect(processNextJob).not.toHaveBeenCalled();
});

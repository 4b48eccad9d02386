import { createTestServices } from '../../support/createTestServices';
import { runStep } from '../app/runStep';
import { compareWithBaseline } from './compareWithBaseline';
import { takeSnapshot } from './takeSnapshot';

const saveNote = {
  name: 'save a note',
  run: ({ services }) => services.knowledge.createNote({ title: 'Plan', body: 'The study starts in March.' }),
};

async function recordExpectation(acknowledgedStepCount) {
  const app = await createTestServices({ hasModels: false });
  const snapshotBefore = await takeSnapshot(app);
  await runStep(app, saveNote);
  return { steps: [saveNote], snapshots: [snapshotBefore, await takeSnapshot(app)], acknowledgedStepCount };
}

test('accepts an unacknowledged step that had no effect', async () => {
  const app = await createTestServices({ hasModels: false });

  expect(await compareWithBaseline(app, await recordExpectation(0))).toEqual([]);
});

test('accepts an unacknowledged step that had its whole effect', async () => {
  const app = await createTestServices({ hasModels: false });
  await runStep(app, saveNote);

  expect(await compareWithBaseline(app, await recordExpectation(0))).toEqual([]);
});

test('reports an acknowledged step that is lost', async () => {
  const app = await createTestServices({ hasModels: false });

  expect(await compareWithBaseline(app, await recordExpectation(1))).toContainEqual(
    expect.stringContaining('missing sources: kind=note, title=Plan'),
  );
});

test('reports a step that was applied twice', async () => {
  const app = await createTestServices({ hasModels: false });
  await runStep(app, saveNote);
  await runStep(app, saveNote);

  expect(await compareWithBaseline(app, await recordExpectation(1))).toContainEqual(
    expect.stringContaining('unexpected sources: kind=note, title=Plan'),
  );
});

test('reports a step that was applied in part', async () => {
  const app = await createTestServices({ hasModels: false });
  await runStep(app, saveNote);
  await app.context.db.deleteFrom('sourceBodies').execute();

  expect(await compareWithBaseline(app, await recordExpectation(0))).toEqual([
    expect.stringContaining('missing sourceBodies'),
  ]);
});

import { createTestAdapters, createTestServices } from '../../../test/support/createTestServices';
import { createWavFile } from '../../../test/support/recordings';
import { createExternalFile } from '../../../test/support/temporaryFiles';

async function shareItems({ adapters, context, services, waitUntilIdle }, items) {
  adapters.shareReceiver.share(items);
  await waitUntilIdle();
  return context.store.get(services.shareInbox.destinationAtom);
}

const listOrigins = ({ context }) => context.db.selectFrom('recordings').select('origin').execute();

test('imports audio that was shared before a cold start', async () => {
  const adapters = createTestAdapters();
  adapters.shareReceiver.share([{ kind: 'file', file: await createWavFile() }]);

  const testServices = await createTestServices({ adapters, hasModels: false });
  await testServices.waitUntilIdle();

  expect(await listOrigins(testServices)).toEqual([{ origin: 'shared' }]);
});

test('imports audio once when its batch is delivered again', async () => {
  const testServices = await createTestServices({ hasModels: false });
  const items = [{ kind: 'file', file: await createWavFile() }];
  await shareItems(testServices, items);

  const relaunched = await testServices.relaunch();

  await shareItems(relaunched, items);

  expect(await listOrigins(relaunched)).toHaveLength(1);
});

test('recognizes audio by its name when the sender gives no type', async () => {
  const testServices = await createTestServices({ hasModels: false });
  const file = { ...(await createWavFile()), mimeType: null };

  expect(await shareItems(testServices, [{ kind: 'file', file }])).toMatchObject({ kind: 'recording' });
});

test('shows the recording list for audio that cannot be opened', async () => {
  const testServices = await createTestServices({ hasModels: false });
  const file = await createExternalFile('Voice.mp3', 'not audio', 'audio/mpeg');

  expect(await shareItems(testServices, [{ kind: 'file', file }])).toEqual({ kind: 'recordingList' });
});

test('files a shared document in the knowledge base', async () => {
  const testServices = await createTestServices({ hasModels: false });

  await shareItems(testServices, [
    { kind: 'file', file: await createExternalFile('Agenda.txt', 'Budget review.') },
  ]);

  expect((await testServices.services.knowledge.listSources()).sources).toMatchObject([{ title: 'Agenda' }]);
});

test('opens shared text as a source', async () => {
  const testServices = await createTestServices({ hasModels: false });

  const { sourceId } = await shareItems(testServices, [{ kind: 'text', text: 'Read chapter four.' }]);

  expect(await testServices.services.knowledge.getSourceText(sourceId)).toMatchObject({
    body: 'Read chapter four.',
  });
});

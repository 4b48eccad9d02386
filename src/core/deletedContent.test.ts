import { askQuestion } from '../../test/support/chat';
import { createTestServices } from '../../test/support/createTestServices';
import { readDatabaseFiles } from '../../test/support/databaseFiles';
import { seedTranscribedRecording } from '../../test/support/recordings';
import { ENGLISH_TO_SPANISH } from '../../test/support/translation';

const SECRET = 'zzsecretword';

async function deleteRecording(app) {
  const { recordingId } = await seedTranscribedRecording(app, { paragraphs: [`The code is ${SECRET}.`] });
  await app.services.recordings.deleteRecording(recordingId, { deleteSource: false });
}

async function deleteThread(app) {
  const { threadId } = await askQuestion(app, `What is ${SECRET}?`);
  await app.services.chat.deleteThread(threadId);
}

async function deleteNoteWithoutBody({ services }) {
  const { value } = await services.knowledge.createNote({ title: SECRET, body: '' });
  await services.knowledge.deleteSources([value.sourceId]);
}

async function translateSecret({ adapters, services }) {
  adapters.languageModel.enqueueCompletion(`Di ${SECRET}.`);
  return (await services.translation.text.translate(`Say ${SECRET}.`, ENGLISH_TO_SPANISH)).value.id;
}

async function deleteTranslation(app) {
  await app.services.translation.deleteTranslation(await translateSecret(app));
}

async function clearTranslations(app) {
  await translateSecret(app);
  await app.services.translation.clearHistory();
}

test.each([
  ['a recording', deleteRecording],
  ['a thread', deleteThread],
  ['a note without a body', deleteNoteWithoutBody],
  ['a translation', deleteTranslation],
  ['all translations', clearTranslations],
])('deleting %s leaves none of its text in the database files', async (_description, createAndDelete) => {
  const app = await createTestServices();

  await createAndDelete(app);
  await app.waitUntilIdle();

  expect(readDatabaseFiles(app).match(SECRET)?.[0]).toBeUndefined();
});

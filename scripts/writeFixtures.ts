import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createAdtsFrames } from '../dev/fakes/adtsFrames';
import { createNodeSqlOpener } from '../dev/node/nodeSqlConnection';
import { CONTENT_MIGRATIONS } from '../src/core/database/migrations/migrations';
import { CONTENT_DATABASE_PATH, MODELS_DIRECTORY } from '../src/core/runtime/storagePaths';
import {
  BACKUP_FILE_NAME,
  findIdByTitle,
  getValue,
  importAudio,
  saveBackup,
} from '../test/faults/app/actions';
import { closeAndCopy } from '../test/faults/app/closeAndCopy';
import { writeAndPickFile } from '../test/faults/app/externalFiles';
import { getStorageDirectory, launchApp, type App } from '../test/faults/app/launchApp';
import { seedLibrary, TITLES } from '../test/faults/app/seedLibrary';

// Writes the fixtures of the current format. Those of earlier formats are never written again.

const OUTPUT_DIRECTORY = path.join(__dirname, `../test/fixtures/format-${CONTENT_MIGRATIONS.length}`);

/** Each table and index takes at least a page, so small pages keep the fixture small. */
async function createSmallPageDatabase(storageDirectory: string): Promise<void> {
  const openConnection = createNodeSqlOpener((storagePath) => path.join(storageDirectory, storagePath));
  const connection = await openConnection(CONTENT_DATABASE_PATH);
  await connection.execute('PRAGMA page_size = 1024', []);
  await connection.execute('VACUUM', []);
  await connection.close();
}

async function addDrafts(app: App): Promise<void> {
  const { knowledge, transcripts } = app.services;
  await knowledge.saveDraft({ newKind: 'note' }, { title: 'Ideas', body: 'Ask about naps.' });
  const recordingId = await findIdByTitle(app, 'recordings', TITLES.recording);
  const [paragraph] = await transcripts.listParagraphs(recordingId);
  await transcripts.saveDraft(recordingId, { [paragraph!.id]: 'The participants slept nine hours.' });
}

async function addFailedTranscription(app: App): Promise<void> {
  const recordingId = getValue(
    await importAudio(app, await writeAndPickFile(app, 'Memo.aac', createAdtsFrames(50))),
  );
  app.adapters.speechRecognizer.failNextRecognition();
  getValue(await app.services.transcription.enqueue(recordingId));
  await app.context.tasks.waitUntilIdle();
}

async function writeFixtures(): Promise<void> {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'knowledge-base-fixtures-'));
  await createSmallPageDatabase(getStorageDirectory(workDirectory));
  const app = await launchApp(workDirectory);
  await seedLibrary(app);
  await addDrafts(app);
  await addFailedTranscription(app);
  app.adapters.languageModel.enqueueCompletion('Guten Morgen.');
  getValue(await app.services.translation.text.translate('Good morning.', { from: 'en', to: 'de' }));
  getValue(await app.services.billing.purchasePass('year'));
  getValue(await saveBackup(app));

  const outputStorageDirectory = path.join(OUTPUT_DIRECTORY, 'storage');
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await closeAndCopy(app, getStorageDirectory(workDirectory), outputStorageDirectory);
  rmSync(path.join(outputStorageDirectory, MODELS_DIRECTORY), { recursive: true });
  cpSync(path.join(app.externalDirectory, BACKUP_FILE_NAME), path.join(OUTPUT_DIRECTORY, BACKUP_FILE_NAME));
  rmSync(workDirectory, { recursive: true });
  console.log(`Wrote ${OUTPUT_DIRECTORY}`);
}

void writeFixtures();

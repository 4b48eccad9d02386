import { installModels } from '../../../dev/samples/installModels';
import { captureAudio, getValue } from './actions';
import { copyAndPickFile } from './externalFiles';
import type { App } from './launchApp';

export const TITLES = { note: 'Budget', pdf: 'paper', recording: 'Interview' };

async function addSources(app: App): Promise<void> {
  const { knowledge } = app.services;
  const { categoryId } = getValue(await knowledge.createCategory('Thesis'));
  const body = 'The budget of the sleep study is 40,000 euros. Überstunden are paid. 実験は三月に始まる。';
  const { sourceId } = getValue(await knowledge.createNote({ title: TITLES.note, body, categoryId }));
  getValue(await knowledge.setTopics(sourceId, ['Funding']));
  await knowledge.importFiles([await copyAndPickFile(app, 'dev/samples/documents/paper.pdf')]);
}

async function addRecording(app: App): Promise<void> {
  const { highlights, recordings, transcription, transcripts } = app.services;
  const recordingId = getValue(await recordings.recorder.start(TITLES.recording));
  await captureAudio(app, 2_000);
  await recordings.recorder.addBookmark();
  await captureAudio(app, 2_000);
  getValue(await recordings.recorder.stop());
  app.adapters.speechRecognizer.enqueueText('The participants slept eight hours before the test.');
  getValue(await transcription.enqueue(recordingId));
  await app.context.tasks.waitUntilIdle();
  const [paragraph] = await transcripts.listParagraphs(recordingId);
  getValue(await highlights.add({ paragraphId: paragraph!.id }));
  getValue(await transcripts.addToKnowledgeBase(recordingId));
}

/** Installs the models and adds a note, a PDF, a transcribed recording and a cited answer. */
export async function seedLibrary(app: App): Promise<void> {
  await installModels(app);
  await addSources(app);
  await addRecording(app);
  await app.context.tasks.waitUntilIdle();
  getValue(await app.services.chat.askQuestion({ text: 'What is the budget of the sleep study?' }));
  await app.context.tasks.waitUntilIdle();
}

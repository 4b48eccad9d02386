import type { Session } from '../../src/core/openSession';
import type { Outcome } from '../../src/core/runtime/outcome';
import type { Controls } from '../controls';
import { installModels } from './installModels';
import { SAMPLE_NOTES, type SampleCategory } from './notes';
import { fetchSampleFile } from './sampleFiles';

const DAY_MS = 86_400_000;
const SAMPLE_DOCUMENTS = [
  { fileId: 'paper', category: 'Thesis', ageDays: 1, topics: ['Spaced practice', 'Memory', 'Sleep'] },
  { fileId: 'whiteboard', category: 'Thesis', ageDays: 4, topics: ['Study design'] },
  { fileId: 'reader', category: 'Psychology', ageDays: 7, topics: ['Memory', 'Attention', 'Sleep'] },
] as const;

function getValue<Value>(outcome: Outcome<Value, string> | undefined): Value {
  if (!outcome?.ok)
    throw new Error(`A sample was refused with code ${outcome?.code}. Reset the preview and try again.`);
  return outcome.value;
}

async function createCategories({
  services: { knowledge },
}: Session): Promise<Record<SampleCategory, string>> {
  const createCategory = async (name: string) => getValue(await knowledge.createCategory(name)).categoryId;
  return {
    Psychology: await createCategory('Psychology'),
    Thesis: await createCategory('Thesis'),
    Meetings: await createCategory('Meetings'),
  };
}

async function addLecture({ context, services }: Session, categoryId: string): Promise<void> {
  const [result] = await services.recordings.importFiles(
    [await fetchSampleFile('lecture')],
    'imported_audio',
  );
  const recordingId = getValue(result);
  getValue(await services.transcription.enqueue(recordingId, {}));
  await context.tasks.waitUntilIdle();
  const { sourceId } = getValue(await services.transcripts.addToKnowledgeBase(recordingId, categoryId));
  await services.knowledge.setTopics(sourceId, ['Memory', 'Sleep', 'Spaced practice']);
}

/** Adds the samples through the real services, with the clock set back to each sample's date. */
export async function loadSampleLibrary(session: Session, controls: Controls): Promise<void> {
  const { knowledge } = session.services;
  const { clockOffsetMs } = controls.getValues();
  const setAgeDays = (ageDays: number) =>
    controls.setValues({ clockOffsetMs: clockOffsetMs - ageDays * DAY_MS });

  await installModels(session);
  const categoryIds = await createCategories(session);
  try {
    for (const { title, body, category, ageDays, topics } of SAMPLE_NOTES) {
      setAgeDays(ageDays);
      const categoryId = category ? categoryIds[category] : undefined;
      const { sourceId } = getValue(await knowledge.createNote({ title, body, categoryId }));
      await knowledge.setTopics(sourceId, topics);
    }
    for (const { fileId, category, ageDays, topics } of SAMPLE_DOCUMENTS) {
      setAgeDays(ageDays);
      const [importId] = await knowledge.importFiles([await fetchSampleFile(fileId)], categoryIds[category]);
      await session.context.tasks.waitUntilIdle();
      // A sample that the user has already imported is a duplicate, and creates no source.
      const source = await knowledge.getSource(importId!);
      if (source) await knowledge.setTopics(source.id, [...topics]);
    }
  } finally {
    setAgeDays(0);
  }
  await knowledge.clearFinishedImports();
  await addLecture(session, categoryIds.Psychology);
  await session.context.tasks.waitUntilIdle();
}

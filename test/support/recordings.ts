import { createWavHeader } from '../../src/core/recordings/audio/wavFile';
import { insertParagraphs, listParagraphs, type Paragraph } from '../../src/core/recordings/paragraphStore';
import type { ExternalFile } from '../../src/ports/FileStore';
import type { TestServices } from './createTestServices';
import { createExternalFile } from './temporaryFiles';

interface WavOptions {
  name?: string;
  durationMs?: number;
  sampleRateHz?: number;
  channelCount?: number;
  isSilent?: boolean;
}

/** Creates a 16-bit WAV file that holds a steady tone, as a picker would return it. */
export function createWavFile({
  name = 'Lecture.wav',
  durationMs = 2_000,
  sampleRateHz = 16_000,
  channelCount = 1,
  isSilent = false,
}: WavOptions = {}): Promise<ExternalFile> {
  const oneSecond = Int16Array.from({ length: sampleRateHz * channelCount }, (_, index) =>
    isSilent ? 0 : 8_000 * Math.sin((2 * Math.PI * 220 * Math.floor(index / channelCount)) / sampleRateHz),
  );
  const sampleCount = Math.round((durationMs * sampleRateHz) / 1000) * channelCount;
  const header = createWavHeader(sampleCount * 2, { sampleRateHz, channelCount });
  const bytes = new Uint8Array(header.length + sampleCount * 2);
  bytes.set(header);
  const samples = new Int16Array(bytes.buffer, header.length);
  for (let offset = 0; offset < sampleCount; offset += oneSecond.length) {
    samples.set(oneSecond.subarray(0, sampleCount - offset), offset);
  }
  return createExternalFile(name, bytes, 'audio/wav');
}

/** Imports `file`, waits until it is prepared, and returns the recording's id. */
export async function importRecording(
  { services, waitUntilIdle }: TestServices,
  file: ExternalFile,
): Promise<string> {
  const [result] = await services.recordings.importFiles([file], 'imported_audio');
  if (!result?.ok) throw new Error(`Importing file (${file.name}) failed with code (${result?.code})`);
  await waitUntilIdle();
  return result.value;
}

interface TranscriptOptions {
  title?: string;
  paragraphs: string[];
  paragraphDurationMs?: number;
}

/** Creates a prepared recording whose transcript is done. Paragraph N starts at N × `paragraphDurationMs`. */
export async function seedTranscribedRecording(
  testServices: TestServices,
  { title = 'Lecture', paragraphs, paragraphDurationMs = 5_000 }: TranscriptOptions,
): Promise<{ recordingId: string; paragraphs: Paragraph[] }> {
  const { context, services } = testServices;
  const durationMs = Math.max(1, paragraphs.length) * paragraphDurationMs;
  const recordingId = await importRecording(testServices, await createWavFile({ durationMs }));
  await services.recordings.renameRecording(recordingId, title);

  const revision = 1;
  const rows = paragraphs.map((text, index) => {
    const times = { startMs: index * paragraphDurationMs, endMs: (index + 1) * paragraphDurationMs };
    const segments = [{ offset: 0, ...times }];
    return {
      id: context.adapters.idGenerator.createId(),
      recordingId,
      revision,
      index,
      text,
      segments,
      ...times,
    };
  });
  await context.db.transaction().execute(async (transaction) => {
    await insertParagraphs(transaction, rows);
    await transaction
      .updateTable('recordings')
      .set({ transcriptStatus: 'done', transcriptRevision: revision, language: 'en' })
      .where('id', '=', recordingId)
      .execute();
  });
  context.changes.emit({ topic: 'recordings', id: recordingId });
  context.changes.emit({ topic: 'transcript', id: recordingId });
  return { recordingId, paragraphs: await listParagraphs(context.db, recordingId) };
}

import type { ExternalFile } from '../../../ports/FileStore';
import type { RecordingOrigin } from '../../database/tables/recordings';
import { deriveTitleFromFileName } from '../../knowledge/names';
import type { CoreContext } from '../../runtime/CoreContext';
import { throwIfAborted } from '../../runtime/abort';
import { fail, succeed, type Outcome } from '../../runtime/outcome';
import { TEMPORARY_DIRECTORY } from '../../runtime/storagePaths';
import { hasStorageFor } from '../../runtime/storageReserve';
import { inspectContainer, type ContainerInfo } from '../audio/inspectContainer';
import { WAV_BYTES_PER_SECOND } from '../audio/wavFile';
import { deleteUnreferencedFile, getAudioFilePath, markFileUnreferenced } from '../audioFiles';
import { listSeekableFormats } from '../preparation/createSeekableFile';
import { insertRecording } from '../recordingStore';
import { validateAudioFile, type ValidationFailureCode } from './validateAudioFile';

export interface ImportedFile extends ExternalFile {
  /** An idempotency key: a second import with the same key returns the first one's recording. */
  importKey?: string;
}

export type ImportOrigin = Exclude<RecordingOrigin, 'recorded'>;

export interface ImportJob {
  /** Becomes the recording's id. */
  id: string;
  file: ImportedFile;
  origin: ImportOrigin;
  signal: AbortSignal;
  onProgress(copiedFraction: number): void;
}

export type ImportFileFailureCode = ValidationFailureCode | 'insufficient_storage';

const PROGRESS_INTERVAL_MS = 250;

/** Formats that only a system decoder reads. iOS selects its parser by the file's extension. */
const SYSTEM_EXTENSIONS = [
  'aif',
  'aifc',
  'aiff',
  'amr',
  'awb',
  'caf',
  'au',
  'ac3',
  '3gp',
  '3g2',
  'avi',
  'mp3',
  'wav',
  'ts',
];

function selectExtension(container: ContainerInfo | null, fileName: string): string {
  const lowerCaseName = fileName.toLowerCase();
  return (
    container?.extension ??
    SYSTEM_EXTENSIONS.find((extension) => lowerCaseName.endsWith(`.${extension}`)) ??
    'audio'
  );
}

async function copyWithProgress(
  { adapters, tasks }: CoreContext,
  job: ImportJob,
  path: string,
): Promise<void> {
  const { clock, fileStore } = adapters;
  function reportProgress(): void {
    tasks.run('measure import progress', async () => {
      const copiedBytes = (await fileStore.getSizeBytes(path)) ?? 0;
      job.onProgress(Math.min(1, copiedBytes / Math.max(1, job.file.sizeBytes)));
    });
    cancelTimer = clock.setTimer(reportProgress, PROGRESS_INTERVAL_MS);
  }
  let cancelTimer = clock.setTimer(reportProgress, PROGRESS_INTERVAL_MS);
  try {
    await fileStore.copyExternalFile(job.file, path);
  } finally {
    cancelTimer();
  }
}

async function registerCopy(
  { adapters, db }: CoreContext,
  { id, file, origin, signal }: ImportJob,
  filePath: string,
  container: ContainerInfo | null,
): Promise<Outcome<string, ImportFileFailureCode>> {
  const validation = await validateAudioFile(adapters, filePath, signal);
  if (!validation.ok) return validation;
  const durationMs = validation.value;

  // 16 kHz WAV takes 256 kbit/s, which also bounds an ordinary AAC track.
  const needsConversion = listSeekableFormats(container, { origin, filePath }).length > 0;
  const wavSizeBytes = (durationMs / 1000) * WAV_BYTES_PER_SECOND;
  const convertedSizeBytes = container?.isAac ? Math.min(wavSizeBytes, file.sizeBytes) : wavSizeBytes;
  if (needsConversion && !(await hasStorageFor(adapters.fileStore, convertedSizeBytes)))
    return fail('insufficient_storage');

  throwIfAborted(signal);
  await insertRecording(db, {
    id,
    title: deriveTitleFromFileName(file.name),
    filePath,
    durationMs,
    origin,
    audioStatus: 'preparing',
    importKey: file.importKey,
    createdAt: adapters.clock.now(),
  });
  return succeed(id);
}

/** Copies one file into the library. On a failure, a cancellation or a kill, no row or file remains. */
export async function importFile(
  context: CoreContext,
  job: ImportJob,
): Promise<Outcome<string, ImportFileFailureCode>> {
  const { fileStore } = context.adapters;
  if (!(await hasStorageFor(fileStore, job.file.sizeBytes))) return fail('insufficient_storage');
  throwIfAborted(job.signal);

  const stagingPath = `${TEMPORARY_DIRECTORY}/import-${job.id}`;
  let unreferencedPath: string | null = null;
  try {
    await copyWithProgress(context, job, stagingPath);
    job.onProgress(1);
    const container = await inspectContainer(fileStore, stagingPath, job.signal);
    if (container?.hasVideo && !container.hasAudio) return fail('no_audio_track');

    unreferencedPath = getAudioFilePath(job.id, selectExtension(container, job.file.name));
    await markFileUnreferenced(context.db, unreferencedPath);
    await fileStore.move(stagingPath, unreferencedPath);
    const outcome = await registerCopy(context, job, unreferencedPath, container);
    if (outcome.ok) unreferencedPath = null;
    return outcome;
  } finally {
    await fileStore.delete(stagingPath);
    if (unreferencedPath) await deleteUnreferencedFile(context, unreferencedPath);
  }
}

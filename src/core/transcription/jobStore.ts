import type { Selectable } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import type { TranscriptStatus } from '../database/tables/recordings';
import type { TranscriptionFailureCode, TranscriptionTables } from '../database/tables/transcription';
import { deleteRevision } from '../recordings/paragraphStore';
import { AbortError } from '../runtime/abort';
import { reattachHighlights } from './reattachHighlights';

export type JobRow = Selectable<TranscriptionTables['transcriptionJobs']> & {
  filePath: string;
  durationMs: number;
  transcriptStatus: TranscriptStatus;
  transcriptRevision: number;
};

function selectJobs(db: ContentDatabase) {
  // A cross join makes SQLite scan the few jobs, not all recordings.
  return db
    .selectFrom('transcriptionJobs')
    .crossJoin('recordings')
    .whereRef('recordings.id', '=', 'transcriptionJobs.recordingId')
    .selectAll('transcriptionJobs')
    .select(['filePath', 'durationMs', 'transcriptStatus', 'transcriptRevision']);
}

export function findJob(db: ContentDatabase, recordingId: string): Promise<JobRow | undefined> {
  return selectJobs(db).where('recordingId', '=', recordingId).executeTakeFirst();
}

export async function setStatus(
  db: ContentDatabase,
  recordingId: string,
  transcriptStatus: TranscriptStatus,
): Promise<void> {
  await db.updateTable('recordings').set({ transcriptStatus }).where('id', '=', recordingId).execute();
}

/** Marks the oldest job whose audio is ready as running. A job found running was left by a killed process. */
export function claimNextJob(db: ContentDatabase): Promise<JobRow | undefined> {
  return db.transaction().execute(async (transaction) => {
    const job = await selectJobs(transaction)
      .where('transcriptStatus', 'in', ['queued', 'running'])
      .where('audioStatus', '=', 'ready')
      .orderBy('queuedAt')
      .orderBy('recordings.createdAt')
      .limit(1)
      .executeTakeFirst();
    if (job) await setStatus(transaction, job.recordingId, 'running');
    return job;
  });
}

export async function isJobRunning(db: ContentDatabase, recordingId: string): Promise<boolean> {
  return (await findJob(db, recordingId))?.transcriptStatus === 'running';
}

/** Runs `write` in a transaction. Rejects with `AbortError` if the job was cancelled or its recording deleted. */
export function writeWhileRunning(
  db: ContentDatabase,
  recordingId: string,
  write: (transaction: ContentDatabase) => Promise<unknown>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    if (!(await isJobRunning(transaction, recordingId))) throw new AbortError();
    await write(transaction);
  });
}

async function deleteJob(transaction: ContentDatabase, recordingId: string): Promise<void> {
  await transaction.deleteFrom('transcriptionJobs').where('recordingId', '=', recordingId).execute();
}

/** Deletes `job` and its paragraphs. The recording keeps its earlier transcript, if it has one. */
export async function discardJob(
  transaction: ContentDatabase,
  job: JobRow,
  statusWithoutTranscript: TranscriptStatus,
): Promise<void> {
  await deleteRevision(transaction, job.recordingId, job.revision);
  await deleteJob(transaction, job.recordingId);
  const hasTranscript = job.revision !== job.transcriptRevision;
  await setStatus(transaction, job.recordingId, hasTranscript ? 'done' : statusWithoutTranscript);
}

export async function failJob(
  transaction: ContentDatabase,
  recordingId: string,
  failureCode: TranscriptionFailureCode,
): Promise<void> {
  await transaction
    .updateTable('transcriptionJobs')
    .set({ failureCode })
    .where('recordingId', '=', recordingId)
    .execute();
  await setStatus(transaction, recordingId, 'failed');
}

/** Makes the job's revision the transcript. */
export async function completeJob(
  transaction: ContentDatabase,
  job: JobRow,
  language: string | null,
): Promise<void> {
  const { recordingId, revision, transcriptRevision } = job;
  await reattachHighlights(transaction, recordingId, revision);
  if (revision !== transcriptRevision) await deleteRevision(transaction, recordingId, transcriptRevision);
  await deleteJob(transaction, recordingId);
  await transaction
    .updateTable('recordings')
    .set({ transcriptStatus: 'done', transcriptRevision: revision, language })
    .where('id', '=', recordingId)
    .execute();
}

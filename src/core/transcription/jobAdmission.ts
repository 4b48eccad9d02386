import type { ContentDatabase } from '../database/ContentDatabase';
import { fail, type Outcome, succeed } from '../runtime/outcome';
import { discardJob, findJob, type JobRow, setStatus } from './jobStore';
import type { TranscriptionOptions } from './TranscriptionService';

interface AdmissionRequest {
  recordingId: string;
  options: Partial<TranscriptionOptions>;
  queuedAt: number;
  isModelReady: boolean;
  canTranscribe(durationMs: number): boolean;
}

function hasOptions(
  job: JobRow,
  { language = job.language, vocabulary = job.vocabulary }: AdmissionRequest['options'],
) {
  return language === job.language && vocabulary === job.vocabulary;
}

/** Queues a new job, or resumes the recording's failed one. Does nothing if a job is already under way. */
export async function admitJob(
  transaction: ContentDatabase,
  { recordingId, options, queuedAt, isModelReady, canTranscribe }: AdmissionRequest,
): Promise<Outcome<undefined, 'too_long' | 'model_missing'>> {
  const { durationMs, transcriptStatus, transcriptRevision } = await transaction
    .selectFrom('recordings')
    .select(['durationMs', 'transcriptStatus', 'transcriptRevision'])
    .where('id', '=', recordingId)
    .executeTakeFirstOrThrow(() => new Error(`recordingId (${recordingId}) does not exist`));
  if (transcriptStatus === 'queued' || transcriptStatus === 'running') return succeed();

  const failedJob = await findJob(transaction, recordingId);
  const isResuming = failedJob !== undefined && hasOptions(failedJob, options);
  if (!isResuming && !canTranscribe(durationMs)) {
    if (transcriptStatus === 'none') await setStatus(transaction, recordingId, 'too_long');
    return fail('too_long');
  }
  if (!isModelReady) return fail('model_missing');

  if (isResuming) {
    await transaction
      .updateTable('transcriptionJobs')
      .set({ previousStatus: 'failed', queuedAt })
      .where('recordingId', '=', recordingId)
      .execute();
  } else {
    const { language = 'auto', vocabulary = '' } = options;
    if (failedJob) await discardJob(transaction, failedJob, 'none');
    await transaction
      .updateTable('recordings')
      .set({ requestedLanguage: language, vocabulary })
      .where('id', '=', recordingId)
      .execute();
    await transaction
      .insertInto('transcriptionJobs')
      .values({
        recordingId,
        // A first transcript is written in place, so that its finished paragraphs are usable after a failure.
        revision: failedJob?.revision ?? transcriptRevision + (transcriptStatus === 'done' ? 1 : 0),
        language,
        vocabulary,
        isLengthUnlimited: canTranscribe(Infinity) ? 1 : 0,
        previousStatus: failedJob ? 'none' : transcriptStatus,
        queuedAt,
      })
      .execute();
  }
  await setStatus(transaction, recordingId, 'queued');
  return succeed();
}

export async function cancelJob(transaction: ContentDatabase, recordingId: string): Promise<void> {
  const job = await findJob(transaction, recordingId);
  if (!job) return;
  if (job.transcriptStatus === 'failed') return discardJob(transaction, job, 'none');
  if (job.previousStatus === 'failed') return setStatus(transaction, recordingId, 'failed');
  return discardJob(transaction, job, job.previousStatus);
}

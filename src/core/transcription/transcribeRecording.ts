import type { InferenceScheduler } from '../models/InferenceScheduler';
import type { CoreContext } from '../runtime/CoreContext';
import { recognizeWindow } from '../speech/recognizeWindow';
import { SPEECH_DETECTION_OPTIONS } from '../speech/speechDetection';
import { appendWindow } from './appendWindow';
import { completeJob, type JobRow, writeWhileRunning } from './jobStore';
import {
  addDetectedLanguage,
  buildRecognitionPrompt,
  getRecordingLanguage,
  getWindowLanguage,
} from './languageRules';
import { createProgressEstimator } from './progressEstimate';
import { streamSpeechWindows } from './streamSpeechWindows';
import type { TranscriptionProgress } from './TranscriptionService';
import type { SpeechWindow } from './windowPacker';

interface RunOptions {
  inference: InferenceScheduler;
  signal: AbortSignal;
  onProgress(progress: TranscriptionProgress): void;
  onWindowCommitted(): void;
}

/** Runs `job` from its resume offset to the end. Each window commits together with the new offset. */
export async function transcribeRecording(
  { adapters, db, changes }: CoreContext,
  job: JobRow,
  { inference, signal, onProgress, onWindowCommitted }: RunOptions,
): Promise<void> {
  const { recordingId } = job;
  const jobOptions = { priority: 'transcription', signal } as const;
  const prompt = buildRecognitionPrompt(job);
  const estimator = createProgressEstimator(job.durationMs, adapters.clock.now);
  let detectedLanguages = JSON.parse(job.detectedLanguages) as string[];

  function reportProgress(positionMs: number): void {
    onProgress({ recordingId, ...estimator.estimateProgress(positionMs) });
  }

  async function transcribeWindow(speechWindow: SpeechWindow): Promise<void> {
    const language = getWindowLanguage(job.language, detectedLanguages);
    const recognition = await inference.withSpeechRecognizer(jobOptions, (recognizer, engineSignal) =>
      recognizeWindow(recognizer, { samples: speechWindow.samples, language, prompt, signal: engineSignal }),
    );
    // The language reported for music or noise means nothing.
    if (recognition.segments.length > 0) {
      detectedLanguages = addDetectedLanguage(detectedLanguages, recognition.language);
    }
    await writeWhileRunning(db, recordingId, async (transaction) => {
      await appendWindow(transaction, adapters.idGenerator, { job, speechWindow, recognition });
      await transaction
        .updateTable('transcriptionJobs')
        .set({ resumeOffsetMs: speechWindow.endMs, detectedLanguages: JSON.stringify(detectedLanguages) })
        .where('recordingId', '=', recordingId)
        .execute();
    });
    onWindowCommitted();
    changes.emit({ topic: 'transcript', id: recordingId });
    estimator.recordWindow(speechWindow.endMs);
    reportProgress(speechWindow.endMs);
  }

  reportProgress(job.resumeOffsetMs);
  // A kill between the last window and completion leaves nothing to decode.
  if (job.resumeOffsetMs < job.durationMs) {
    await streamSpeechWindows(adapters.audioDecoder, job.filePath, {
      startMs: job.resumeOffsetMs,
      signal,
      detectSpeech: (samples) =>
        inference.withVoiceActivityDetector(jobOptions, (detector) =>
          detector.detectSpeech(samples, SPEECH_DETECTION_OPTIONS),
        ),
      onWindow: transcribeWindow,
      onProgress: reportProgress,
    });
  }
  const language = getRecordingLanguage(job.language, detectedLanguages);
  await writeWhileRunning(db, recordingId, (transaction) => completeJob(transaction, job, language));
}

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createWavHeader } from '../../src/core/recordings/audio/wavFile';
import { listParagraphs } from '../../src/core/recordings/paragraphStore';
import { concatenateSamples, toSampleCount } from '../../src/core/speech/pcm';
import { PCM_SAMPLE_RATE_HZ } from '../../src/ports/AudioDecoder';
import type { ExternalFile } from '../../src/ports/FileStore';
import type { TestServices } from './createTestServices';
import { createExternalFile } from './temporaryFiles';

const LECTURE_PATH = path.join(__dirname, '../../dev/samples/lecture/lecture.wav');

export function createLectureFile(): Promise<ExternalFile> {
  return createExternalFile('Lecture 7.wav', readFileSync(LECTURE_PATH), 'audio/wav');
}

/** A constant level, which the fake voice activity detector takes for speech. */
export function createSound(durationMs: number): Int16Array {
  return new Int16Array(toSampleCount(durationMs)).fill(5000);
}

export function createSilence(durationMs: number): Int16Array {
  return new Int16Array(toSampleCount(durationMs));
}

export function createWavFileFrom(parts: Int16Array[]): Promise<ExternalFile> {
  const data = new Uint8Array(concatenateSamples(parts).buffer);
  const header = createWavHeader(data.length, { sampleRateHz: PCM_SAMPLE_RATE_HZ, channelCount: 1 });
  const bytes = new Uint8Array(header.length + data.length);
  bytes.set(header);
  bytes.set(data, header.length);
  return createExternalFile('Meeting.wav', bytes, 'audio/wav');
}

/** Returns the recording's transcription state and the paragraphs of its transcript. */
export async function readTranscript({ context }: TestServices, recordingId: string) {
  const { transcriptStatus, language } = await context.db
    .selectFrom('recordings')
    .select(['transcriptStatus', 'language'])
    .where('id', '=', recordingId)
    .executeTakeFirstOrThrow();
  const paragraphs = await listParagraphs(context.db, recordingId);
  const text = paragraphs.map((paragraph) => paragraph.text).join(' ');
  return { status: transcriptStatus, language, paragraphs, text };
}

import { appendFileSync, closeSync, mkdtempSync, openSync, rmSync, writeFileSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Session } from '../../src/core/openSession';
import { createWavHeader } from '../../src/core/recordings/audio/wavFile';
import { PCM_SAMPLE_RATE_HZ } from '../../src/ports/AudioDecoder';
import { describeExternalFile } from './nodeFileStore';

const FORMAT = { sampleRateHz: PCM_SAMPLE_RATE_HZ, channelCount: 1 };

function writeWavFile(filePath: string, chunks: Iterable<Int16Array>): void {
  writeFileSync(filePath, createWavHeader(0, FORMAT));
  let dataBytes = 0;
  for (const chunk of chunks) {
    appendFileSync(filePath, new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.byteLength));
    dataBytes += chunk.byteLength;
  }
  const descriptor = openSync(filePath, 'r+');
  writeSync(descriptor, createWavHeader(dataBytes, FORMAT));
  closeSync(descriptor);
}

/** Imports `chunks` of 16 kHz mono PCM as a recording, transcribes it and returns its id. */
export async function transcribeSamples(
  { context, services }: Session,
  chunks: Iterable<Int16Array>,
): Promise<string> {
  const directory = mkdtempSync(path.join(tmpdir(), 'knowledge-base-audio-'));
  try {
    const filePath = path.join(directory, 'recording.wav');
    writeWavFile(filePath, chunks);
    const [result] = await services.recordings.importFiles(
      [await describeExternalFile(filePath)],
      'imported_audio',
    );
    if (!result?.ok) throw new Error(`The import failed with code (${result?.code})`);
    await services.transcription.enqueue(result.value);
    await context.tasks.waitUntilIdle();
    const status = (await services.recordings.getRecording(result.value))?.transcriptStatus;
    if (status !== 'done') throw new Error(`The transcription ended with transcriptStatus (${status})`);
    return result.value;
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

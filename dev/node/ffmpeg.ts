import { execFileSync } from 'node:child_process';

import { PCM_SAMPLE_RATE_HZ } from '../../src/ports/AudioDecoder';

const PCM_FORMAT = ['-f', 's16le', '-ar', String(PCM_SAMPLE_RATE_HZ), '-ac', '1'];

function runFfmpeg(args: string[], input: Uint8Array): Uint8Array {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], { input, maxBuffer: Infinity });
}

/** Decodes the bytes of a WAV or FLAC file to 16 kHz mono PCM. */
export function decodeWithFfmpeg(fileBytes: Uint8Array): Int16Array {
  return new Int16Array(new Uint8Array(runFfmpeg(['-i', '-', ...PCM_FORMAT, '-'], fileBytes)).buffer);
}

/** Writes 16 kHz mono PCM in the format that the extension of `outputPath` names. */
export function encodeWithFfmpeg(samples: Int16Array, outputPath: string): void {
  const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
  runFfmpeg([...PCM_FORMAT, '-i', '-', '-bitexact', outputPath], bytes);
}

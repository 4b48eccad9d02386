// Voices paragraphs.json and writes lecture.wav, script.json and fingerprints.json. Needs espeak-ng and ffmpeg.
// Usage: npx tsx dev/samples/lecture/generateLecture.ts
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { concatenateSamples, getDurationMs, sliceSamples, toSampleCount } from '../../../src/core/speech/pcm';
import { decodeWithFfmpeg, encodeWithFfmpeg } from '../../node/ffmpeg';
import { computeEnvelope, ENVELOPE_FRAME_MS, FINGERPRINT_FRAME_COUNT } from './fingerprint';
import paragraphs from './paragraphs.json';

const TITLE = 'Lecture 7: Memory and sleep';
const SENTENCE_PAUSE_MS = 600;
const PARAGRAPH_PAUSE_MS = 1800;

function synthesizeSentence(text: string): Int16Array {
  const samples = decodeWithFfmpeg(execFileSync('espeak-ng', ['-v', 'en-us', '-s', '148', '--stdout', text]));
  const audibleFrameIndexes = computeEnvelope(samples).flatMap((level, index) => (level > 0 ? [index] : []));
  const startMs = audibleFrameIndexes[0]! * ENVELOPE_FRAME_MS;
  return sliceSamples(samples, startMs, (audibleFrameIndexes.at(-1)! + 1) * ENVELOPE_FRAME_MS);
}

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(path.join(__dirname, fileName), JSON.stringify(value));
}

const parts: Int16Array[] = [];
const sentences = [];
const fingerprints = [];
let durationMs = 0;

function appendSamples(samples: Int16Array): void {
  parts.push(samples);
  durationMs += getDurationMs(samples);
}

appendSamples(new Int16Array(toSampleCount(SENTENCE_PAUSE_MS)));
for (const [paragraphIndex, texts] of paragraphs.entries()) {
  for (const text of texts) {
    const samples = synthesizeSentence(text);
    sentences.push({ paragraphIndex, startMs: durationMs, endMs: durationMs + getDurationMs(samples), text });
    fingerprints.push(computeEnvelope(samples).slice(0, FINGERPRINT_FRAME_COUNT));
    appendSamples(samples);
    appendSamples(
      new Int16Array(toSampleCount(text === texts.at(-1) ? PARAGRAPH_PAUSE_MS : SENTENCE_PAUSE_MS)),
    );
  }
}

encodeWithFfmpeg(concatenateSamples(parts), path.join(__dirname, 'lecture.wav'));
writeJson('script.json', { title: TITLE, durationMs, sentences });
writeJson('fingerprints.json', fingerprints);

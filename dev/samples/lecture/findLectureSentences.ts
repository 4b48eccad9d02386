import { getDurationMs } from '../../../src/core/speech/pcm';
import type { RecognizedSegment } from '../../../src/ports/SpeechRecognizer';
import { computeEnvelope, correlateAt, ENVELOPE_FRAME_MS } from './fingerprint';
import fingerprints from './fingerprints.json';
import script from './script.json';

const MIN_CORRELATION = 0.93;
const SILENT_LEVEL = 2;
const ONSET_FRAME_COUNT = 10;

/** A sentence begins near a change from silence to sound, so only those frames are compared. */
function listOnsetFrames(envelope: number[]): number[] {
  const hasSound = (levels: number[]) => levels.some((level) => level > SILENT_LEVEL);
  return [...envelope.keys()].filter(
    (index) =>
      (envelope[index - ONSET_FRAME_COUNT] ?? 0) <= SILENT_LEVEL &&
      hasSound(envelope.slice(index, index + ONSET_FRAME_COUNT)),
  );
}

function findFingerprint(envelope: number[], onsetFrames: number[], fingerprint: number[]): number | null {
  let best = { frameIndex: null as number | null, correlation: MIN_CORRELATION };
  for (const frameIndex of onsetFrames) {
    const correlation = correlateAt(envelope, frameIndex, fingerprint);
    if (correlation > best.correlation) best = { frameIndex, correlation };
  }
  return best.frameIndex;
}

/** Returns the sample lecture's sentences that begin in `samples`, with times relative to its start. */
export function findLectureSentences(samples: Int16Array): RecognizedSegment[] {
  const envelope = computeEnvelope(samples);
  const onsetFrames = listOnsetFrames(envelope);
  return script.sentences
    .flatMap((sentence, sentenceIndex) => {
      const frameIndex = findFingerprint(envelope, onsetFrames, fingerprints[sentenceIndex]!);
      if (frameIndex === null) return [];
      const startMs = frameIndex * ENVELOPE_FRAME_MS;
      const endMs = Math.min(startMs + sentence.endMs - sentence.startMs, getDurationMs(samples));
      return [{ startMs, endMs, text: sentence.text }];
    })
    .sort((a, b) => a.startMs - b.startMs);
}

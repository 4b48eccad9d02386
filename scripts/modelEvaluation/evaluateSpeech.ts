import type { SpeechClip } from '../../dev/node/speechClips';
import { transcribeSamples } from '../../dev/node/transcribeSamples';
import type { Session } from '../../src/core/openSession';
import { listParagraphs } from '../../src/core/recordings/paragraphStore';
import { computeWordErrorRate, type TextPair } from './textMetrics';

/** Transcribes each clip as a recording, with the language detected. */
export async function evaluateSpeech(session: Session, clips: readonly SpeechClip[]) {
  const pairs: TextPair[] = [];
  for (const { samples, referenceText } of clips) {
    const paragraphs = await listParagraphs(session.context.db, await transcribeSamples(session, [samples]));
    pairs.push({ hypothesis: paragraphs.map(({ text }) => text).join(' '), reference: referenceText });
  }
  return { clipCount: clips.length, wordErrorRate: computeWordErrorRate(pairs) };
}

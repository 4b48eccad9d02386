import type { Adapters } from '../../../ports/Adapters';
import { AudioDecodeError } from '../../../ports/AudioDecoder';
import { fail, succeed, type Outcome } from '../../runtime/outcome';
import { analyzeAudio } from '../audio/analyzeAudio';
import { readContainerDurationMs } from '../audio/inspectContainer';
import { MAX_RECORDING_DURATION_MS } from '../limits';

export type ValidationFailureCode = 'unsupported_file' | 'no_audio_track' | 'duration_limit_exceeded';

/** Checks that the system can decode the file and that it is within the duration limit. Returns its duration. */
export async function validateAudioFile(
  { audioDecoder, fileStore }: Adapters,
  path: string,
  signal: AbortSignal,
): Promise<Outcome<number, ValidationFailureCode>> {
  const statedDurationMs = await readContainerDurationMs(fileStore, path, signal);
  try {
    // When the container states a duration, the first chunk is proof enough. Preparation decodes the rest.
    const limitMs = statedDurationMs ? 0 : MAX_RECORDING_DURATION_MS;
    const decoded = await analyzeAudio(audioDecoder, path, signal, limitMs);
    if (decoded.durationMs === 0) return fail('unsupported_file');
    const durationMs = statedDurationMs || decoded.durationMs;
    return durationMs > MAX_RECORDING_DURATION_MS ? fail('duration_limit_exceeded') : succeed(durationMs);
  } catch (error) {
    if (error instanceof AudioDecodeError) return fail('unsupported_file');
    throw error;
  }
}

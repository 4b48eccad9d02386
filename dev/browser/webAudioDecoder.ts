import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';

import { toSampleCount } from '../../src/core/speech/pcm';
import { AudioDecodeError, PCM_SAMPLE_RATE_HZ, type AudioDecoder } from '../../src/ports/AudioDecoder';
import type { OpfsFileStore } from './opfsFileStore';

export function convertToInt16(samples: Float32Array): Int16Array {
  return new Int16Array(
    samples.map((sample) => Math.max(-32768, Math.min(32767, Math.round(sample * 32768)))),
  );
}

async function isSilentVideo(bytes: ArrayBuffer): Promise<boolean> {
  const input = new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
  const tracks = await input.getTracks().catch(() => []);
  return tracks.length > 0 && tracks.every((track) => !track.isAudioTrack());
}

async function decodeToMono(bytes: ArrayBuffer): Promise<Float32Array> {
  const buffer = await new OfflineAudioContext(1, 1, PCM_SAMPLE_RATE_HZ).decodeAudioData(bytes);
  const context = new OfflineAudioContext(1, buffer.length, PCM_SAMPLE_RATE_HZ);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
  return (await context.startRendering()).getChannelData(0);
}

/** Web Audio decodes a whole file at once, so memory grows with the duration here, unlike on the phone. */
export function createWebAudioDecoder(fileStore: OpfsFileStore): AudioDecoder {
  async function decodeFile(path: string): Promise<Float32Array> {
    const bytes = await fileStore.readFile(path);
    try {
      return await decodeToMono(bytes);
    } catch (cause) {
      // decodeAudioData detaches its input.
      const code = (await isSilentVideo(await fileStore.readFile(path))) ? 'no_audio_track' : 'unsupported';
      throw new AudioDecodeError(code, `Cannot decode path (${path})`, { cause });
    }
  }

  return {
    async decode(path, { startMs, signal, onChunk }) {
      const samples = await decodeFile(path);
      const startIndex = toSampleCount(startMs);
      for (let index = startIndex; index < samples.length && !signal.aborted; index += PCM_SAMPLE_RATE_HZ) {
        await onChunk(convertToInt16(samples.subarray(index, index + PCM_SAMPLE_RATE_HZ)));
      }
    },
  };
}

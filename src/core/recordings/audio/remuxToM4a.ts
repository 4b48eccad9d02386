import { EncodedPacketSink, type InputAudioTrack } from 'mediabunny';

import type { FileStore } from '../../../ports/FileStore';
import { throwIfAborted } from '../../runtime/abort';
import { createYielder } from '../../runtime/yielder';
import { readAudioConfig, removeAdtsHeader } from './adtsFrame';
import { createM4aWriter } from './m4aWriter';
import { withMediaInput } from './mediaInput';

async function copyPackets(
  track: InputAudioTrack,
  fileStore: FileStore,
  destinationPath: string,
  signal: AbortSignal,
): Promise<void> {
  const sink = new EncodedPacketSink(track);
  // Packets before time zero are an encoder's priming, or the part of a video that was trimmed away.
  let packet = (await sink.getPacket(0)) ?? (await sink.getFirstPacket());
  if (!packet) throw new Error(`track (${track.id}) has no packets`);
  // mediabunny gives a Uint8Array, or no description if each packet has an ADTS header.
  const description = (await track.getDecoderConfig())?.description as Uint8Array | undefined;
  const sampleRateHz = await track.getSampleRate();
  const writer = await createM4aWriter(fileStore, destinationPath, {
    sampleRateHz,
    channelCount: await track.getNumberOfChannels(),
    audioConfig: description ?? readAudioConfig(packet.data),
  });

  const yieldToEventLoop = createYielder();
  while (packet) {
    throwIfAborted(signal);
    const nextPacket = await sink.getNextPacket(packet);
    const endSeconds = nextPacket?.timestamp ?? packet.timestamp + packet.duration;
    await writer.addPacket({
      bytes: description ? packet.data : removeAdtsHeader(packet.data),
      // Rounding each end, and not the difference, keeps the error from accumulating.
      duration: Math.round(endSeconds * sampleRateHz) - Math.round(packet.timestamp * sampleRateHz),
    });
    packet = nextPacket;
    await yieldToEventLoop();
  }
  await writer.finish();
}

/** Copies the AAC packets of the first audio track into a seekable m4a file, without encoding them again. */
export function remuxToM4a(
  fileStore: FileStore,
  sourcePath: string,
  destinationPath: string,
  signal: AbortSignal,
): Promise<void> {
  return withMediaInput(fileStore, sourcePath, signal, async (input) => {
    const [track] = await input.getAudioTracks();
    if (!track) throw new Error(`sourcePath (${sourcePath}) has no audio track`);
    await copyPackets(track, fileStore, destinationPath, signal);
  });
}

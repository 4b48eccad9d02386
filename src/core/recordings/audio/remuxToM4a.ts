import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type InputAudioTrack,
  type StreamTargetChunk,
} from 'mediabunny';

import type { FileStore } from '../../../ports/FileStore';
import { throwIfAborted } from '../../runtime/abort';
import { createYielder } from '../../runtime/yielder';
import { withMediaInput } from './mediaInput';

const WRITE_SIZE_BYTES = 2 ** 18;

function createM4aOutput(fileStore: FileStore, path: string): Output {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => fileStore.writeBytes(path, position, data),
  });
  return new Output({
    // With the sample table at the end of the file, packets are written as they arrive.
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(stream, { chunked: true, chunkSize: WRITE_SIZE_BYTES }),
  });
}

async function copyPackets(track: InputAudioTrack, output: Output, signal: AbortSignal): Promise<void> {
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  const packetSource = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(packetSource);
  await output.start();

  const yieldToEventLoop = createYielder();
  const sink = new EncodedPacketSink(track);
  // Packets before time zero are an encoder's priming, or the part of a video that was trimmed away.
  let packet = (await sink.getPacket(0)) ?? (await sink.getFirstPacket());
  const firstTimestamp = packet?.timestamp ?? 0;
  for (; packet; packet = await sink.getNextPacket(packet)) {
    throwIfAborted(signal);
    await packetSource.add(packet.clone({ timestamp: packet.timestamp - firstTimestamp }), { decoderConfig });
    await yieldToEventLoop();
  }
  await output.finalize();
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
    await copyPackets(track, createM4aOutput(fileStore, destinationPath), signal);
  });
}

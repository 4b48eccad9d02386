import { EncodedPacketSink } from 'mediabunny';

import { ADTS_FRAME_DURATION_MS, createAdtsFrames } from '../../../../dev/fakes/adtsFrames';
import { createNodeFileStore } from '../../../../dev/node/nodeFileStore';
import { getVideoFile } from '../../../../test/support/recordingFiles';
import { createTemporaryDirectory } from '../../../../test/support/temporaryFiles';
import { joinBytes } from './mp4Box';
import { withMediaInput } from './mediaInput';
import { remuxToM4a } from './remuxToM4a';

const { signal } = new AbortController();
const ADTS_HEADER_BYTES = 7;

/** Reads `path` with mediabunny's demuxer, which shares no code with the writer. */
function readTrack(fileStore, path, seekSeconds = 0) {
  return withMediaInput(fileStore, path, signal, async (input) => {
    const [track] = await input.getAudioTracks();
    return {
      config: await track.getDecoderConfig(),
      statedDurationSeconds: await track.getDurationFromMetadata(),
      packet: await new EncodedPacketSink(track).getPacket(seekSeconds),
    };
  });
}

async function remuxBytes(bytes) {
  const fileStore = createNodeFileStore(createTemporaryDirectory());
  await fileStore.writeBytes('input', 0, bytes);
  await remuxToM4a(fileStore, 'input', 'output.m4a', signal);
  return fileStore;
}

test('derives the decoder configuration from the ADTS header', async () => {
  const fileStore = await remuxBytes(createAdtsFrames(10));

  const { config } = await readTrack(fileStore, 'output.m4a');

  expect(config).toMatchObject({ codec: 'mp4a.40.2', sampleRate: 24_000, numberOfChannels: 1 });
  expect([...config.description]).toEqual([0x13, 0x08]);
});

test("keeps the decoder configuration of a video's audio", async () => {
  const fileStore = createNodeFileStore(createTemporaryDirectory());
  await fileStore.copyExternalFile(await getVideoFile('aac-audio.mp4'), 'input');

  await remuxToM4a(fileStore, 'input', 'output.m4a', signal);

  const { config } = await readTrack(fileStore, 'output.m4a');
  expect(config).toEqual((await readTrack(fileStore, 'input')).config);
});

test.each([10, 512, 1_100])('states the duration of %i frames', async (frameCount) => {
  const fileStore = await remuxBytes(createAdtsFrames(frameCount));

  const { statedDurationSeconds } = await readTrack(fileStore, 'output.m4a');

  expect(statedDurationSeconds * 1000).toBeCloseTo(frameCount * ADTS_FRAME_DURATION_MS);
});

test.each([0, 511, 512, 1_099])('finds frame %i at its time, without its ADTS header', async (frameIndex) => {
  const toneFrame = createAdtsFrames(1);
  const fileStore = await remuxBytes(
    joinBytes([
      createAdtsFrames(frameIndex, { isSilent: true }),
      toneFrame,
      createAdtsFrames(1_099 - frameIndex, { isSilent: true }),
    ]),
  );

  const seekSeconds = ((frameIndex + 0.5) * ADTS_FRAME_DURATION_MS) / 1000;
  const { packet } = await readTrack(fileStore, 'output.m4a', seekSeconds);

  expect([...packet.data]).toEqual([...toneFrame.subarray(ADTS_HEADER_BYTES)]);
});

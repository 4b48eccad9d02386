import { createTestAdapters } from '../../../../test/support/createTestServices';
import { readContainerDurationMs } from './inspectContainer';

const FRAME_DURATION_MS = 24;

/** Returns silent MPEG-2 layer 3 frames at 24 kHz, in which a frame has three bytes per kbit/s. */
function createMp3Frames(frameCount, { kilobitRate, bitrateIndex }) {
  const frame = Buffer.alloc(3 * kilobitRate);
  frame.set([0xff, 0xf3, (bitrateIndex << 4) | 0x04, 0xc0]);
  return Buffer.alloc(frameCount * frame.length, frame);
}

test('counts the frames of an MP3 whose first frame suggests more than the duration limit', async () => {
  const { fileStore } = createTestAdapters();
  const quietStart = createMp3Frames(10, { kilobitRate: 8, bitrateIndex: 1 });
  const speech = createMp3Frames(79_990, { kilobitRate: 160, bitrateIndex: 14 });
  await fileStore.writeBytes('lecture.mp3', 0, Buffer.concat([quietStart, speech]));

  const durationMs = await readContainerDurationMs(fileStore, 'lecture.mp3', new AbortController().signal);

  expect(durationMs).toBe(80_000 * FRAME_DURATION_MS);
});

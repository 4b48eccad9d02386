import { createWavHeader } from '../../src/core/recordings/audio/wavFile';
import { toSampleCount } from '../../src/core/speech/pcm';
import { PCM_SAMPLE_RATE_HZ } from '../../src/ports/AudioDecoder';
import type { AudioRecorder, RecorderSession, RecorderStatus } from '../../src/ports/AudioRecorder';
import type { ControlValues } from '../controls';
import type { OpfsFileStore } from './opfsFileStore';
import { convertToInt16 } from './webAudioDecoder';

const CAPTURE_DIRECTORY = 'captures';
const SAVE_INTERVAL_MS = 1000;

// Posts 64 ms of samples at a time.
const WORKLET_SOURCE = `registerProcessor('capture', class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= 1024) this.port.postMessage(new Float32Array(this.samples.splice(0)));
    return true;
  }
});`;

/** Resolves with a function that releases the microphone. */
async function openMicrophone(onSamples: (samples: Float32Array) => void): Promise<() => Promise<void>> {
  const audio = { channelCount: 1, echoCancellation: false, noiseSuppression: false };
  const stream = await navigator.mediaDevices.getUserMedia({ audio });
  const context = new AudioContext({ sampleRate: PCM_SAMPLE_RATE_HZ });
  await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`);
  const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
  captureNode.port.onmessage = (event: MessageEvent<Float32Array>) => onSamples(event.data);
  context.createMediaStreamSource(stream).connect(captureNode);
  return () => {
    stream.getTracks().forEach((track) => track.stop());
    return context.close();
  };
}

function computeLevelDb(samples: Float32Array): number {
  const meanSquare = samples.reduce((total, sample) => total + sample * sample, 0) / samples.length;
  return Math.max(10 * Math.log10(meanSquare), -160);
}

async function openRecorderSession(fileStore: OpfsFileStore, isMuted: () => boolean) {
  const path = `${CAPTURE_DIRECTORY}/${crypto.randomUUID()}.wav`;
  const status: RecorderStatus = { state: 'paused', durationMs: 0, levelDb: -160 };
  let pcm = new Blob();
  let savedDurationMs = 0;

  /** Replaces the whole file, so that its header is correct whenever the page is closed. */
  function saveFile(): Promise<void> {
    savedDurationMs = status.durationMs;
    return fileStore.replaceFile(path, new Blob([createWavHeader(pcm.size) as BlobPart, pcm]));
  }

  function appendSamples(samples: Float32Array): void {
    if (status.state !== 'recording') return;
    pcm = new Blob([pcm, convertToInt16(samples) as BlobPart]);
    status.durationMs = Math.round((pcm.size / Int16Array.BYTES_PER_ELEMENT / PCM_SAMPLE_RATE_HZ) * 1000);
    status.levelDb = computeLevelDb(samples);
    if (status.durationMs - savedDurationMs >= SAVE_INTERVAL_MS) void saveFile();
  }

  const closeMicrophone = await openMicrophone((samples) =>
    appendSamples(isMuted() ? samples.fill(0) : samples),
  );
  await saveFile();
  const session: RecorderSession = {
    path,
    record: async () => void (status.state = 'recording'),
    pause: async () => void (status.state = 'paused'),
    async stop() {
      if (status.state === 'stopped') return;
      status.state = 'stopped';
      await Promise.all([closeMicrophone(), saveFile()]);
    },
    getStatus: () => ({ ...status }),
  };
  return { ...session, appendSamples };
}

/** Records the browser's microphone as 16 kHz mono WAV. */
export function createMicrophoneRecorder(
  fileStore: OpfsFileStore,
  getMode: () => ControlValues['microphone'],
) {
  const isDenied = () => getMode() === 'denied';
  const isMuted = () => getMode() === 'muted';
  let session: Awaited<ReturnType<typeof openRecorderSession>> | undefined;

  const recorder: AudioRecorder = {
    captureDirectory: CAPTURE_DIRECTORY,
    async requestPermission() {
      const stream = isDenied()
        ? null
        : await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
      stream?.getTracks().forEach((track) => track.stop());
      return stream ? 'granted' : 'denied';
    },
    prepareSession: async () => (session = await openRecorderSession(fileStore, isMuted)),
  };

  return {
    ...recorder,
    /** Pauses the recording as an incoming call does. */
    async interrupt(): Promise<void> {
      if (session?.getStatus().state === 'recording') await session.pause();
    },
    appendSilence(durationMs: number): void {
      session?.appendSamples(new Float32Array(toSampleCount(durationMs)));
    },
  };
}

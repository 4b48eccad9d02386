import { MODEL_CATALOG, MODEL_IDS, type ModelId } from '../../src/core/models/modelCatalog';
import { throwIfAborted } from '../../src/core/runtime/abort';
import type { ModelSource, RangeRequest } from '../../src/ports/ModelSource';
import type { NetworkMonitor } from '../../src/ports/NetworkMonitor';

/** A thousandth of the real sizes. Byte `index` of every file is `index % PATTERN_LENGTH`. */
const FILES: Record<ModelId, [sizeBytes: number, sha256: string]> = {
  'whisper-base': [59_700, 'c082886e68430bab470dcac14f35873e1617981dd04cee0d221f6cc7b0c97c7d'],
  'whisper-small': [190_100, 'bc7c8e9bac6b755c9366c0b405d03f7b5a574cc0151811b10f2181622d8d8f93'],
  'silero-vad': [885, 'c9b891979fa22042f50a67e4e3c86b7632d33b6ea9859b0e692a7bd22cf6cc50'],
  'qwen3-0.6b': [639_400, '648e3ad21347d17be22e1ed7012c84ad477a0dffea3cd42b9220a6c5969ca0b7'],
  'qwen3-vl-2b': [1_107_400, '3b0dcd02f4c10248d254f33564572e586cf7f464daa2f1e30c7c01f635e017e3'],
  'qwen3-embedding-0.6b': [639_100, '5279991309121483e0cc1c059068fe569d45cc9dfd6c6c37aef74f2f306ce219'],
  'qwen3-vl-2b-projector': [445_000, '22df708fbd24e880b070d922e07b5fb13f3bbb0d572d33f170933d04513ca2f7'],
};
const PATTERN_LENGTH = 251;
const PIECE_BYTES = 10_000;
const PATTERN = Uint8Array.from(
  { length: PIECE_BYTES + PATTERN_LENGTH },
  (_, index) => index % PATTERN_LENGTH,
);
/** A stalling or dropping server delivers this many bytes of a file: about 40% of the large speech model. */
export const FAULT_OFFSET_BYTES = 80_000;

/** `stall` and `drop` begin at `FAULT_OFFSET_BYTES`. `corrupt` delivers wrong bytes. */
export type ModelSourceFault = 'none' | 'stall' | 'drop' | 'corrupt';

interface FakeModelSourceOptions {
  networkMonitor: NetworkMonitor;
  /** In real time. At 250,000 the required sets take 8 s. */
  bytesPerSecond?: number;
}

export function createFakeModelSource({ networkMonitor, bytesPerSecond = Infinity }: FakeModelSourceOptions) {
  const requests: Pick<RangeRequest, 'url' | 'offsetBytes'>[] = [];
  let fault: ModelSourceFault = 'none';
  let currentBytesPerSecond = bytesPerSecond;
  let stalledRequestCount = 0;

  async function stallUntilAborted(signal: AbortSignal): Promise<void> {
    stalledRequestCount += 1;
    if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
    stalledRequestCount -= 1;
  }

  async function fetchRange({ url, offsetBytes, lengthBytes, onData, signal }: RangeRequest): Promise<void> {
    requests.push({ url, offsetBytes });
    const endOffset = offsetBytes + lengthBytes;
    for (let offset = offsetBytes; offset < endOffset; offset += PIECE_BYTES) {
      const delayMs = (1000 * PIECE_BYTES) / currentBytesPerSecond;
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if ((await networkMonitor.getStatus()) === 'offline') throw new Error('The network is offline');
      if (fault === 'drop' && offset >= FAULT_OFFSET_BYTES) throw new Error('The connection was reset');
      if (fault === 'stall' && offset >= FAULT_OFFSET_BYTES) await stallUntilAborted(signal);
      throwIfAborted(signal);
      const start = (fault === 'corrupt' ? offset + 1 : offset) % PATTERN_LENGTH;
      onData(PATTERN.subarray(start, start + Math.min(PIECE_BYTES, endOffset - offset)));
    }
  }

  const modelSource: ModelSource = {
    fetchRange,
    getManifest: () => ({
      models: MODEL_IDS.map((id) => {
        const [sizeBytes, sha256] = FILES[id];
        return { id, kind: MODEL_CATALOG[id].kind, url: MODEL_CATALOG[id].fileName, sizeBytes, sha256 };
      }),
    }),
  };

  return {
    ...modelSource,
    requests,
    setFault: (nextFault: ModelSourceFault) => void (fault = nextFault),
    setBytesPerSecond: (nextRate: number) => void (currentBytesPerSecond = nextRate),
    isStalling: () => stalledRequestCount > 0,
  };
}

import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { writeManifestFile } from '../scripts/models/manifestFile';
import { createHttpModelSource } from '../src/adapters/download/httpModelSource';
import { STALL_TIMEOUT_MS } from '../src/core/models/downloadModelFile';
import { MODEL_CATALOG } from '../src/core/models/modelCatalog';
import { createTestAdapters, createTestServices } from '../test/support/createTestServices';
import { startLoopbackServer } from '../test/support/loopbackServer';
import { getModelSet, waitUntil } from '../test/support/models';
import { createTemporaryDirectory } from '../test/support/temporaryFiles';
import { createModelRequestHandler } from './modelRequestHandler';

const LARGE_FILE_NAME = MODEL_CATALOG['whisper-small'].fileName;
const LARGE_FILE_BYTES = 10_000_000;
const SMALL_FILE_BYTES = 100;

/** Lets `response` send `byteCount` bytes of its body, then calls `onCut` and discards the rest. */
function cutResponse(response, byteCount, onCut) {
  const write = response.write.bind(response);
  let remainingBytes = byteCount;
  response.write = (chunk) => {
    const piece = chunk.subarray(0, remainingBytes);
    remainingBytes -= piece.length;
    write(piece, remainingBytes === 0 ? onCut : undefined);
    return remainingBytes > 0;
  };
  response.on('pipe', (stream) => stream.on('data', () => remainingBytes === 0 && stream.destroy()));
}

/** Downloads the speech set through the phone's adapter. `intercept` sees requests for the large file. */
async function startDownload(intercept = () => {}) {
  const directory = createTemporaryDirectory();
  for (const { fileName } of Object.values(MODEL_CATALOG)) {
    const sizeBytes = fileName === LARGE_FILE_NAME ? LARGE_FILE_BYTES : SMALL_FILE_BYTES;
    writeFileSync(path.join(directory, fileName), randomBytes(sizeBytes));
  }
  const manifest = await writeManifestFile(directory);
  const handleRequest = createModelRequestHandler(directory);
  const server = { intercept, ranges: [], receivedBytes: 0 };
  const serverUrl = await startLoopbackServer((request, response) => {
    if (request.url.endsWith(LARGE_FILE_NAME)) {
      server.ranges.push(request.headers.range);
      server.intercept(request, response);
    }
    handleRequest(request, response);
  });

  const source = createHttpModelSource({ fetch, manifest, serverUrl });
  const fetchRange = (request) =>
    source.fetchRange({
      ...request,
      onData(bytes) {
        server.receivedBytes += bytes.length;
        request.onData(bytes);
      },
    });
  const adapters = { ...createTestAdapters(), modelSource: { ...source, fetchRange } };
  const session = await createTestServices({ adapters, hasModels: false });
  await session.services.models.downloadSets(['speech']);
  return { session, server };
}

async function stallAtFortyPercent() {
  const download = await startDownload((_request, response) => cutResponse(response, 4_000_000, () => {}));
  await waitUntil(() => download.server.receivedBytes === SMALL_FILE_BYTES + 4_000_000);
  download.server.intercept = () => {};
  return download;
}

test('downloads a file in consecutive ranges', async () => {
  const { session, server } = await startDownload();

  await session.waitUntilIdle();

  expect(server.ranges).toEqual(['bytes=0-4194303', 'bytes=4194304-8388607', 'bytes=8388608-9999999']);
  expect(getModelSet(session, 'speech').status).toBe('ready');
});

test('finishes without receiving a byte twice when every connection drops', async () => {
  const { session, server } = await startDownload((request, response) =>
    cutResponse(response, 1_500_000, () => request.socket.end()),
  );

  await session.waitUntilIdle();

  expect(server.ranges.length).toBeGreaterThanOrEqual(7);
  expect(server.receivedBytes).toBe(SMALL_FILE_BYTES + LARGE_FILE_BYTES);
  expect(getModelSet(session, 'speech').status).toBe('ready');
});

test('continues from 40% after a relaunch', async () => {
  const { session, server } = await stallAtFortyPercent();

  const relaunchedSession = await session.relaunch();
  await relaunchedSession.waitUntilIdle();

  expect(server.ranges[1]).toMatch(/^bytes=4000000-/);
  expect(getModelSet(relaunchedSession, 'speech').status).toBe('ready');
});

test('times out when the server stops sending', async () => {
  const { session } = await stallAtFortyPercent();

  session.adapters.clock.advance(STALL_TIMEOUT_MS);
  await session.waitUntilIdle();

  expect(getModelSet(session, 'speech')).toMatchObject({
    phase: 'stalled',
    storedBytes: SMALL_FILE_BYTES + 4_000_000,
  });
});

test('appends nothing when the server answers 200 to a range request', async () => {
  const { session, server } = await stallAtFortyPercent();
  server.intercept = (request) => delete request.headers.range;

  const relaunchedSession = await session.relaunch();
  await relaunchedSession.waitUntilIdle();

  expect(getModelSet(relaunchedSession, 'speech')).toMatchObject({
    phase: 'stalled',
    storedBytes: SMALL_FILE_BYTES + 4_000_000,
  });
});

test('stores nothing when the server answers with another range', async () => {
  const { session } = await startDownload((request) => (request.headers.range = 'bytes=100-199'));

  await session.waitUntilIdle();

  expect(getModelSet(session, 'speech')).toMatchObject({ phase: 'stalled', storedBytes: SMALL_FILE_BYTES });
});

import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MODEL_CATALOG, MODEL_IDS } from '../../src/core/models/modelCatalog';
import { startLoopbackServer } from '../../test/support/loopbackServer';
import { createTemporaryDirectory } from '../../test/support/temporaryFiles';
import { MODEL_ORIGINS } from './modelOrigins';
import { prepareModelDirectory } from './prepareModelDirectory';

const CONTENT = 'weights';
const SHA256 = createHash('sha256').update(CONTENT).digest('hex');
const CONVERTED_FILE_NAMES = ['ggml-base-q5_1.bin', 'ggml-small-q5_1.bin', 'ggml-silero-v6.2.0.bin'];

/** Points every origin at a loopback server that answers with `status` and `body`. */
async function setUpPreparation({ status = 200, body = CONTENT } = {}) {
  const requestedPaths = [];
  const serverUrl = await startLoopbackServer((request, response) => {
    requestedPaths.push(request.url);
    response.writeHead(status).end(body);
  });
  const origins = MODEL_ORIGINS.map((origin) => ({
    ...origin,
    url: `${serverUrl}/${origin.modelId}`,
    sha256: SHA256,
  }));
  const directory = createTemporaryDirectory();
  const lines = [];
  const prepare = () => prepareModelDirectory(directory, origins, (line) => lines.push(line));
  return { directory, lines, prepare, requestedPaths };
}

test('has an origin for every catalog model', () => {
  expect(new Set(MODEL_ORIGINS.map(({ modelId }) => modelId))).toEqual(new Set(MODEL_IDS));
});

test('writes the manifest from the files that need no conversion', async () => {
  const { directory, prepare } = await setUpPreparation();

  await prepare();

  const { models } = JSON.parse(readFileSync(path.join(directory, 'model-manifest.json'), 'utf8'));
  expect(models).toHaveLength(4);
  expect(models[0]).toEqual({
    id: 'qwen3-0.6b',
    kind: 'llm',
    url: 'Qwen3-0.6B-Q8_0.gguf',
    sizeBytes: 7,
    sha256: SHA256,
  });
});

test('prints only the conversions that remain', async () => {
  const { directory, lines, prepare } = await setUpPreparation();
  writeFileSync(path.join(directory, 'ggml-base-q5_1.bin'), 'converted');

  await prepare();

  expect(lines.join('\n')).toContain('ggml-model.bin ggml-small-q5_1.bin q5_1');
  expect(lines.join('\n')).not.toContain('base.pt');
});

test.each([
  { fileNames: [], expected: false },
  { fileNames: CONVERTED_FILE_NAMES, expected: true },
])('resolves with $expected when $fileNames.length files are converted', async ({ fileNames, expected }) => {
  const { directory, prepare } = await setUpPreparation();
  fileNames.forEach((fileName) => writeFileSync(path.join(directory, fileName), 'converted'));

  expect(await prepare()).toBe(expected);
});

test('fetches nothing on a second run', async () => {
  const { prepare, requestedPaths } = await setUpPreparation();
  await prepare();

  await prepare();

  expect(requestedPaths).toHaveLength(MODEL_IDS.length);
});

test.each([
  { response: { body: 'tampered' }, expectedMessage: `but ${SHA256} is expected` },
  { response: { status: 404 }, expectedMessage: 'status 404' },
])('keeps no file after the response $response', async ({ response, expectedMessage }) => {
  const { directory, prepare } = await setUpPreparation(response);

  await expect(prepare()).rejects.toThrow(expectedMessage);

  expect(readdirSync(directory)).toEqual([]);
});

test('rejects an existing file with a wrong checksum', async () => {
  const { directory, prepare } = await setUpPreparation();
  writeFileSync(path.join(directory, MODEL_CATALOG['qwen3-0.6b'].fileName), 'truncated');

  await expect(prepare()).rejects.toThrow('The SHA-256 of');
});

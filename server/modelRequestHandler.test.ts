import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { writeManifestFile } from '../scripts/models/manifestFile';
import { startLoopbackServer } from '../test/support/loopbackServer';
import { createTemporaryDirectory } from '../test/support/temporaryFiles';
import { createModelRequestHandler } from './modelRequestHandler';

const FILE_NAME = 'ggml-silero-v6.2.0.bin';

async function createModelDirectory() {
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, FILE_NAME), '0123456789');
  writeFileSync(path.join(directory, 'base.pt'), 'unconverted');
  await writeManifestFile(directory);
  return directory;
}

async function startServer() {
  return startLoopbackServer(createModelRequestHandler(await createModelDirectory()));
}

test('serves a byte range', async () => {
  const response = await fetch(`${await startServer()}/${FILE_NAME}`, { headers: { Range: 'bytes=2-5' } });

  expect([response.status, response.headers.get('Content-Range'), await response.text()]).toEqual([
    206,
    'bytes 2-5/10',
    '2345',
  ]);
});

test('refuses a range past the end of the file', async () => {
  const response = await fetch(`${await startServer()}/${FILE_NAME}`, { headers: { Range: 'bytes=10-20' } });

  expect(response.status).toBe(416);
});

test.each([
  { description: 'its own', getTag: (etag) => etag, expectedStatus: 206 },
  { description: 'another', getTag: () => '"other"', expectedStatus: 200 },
])('answers $expectedStatus to If-Range with $description ETag', async ({ getTag, expectedStatus }) => {
  const fileUrl = `${await startServer()}/${FILE_NAME}`;
  const etag = (await fetch(fileUrl, { method: 'HEAD' })).headers.get('ETag');

  const response = await fetch(fileUrl, { headers: { Range: 'bytes=0-1', 'If-Range': getTag(etag) } });

  expect(response.status).toBe(expectedStatus);
});

test.each(['/', '/base.pt', '/model-manifest.json', `/${FILE_NAME}/`, `/${FILE_NAME}%2F..%2Fbase.pt`, '/%'])(
  'answers 404 for %s',
  async (requestPath) => {
    const response = await fetch(`${await startServer()}${requestPath}`);

    expect(response.status).toBe(404);
  },
);

test('answers 405 to an upload', async () => {
  const response = await fetch(`${await startServer()}/${FILE_NAME}`, { method: 'PUT', body: 'x' });

  expect(response.status).toBe(405);
});

test('says how to write a missing manifest', () => {
  expect(() => createModelRequestHandler(createTemporaryDirectory())).toThrow('npm run write:manifest');
});

test('refuses to start when a file differs from the manifest', async () => {
  const directory = await createModelDirectory();
  writeFileSync(path.join(directory, FILE_NAME), '01234');

  expect(() => createModelRequestHandler(directory)).toThrow("does not have the manifest's sizeBytes (10)");
});

import { existsSync, readFileSync, statSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import path from 'node:path';

import send from 'send';

import { MANIFEST_FILE_NAME, parseManifest, type ModelManifest } from '../src/core/models/modelManifest';

function readManifest(directory: string): ModelManifest {
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  const instruction = `Run: npm run write:manifest -- ${directory}`;
  if (!existsSync(manifestPath)) throw new Error(`${manifestPath} does not exist. ${instruction}`);
  const manifest = parseManifest(JSON.parse(readFileSync(manifestPath, 'utf8')));
  for (const { url, sizeBytes } of manifest.models) {
    if (statSync(path.join(directory, url), { throwIfNoEntry: false })?.size !== sizeBytes) {
      throw new Error(
        `${url} is missing or does not have the manifest's sizeBytes (${sizeBytes}). ${instruction}`,
      );
    }
  }
  return manifest;
}

/** Serves the files that the manifest in `directory` lists, with byte ranges and ETags. It logs nothing. */
export function createModelRequestHandler(directory: string): RequestListener {
  const servedPaths = new Set(readManifest(directory).models.map(({ url }) => `/${url}`));
  return (request, response) => {
    const [requestPath = ''] = (request.url ?? '').split('?');
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    } else if (!servedPaths.has(requestPath)) {
      response.writeHead(404).end();
    } else {
      send(request, requestPath, { root: directory, maxAge: '1d' }).pipe(response);
    }
  };
}

// Links the files that the preview loads outside the Metro bundle into dev/public, which Expo serves.
import { mkdirSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

const PUBLIC_DIRECTORY = 'dev/public';
const TARGETS_BY_LINK_NAME = {
  sqlite: 'node_modules/@sqlite.org/sqlite-wasm/dist',
  pdfjs: 'node_modules/pdfjs-dist',
  samples: 'dev/samples',
};

rmSync(PUBLIC_DIRECTORY, { recursive: true, force: true });
mkdirSync(PUBLIC_DIRECTORY);
for (const [linkName, target] of Object.entries(TARGETS_BY_LINK_NAME)) {
  symlinkSync(resolve(target), join(PUBLIC_DIRECTORY, linkName), 'junction');
}

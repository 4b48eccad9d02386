import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeEngines } from '../../dev/node/engines/createNodeEngines';
import { registerCleanup } from '../support/cleanups';
import { generateTestModels } from '../support/generateTestModels';
import type { ModelId } from '../../src/core/models/modelCatalog';

/** Generates `modelIds` once for the calling test file. Paths are relative to the returned `directory`. */
export function setUpEngines(modelIds: ModelId[]) {
  const directory = mkdtempSync(path.join(tmpdir(), 'knowledge-base-contract-'));
  beforeAll(() => generateTestModels(directory, modelIds));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return { directory, ...createNodeEngines((relativePath) => path.join(directory, relativePath)) };
}

export function unloadAfterTest<Engine extends { unload(): Promise<void> }>(engine: Engine): Engine {
  registerCleanup(engine.unload);
  return engine;
}

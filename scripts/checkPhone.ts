import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateTestModels } from '../test/support/generateTestModels';
import { writeManifestFile } from './models/manifestFile';
import { findBundleViolations } from './phoneChecks/bundles';
import { findNativeProjectViolations } from './phoneChecks/nativeProjects';
import { runExpoTool } from './phoneChecks/runExpoTool';

async function findViolations(workDirectory: string): Promise<string[]> {
  const modelDirectory = path.join(workDirectory, 'models');
  generateTestModels(modelDirectory);
  await writeManifestFile(modelDirectory);
  Object.assign(process.env, {
    MODEL_MANIFEST: path.join(modelDirectory, 'model-manifest.json'),
    MODEL_SERVER_URL: 'https://models.invalid/',
  });

  runExpoTool(['expo-modules-autolinking', 'verify']);
  return [
    ...(await findNativeProjectViolations(path.join(workDirectory, 'project'))),
    ...findBundleViolations(path.join(workDirectory, 'bundles')),
  ];
}

async function checkPhone(): Promise<void> {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'check-phone-'));
  try {
    const violations = await findViolations(workDirectory);
    console.log(violations.join('\n') || 'The iOS and Android projects and bundles pass.');
    if (violations.length > 0) process.exitCode = 1;
  } finally {
    rmSync(workDirectory, { recursive: true, force: true });
  }
}

void checkPhone();

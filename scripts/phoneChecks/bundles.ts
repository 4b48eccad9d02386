import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from './runExpoTool';

const PLATFORMS = ['ios', 'android'];
const NON_PRODUCT_SOURCE = /^\/?(dev|test)\/|^\/?src\/.*\.test\.tsx?$/;

function listBundledSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')) as { sources: string[] }).sources,
    );
}

/** Builds the release bundles of both platforms, and lists what they must not hold. */
export function findBundleViolations(outputDirectory: string): string[] {
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoTool([
    'expo',
    'export',
    ...platformFlags,
    ...bytecodeFlags,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  return PLATFORMS.flatMap((platform) => {
    const sources = listBundledSources(outputDirectory, platform);
    // The pattern relies on this form of path.
    if (!sources.includes('/src/app/App.tsx'))
      return [`The ${platform} source map does not list /src/app/App.tsx`];
    return sources
      .filter((source) => NON_PRODUCT_SOURCE.test(source))
      .map((source) => `The ${platform} bundle holds ${source}`);
  });
}

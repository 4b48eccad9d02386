import { execFileSync } from 'node:child_process';

const CODEGEN_SCRIPT_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

/** Generates the native bindings of every dependency for both platforms. Throws if a specification is invalid. */
export function runCodegen(projectDirectory: string): void {
  console.log('> React Native codegen');
  execFileSync(
    process.execPath,
    [CODEGEN_SCRIPT_PATH, '--path', '.', '--targetPlatform', 'all', '--outputPath', 'codegen'],
    { cwd: projectDirectory, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

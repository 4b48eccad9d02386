import { execFileSync } from 'node:child_process';

/** Runs an installed command offline and returns its standard output. Throws if it fails. */
export function runExpoTool(commandArguments: string[], workingDirectory = process.cwd()): string {
  console.log(`> ${commandArguments.join(' ')}`);
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import type { Commands } from './child/serveCommands';

const ENTRY_PATH = path.join(__dirname, 'child/serveCommands.ts');
const COMMAND_TIMEOUT_MS = 120_000;

export type ChildRunner = ReturnType<typeof createChildRunner>;

/** Resolves with the child's reply, or with null if SIGKILL ended it. Rejects on a crash and on a timeout. */
function waitForReply(child: ChildProcess): Promise<unknown> {
  return new Promise((resolve, reject) => {
    let errorOutput = '';
    const collectOutput = (data: Buffer) => (errorOutput += data.toString());
    const timer = setTimeout(() => {
      errorOutput += `No reply within ${COMMAND_TIMEOUT_MS} ms`;
      child.kill('SIGTERM');
    }, COMMAND_TIMEOUT_MS);

    function handleClose(_exitCode: number | null, signal: NodeJS.Signals | null): void {
      clearTimeout(timer);
      if (signal === 'SIGKILL') resolve(null);
      else reject(new Error(`The child process ended: ${errorOutput}`));
    }

    child.stderr?.on('data', collectOutput);
    child.once('close', handleClose);
    child.once('message', (reply) => {
      clearTimeout(timer);
      child.stderr?.off('data', collectOutput);
      child.off('close', handleClose);
      resolve(reply);
    });
  });
}

/** Runs commands one at a time in a child process. Starting one is slow, so each is used until it is killed. */
export function createChildRunner() {
  let child: ChildProcess | undefined;

  /** Resolves with null if the child was killed. */
  function runKillableCommand<Name extends keyof Commands>(
    name: Name,
    ...values: Parameters<Commands[Name]>
  ) {
    if (!child?.connected) {
      child = fork(ENTRY_PATH, { execArgv: ['--import', 'tsx'], stdio: ['ignore', 'ignore', 'pipe', 'ipc'] });
    }
    child.send({ name, values });
    return waitForReply(child) as Promise<Awaited<ReturnType<Commands[Name]>> | null>;
  }

  return {
    runKillableCommand,
    async runCommand<Name extends keyof Commands>(name: Name, ...values: Parameters<Commands[Name]>) {
      const reply = await runKillableCommand(name, ...values);
      if (reply === null) throw new Error(`The child process was killed during command (${name})`);
      return reply;
    },
    stop: () => void child?.kill(),
  };
}

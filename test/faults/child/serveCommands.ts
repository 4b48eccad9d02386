import type { Fault } from '../Fault';
import { getScenario } from '../scenarios/getScenario';
import { recordBaseline } from './recordBaseline';
import { runWithFault } from './runWithFault';
import { verifyRecovery } from './verifyRecovery';

// The entry point of the child process. An error that no one handles ends it, which the parent reports.

const commands = {
  recordBaseline: (scenarioName: string, directory: string) =>
    recordBaseline(getScenario(scenarioName), directory),
  runStepsWithFault: (scenarioName: string, directory: string, fault: Fault) =>
    runWithFault(getScenario(scenarioName).steps, directory, fault),
  relaunchWithFault: (directory: string, fault: Fault) => runWithFault([], directory, fault),
  verifyRecovery: (scenarioName: string, directory: string, options: Parameters<typeof verifyRecovery>[2]) =>
    verifyRecovery(getScenario(scenarioName), directory, options),
};

export type Commands = typeof commands;

process.on('message', ({ name, values }: { name: keyof Commands; values: unknown[] }) => {
  const runCommand = commands[name] as (...values: unknown[]) => Promise<unknown>;
  void runCommand(...values).then((result) => process.send?.(result));
});

import { cpSync } from 'node:fs';

import { closeAndCopy } from '../app/closeAndCopy';
import { launchApp } from '../app/launchApp';
import { runStep } from '../app/runStep';
import { findStorageViolations } from '../checks/findStorageViolations';
import { takeSnapshot, type Snapshot } from '../checks/takeSnapshot';
import type { CallSite } from '../Fault';
import { createFaultInjector } from '../injection/createFaultInjector';
import type { Scenario } from '../Scenario';

export interface Baseline {
  /** The state before the first step, and after each. */
  snapshots: Snapshot[];
  callSites: CallSite[];
}

async function prepareTemplate(scenario: Scenario, templateDirectory: string): Promise<void> {
  const directory = `${templateDirectory}-preparation`;
  const app = await launchApp(directory);
  await scenario.prepare?.(app);
  await closeAndCopy(app, directory, templateDirectory);
}

/** Taking a snapshot calls adapters too, so the calls are counted in a run of their own. */
async function listCallSites(scenario: Scenario, directory: string): Promise<CallSite[]> {
  const injector = createFaultInjector();
  const app = await launchApp(directory, injector);
  await app.context.tasks.waitUntilIdle();
  for (const step of scenario.steps.filter(({ isUndisturbed }) => !isUndisturbed)) await runStep(app, step);
  await app.close();
  return injector.listCallSites();
}

async function takeSnapshots(scenario: Scenario, directory: string): Promise<Snapshot[]> {
  const app = await launchApp(directory);
  await app.context.tasks.waitUntilIdle();
  const snapshots = [await takeSnapshot(app)];
  for (const step of scenario.steps) {
    await runStep(app, step);
    snapshots.push(await takeSnapshot(app));
  }
  const problems = [...(await findStorageViolations(app)), ...app.adapters.errorReporter.takeErrors()];
  await app.close();
  if (problems.length > 0)
    throw new Error(`Scenario (${scenario.name}) fails undisturbed: ${problems.join('; ')}`);
  return snapshots;
}

/** Writes the scenario's starting state to `templateDirectory`, and runs its steps undisturbed on copies. */
export async function recordBaseline(scenario: Scenario, templateDirectory: string): Promise<Baseline> {
  function copyTemplate(suffix: string): string {
    const directory = `${templateDirectory}-${suffix}`;
    cpSync(templateDirectory, directory, { recursive: true });
    return directory;
  }

  await prepareTemplate(scenario, templateDirectory);
  return {
    callSites: await listCallSites(scenario, copyTemplate('calls')),
    snapshots: await takeSnapshots(scenario, copyTemplate('snapshots')),
  };
}

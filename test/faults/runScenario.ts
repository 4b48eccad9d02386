import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import type { Snapshot } from './checks/takeSnapshot';
import type { ChildRunner } from './createChildRunner';
import { describeFault, type Fault } from './Fault';
import { planTrials, type Trial } from './planTrials';

export interface TrialResult {
  /** Names the scenario and the planned faults. */
  description: string;
  injectedFaults: Fault[];
  violations: string[];
}

interface TrialSetup {
  scenarioName: string;
  directory: string;
  snapshots: Snapshot[];
}

async function runTrial(
  child: ChildRunner,
  { fault, relaunchFault }: Trial,
  { scenarioName, directory, snapshots }: TrialSetup,
): Promise<Omit<TrialResult, 'description'>> {
  const injectedFaults: Fault[] = [];
  try {
    const result = await child.runKillableCommand('runStepsWithFault', scenarioName, directory, fault);
    if (result === null || result.isInjected) injectedFaults.push(fault);
    if (
      relaunchFault &&
      (await child.runKillableCommand('relaunchWithFault', directory, relaunchFault)) === null
    ) {
      injectedFaults.push(relaunchFault);
    }
    const options = { faultType: fault.type, snapshots };
    const violations = await child.runCommand('verifyRecovery', scenarioName, directory, options);
    return { injectedFaults, violations: [...(result?.violations ?? []), ...violations] };
  } catch (error) {
    return { injectedFaults, violations: [String(error)] };
  }
}

/** Records the scenario's undisturbed run, then runs each trial on a new copy of its starting state. */
export async function runScenario(
  child: ChildRunner,
  scenarioName: string,
  { workDirectory, ...planOptions }: Parameters<typeof planTrials>[1] & { workDirectory: string },
): Promise<TrialResult[]> {
  const templateDirectory = path.join(workDirectory, scenarioName);
  const { callSites, snapshots } = await child.runCommand('recordBaseline', scenarioName, templateDirectory);
  const results: TrialResult[] = [];
  for (const trial of planTrials(callSites, planOptions)) {
    const directory = `${templateDirectory}-${results.length}`;
    cpSync(templateDirectory, directory, { recursive: true });
    const faults = trial.relaunchFault ? [trial.fault, trial.relaunchFault] : [trial.fault];
    results.push({
      description: `${scenarioName}: ${faults.map(describeFault).join(', then ')}`,
      ...(await runTrial(child, trial, { scenarioName, directory, snapshots })),
    });
    rmSync(directory, { recursive: true });
  }
  return results;
}

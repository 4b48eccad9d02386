import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createChildRunner } from './createChildRunner';
import { runScenario, type TrialResult } from './runScenario';

const CHILD_PROCESS_COUNT = 2;

interface Options {
  scenarioNames: string[];
  seed: number;
  /** Per scenario, as is `errorCount`. */
  killCount: number;
  errorCount: number;
  onScenarioEnd?: (scenarioName: string, results: TrialResult[]) => void;
}

/** `violationCount` counts the trials in which any check failed. */
export function summarizeResults(results: TrialResult[]) {
  const faults = results.flatMap(({ injectedFaults }) => injectedFaults);
  return {
    faultCount: faults.length,
    killCount: faults.filter(({ type }) => type === 'kill').length,
    diskFullCount: faults.filter(({ type }) => type === 'diskFull' || type === 'diskFullOnce').length,
    engineErrorCount: faults.filter(({ type }) => type === 'engineError').length,
    violationCount: results.filter(({ violations }) => violations.length > 0).length,
  };
}

export async function runScenarios({
  scenarioNames,
  onScenarioEnd,
  ...options
}: Options): Promise<TrialResult[]> {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'knowledge-base-faults-'));
  const children = Array.from({ length: CHILD_PROCESS_COUNT }, createChildRunner);
  const pendingNames = [...scenarioNames];
  const results: TrialResult[] = [];
  const runs = children.map(async (child) => {
    for (let name = pendingNames.shift(); name; name = pendingNames.shift()) {
      const scenarioResults = await runScenario(child, name, { ...options, workDirectory });
      onScenarioEnd?.(name, scenarioResults);
      results.push(...scenarioResults);
    }
  });
  await Promise.allSettled(runs);
  children.forEach((child) => child.stop());
  rmSync(workDirectory, { recursive: true });
  // Rethrows the error of a scenario that failed undisturbed.
  await Promise.all(runs);
  return results;
}

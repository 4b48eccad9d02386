import type { App } from '../app/launchApp';
import { runStep } from '../app/runStep';
import type { Step } from '../Scenario';
import { listDifferences } from './listDifferences';
import { takeSnapshot, type Snapshot } from './takeSnapshot';

interface Expectation {
  steps: Step[];
  /** The entry at index N is the state of the undisturbed run after N steps. */
  snapshots: Snapshot[];
  acknowledgedStepCount: number;
}

/**
 * The relaunched app must hold every acknowledged step, and all or none of the step that was running.
 * The remaining steps must then end in the state of the undisturbed run.
 */
export async function compareWithBaseline(
  app: App,
  { steps, snapshots, acknowledgedStepCount }: Expectation,
): Promise<string[]> {
  const snapshot = await takeSnapshot(app);
  const differenceLists = snapshots
    .slice(acknowledgedStepCount, acknowledgedStepCount + 2)
    .map((expected) => listDifferences(expected, snapshot));
  const matchIndex = differenceLists.findIndex((differences) => differences.length === 0);
  if (matchIndex < 0) {
    const closestDifferences = differenceLists.reduce((a, b) => (b.length < a.length ? b : a));
    return closestDifferences.map((difference) => `After the relaunch: ${difference}`);
  }

  for (const step of steps.slice(acknowledgedStepCount + matchIndex)) await runStep(app, step);
  const differences = listDifferences(snapshots.at(-1)!, await takeSnapshot(app));
  return differences.map((difference) => `After the remaining steps: ${difference}`);
}

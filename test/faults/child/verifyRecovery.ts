import { launchApp } from '../app/launchApp';
import { retryFailedJobs } from '../app/retryFailedJobs';
import { compareWithBaseline } from '../checks/compareWithBaseline';
import { findStorageViolations } from '../checks/findStorageViolations';
import type { Snapshot } from '../checks/takeSnapshot';
import type { FaultType } from '../Fault';
import type { Scenario } from '../Scenario';
import { readAcknowledgedStepCount } from './acknowledgementLog';

/** Relaunches the app in `directory` after a fault, lets its jobs finish and returns what is wrong. */
export async function verifyRecovery(
  { steps, findViolations }: Scenario,
  directory: string,
  { faultType, snapshots }: { faultType: FaultType; snapshots: Snapshot[] },
): Promise<string[]> {
  const acknowledgedStepCount = readAcknowledgedStepCount(directory);
  const app = await launchApp(directory);
  try {
    await app.context.tasks.waitUntilIdle();
    // After a kill, jobs must finish without the user.
    if (faultType !== 'kill') await retryFailedJobs(app);
    return [
      ...(await findStorageViolations(app)),
      ...(await (findViolations?.(app, acknowledgedStepCount) ??
        compareWithBaseline(app, { steps, snapshots, acknowledgedStepCount }))),
      ...app.adapters.errorReporter.takeErrors().map((error) => `An error was reported: ${String(error)}`),
    ];
  } finally {
    await app.close();
  }
}

import { isStorageFullError } from '../../../src/core/runtime/storageReserve';
import { launchApp } from '../app/launchApp';
import { runStep, StepFailedError } from '../app/runStep';
import type { Fault } from '../Fault';
import { createFaultInjector, type FaultInjector } from '../injection/createFaultInjector';
import type { Step } from '../Scenario';
import { writeAcknowledgedStepCount } from './acknowledgementLog';

export interface FaultResult {
  /** False if this run made fewer calls with the fault's label than the undisturbed one. */
  isInjected: boolean;
  violations: string[];
}

/** Stops after the step during which an error was injected. */
async function runSteps(steps: Step[], directory: string, injector: FaultInjector): Promise<void> {
  const app = await launchApp(directory, injector);
  try {
    await app.context.tasks.waitUntilIdle();
    for (const [index, step] of steps.entries()) {
      if (injector.isInjected()) break;
      await runStep(app, step, () => writeAcknowledgedStepCount(directory, index + 1));
    }
  } finally {
    await app.context.tasks.waitUntilIdle();
    await app.close();
  }
}

/** The interface shows its storage message for this code and for these errors. */
function isShownAsFullDisk(error: unknown): boolean {
  return error instanceof StepFailedError ? error.code === 'insufficient_storage' : isStorageFullError(error);
}

/** Launches the app in `directory` and runs `steps`. A `kill` fault ends the process instead of resolving. */
export async function runWithFault(steps: Step[], directory: string, fault: Fault): Promise<FaultResult> {
  const injector = createFaultInjector(fault);
  try {
    await runSteps(steps, directory, injector);
    return { isInjected: injector.isInjected(), violations: [] };
  } catch (error) {
    if (!injector.isInjected()) throw error;
    const isExplained = fault.type === 'engineError' || isShownAsFullDisk(error);
    return { isInjected: true, violations: isExplained ? [] : [`A full disk is shown as: ${String(error)}`] };
  }
}

import type { Failure } from '../../../src/core/runtime/outcome';
import type { Step } from '../Scenario';
import { reopenSession, type App } from './launchApp';

export class StepFailedError extends Error {
  constructor(
    step: Step,
    readonly code: string,
  ) {
    super(`Step (${step.name}) failed with code (${code})`);
  }
}

function isFailure(result: unknown): result is Failure<string> {
  return typeof result === 'object' && result !== null && 'ok' in result && result.ok === false;
}

/** Runs `step` and the background work that it starts. `onAcknowledged` is called between the two. */
export async function runStep(app: App, step: Step, onAcknowledged?: () => void): Promise<void> {
  const result = await step.run(app);
  if (isFailure(result)) throw new StepFailedError(step, result.code);
  onAcknowledged?.();
  if (step.reopensSession) await reopenSession(app);
  await app.context.tasks.waitUntilIdle();
}

import type { App } from './app/launchApp';

/** One user action. It is acknowledged when `run` resolves with anything but a failed `Outcome`. */
export interface Step {
  name: string;
  run: (app: App) => Promise<unknown>;
  /** The session is reopened after the acknowledgement, as it is after a restore or an erase. */
  reopensSession?: boolean;
  /** The step only checks the earlier ones, so no fault is planned in it. Such steps come last. */
  isUndisturbed?: boolean;
}

export interface Scenario {
  name: string;
  /** Builds the state that every trial starts from. No fault is injected here. */
  prepare?: (app: App) => Promise<unknown>;
  steps: Step[];
  /** Replaces the comparison with the undisturbed run, for steps that cannot continue after a relaunch. */
  findViolations?: (app: App, acknowledgedStepCount: number) => Promise<string[]>;
}

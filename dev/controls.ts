import { createListeners } from './fakes/listeners';
import type { ModelSourceFault } from './fakes/modelSource';
import type { StoreBehaviour } from './fakes/purchaseGateway';

/** The conditions that the panel and the browser tests can set. */
export interface ControlValues {
  network: 'wifi' | 'cellular' | 'offline';
  lifecycle: 'active' | 'background';
  battery: 'normal' | 'low';
  /** `low` is just under the app's reserve. `full` also fails file writes. */
  storage: 'free' | 'low' | 'full';
  microphone: 'granted' | 'muted' | 'denied';
  authentication: 'success' | 'cancelled' | 'unavailable';
  voices: 'silent' | 'browser' | 'none';
  download: ModelSourceFault;
  store: StoreBehaviour;
  /** `instant` removes the delays that let a person watch downloads and generation. Engines read it at launch. */
  speed: 'realistic' | 'instant';
  clockOffsetMs: number;
}

export const CONTROLS_STORAGE_KEY = 'preview.controls';

const DEFAULT_VALUES: ControlValues = {
  network: 'wifi',
  lifecycle: 'active',
  battery: 'normal',
  storage: 'free',
  microphone: 'granted',
  authentication: 'success',
  voices: 'silent',
  download: 'none',
  store: 'grant',
  speed: 'realistic',
  clockOffsetMs: 0,
};

export type Controls = ReturnType<typeof createControls>;

export function createControls() {
  const listeners = createListeners<[Partial<ControlValues>]>();
  const storedValues = JSON.parse(
    localStorage.getItem(CONTROLS_STORAGE_KEY) ?? '{}',
  ) as Partial<ControlValues>;
  // A launch is always in the foreground.
  let values: ControlValues = { ...DEFAULT_VALUES, ...storedValues, lifecycle: 'active' };
  return {
    getValues: () => values,
    setValues(changes: Partial<ControlValues>): void {
      values = { ...values, ...changes };
      localStorage.setItem(CONTROLS_STORAGE_KEY, JSON.stringify(values));
      listeners.notify(changes);
    },
    subscribe: listeners.subscribe,
  };
}

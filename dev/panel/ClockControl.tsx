import { useSyncExternalStore } from 'react';

import type { PreviewHandle } from '../previewHandle';

const DAY_MS = 86_400_000;
const STEPS = { '−1 day': -DAY_MS, '+1 day': DAY_MS, '+31 days': 31 * DAY_MS };

export function ClockControl({ preview: { adapters, controls } }: { preview: PreviewHandle }) {
  const { clockOffsetMs } = useSyncExternalStore(controls.subscribe, controls.getValues);

  /** A user changes the clock in the system settings, so the app leaves the foreground meanwhile. */
  function setOffset(offsetMs: number): void {
    controls.setValues({ lifecycle: 'background', clockOffsetMs: offsetMs });
    controls.setValues({ lifecycle: 'active' });
  }

  return (
    <div className="control" role="group" aria-label="Clock">
      <span>{new Date(adapters.clock.now()).toLocaleDateString('en-GB', { dateStyle: 'medium' })}</span>
      <div className="segments">
        <button aria-pressed={clockOffsetMs === 0} onClick={() => setOffset(0)}>
          Today
        </button>
        {Object.entries(STEPS).map(([label, stepMs]) => (
          <button key={label} onClick={() => setOffset(clockOffsetMs + stepMs)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}

import { useSyncExternalStore } from 'react';

import type { Controls, ControlValues } from '../controls';

type ChoiceName = Exclude<keyof ControlValues, 'speed' | 'clockOffsetMs'>;

const CHOICES: { [Name in ChoiceName]: { label: string; options: Record<ControlValues[Name], string> } } = {
  network: { label: 'Network', options: { wifi: 'Wi-Fi', cellular: 'Cellular', offline: 'Offline' } },
  lifecycle: { label: 'App', options: { active: 'Foreground', background: 'Background' } },
  battery: { label: 'Battery', options: { normal: 'Normal', low: 'Low' } },
  storage: { label: 'Storage', options: { free: '43 GB', low: 'Low', full: 'Full' } },
  microphone: { label: 'Microphone', options: { granted: 'Allowed', muted: 'Muted', denied: 'Denied' } },
  authentication: {
    label: 'Unlock',
    options: { success: 'Accept', cancelled: 'Cancel', unavailable: 'No lock' },
  },
  voices: { label: 'Voices', options: { silent: 'Silent', browser: 'Browser', none: 'None' } },
  download: {
    label: 'Downloads',
    options: { none: 'Normal', stall: 'Stall', drop: 'Drop', corrupt: 'Corrupt' },
  },
  store: {
    label: 'Purchase',
    options: {
      grant: 'Grant',
      defer: 'Defer',
      cancel: 'Cancel',
      refuse: 'Refuse',
      hang: 'Hang',
      unreachable: 'Down',
    },
  },
};

export function ChoiceControl({ controls, name }: { controls: Controls; name: ChoiceName }) {
  const selectedValue = useSyncExternalStore(controls.subscribe, controls.getValues)[name];
  const { label, options } = CHOICES[name];
  return (
    <div className="control" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {Object.entries(options).map(([value, optionLabel]) => (
          <button
            key={value}
            aria-pressed={value === selectedValue}
            onClick={() => controls.setValues({ [name]: value })}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

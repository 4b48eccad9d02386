import { useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';

import type { PreviewHandle } from '../previewHandle';
import './phone.css';

const NETWORK_ICONS = { wifi: Wifi, cellular: Signal, offline: Plane };
const REFRESH_INTERVAL_MS = 500;

function subscribeToInterval(listener: () => void): () => void {
  const intervalId = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function formatTime(time: number): string {
  const date = new Date(time);
  return `${date.getHours()}:${String(date.getMinutes()).padStart(2, '0')}`;
}

/** Draws the status bar and the home bar over the safe-area insets, above the app's modals. */
export function SystemBars({ preview: { adapters, controls } }: { preview: PreviewHandle }) {
  const { network, battery } = useSyncExternalStore(controls.subscribe, controls.getValues);
  const time = useSyncExternalStore(subscribeToInterval, () => formatTime(adapters.clock.now()));
  // The app's store is private, so its appearance setting is read from storage.
  const appearance = useSyncExternalStore(subscribeToInterval, () =>
    adapters.keyValueStore.get('appearance'),
  );
  const NetworkIcon = NETWORK_ICONS[network];
  const BatteryIcon = battery === 'low' ? BatteryLow : BatteryFull;

  return createPortal(
    <div className="system-bars" data-appearance={appearance} aria-hidden>
      <div className="status-bar">
        <span>{time}</span>
        <NetworkIcon size={18} />
        <BatteryIcon size={24} />
      </div>
      <div className="home-bar" />
    </div>,
    document.body,
  );
}

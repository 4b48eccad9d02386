import type { AppLifecycle, LifecycleState } from '../../src/ports/AppLifecycle';
import type { DeviceInfo } from '../../src/ports/DeviceInfo';
import type { NetworkMonitor, NetworkStatus } from '../../src/ports/NetworkMonitor';
import { createListeners } from './listeners';

export function createFakeNetworkMonitor() {
  let status: NetworkStatus = 'wifi';
  const listeners = createListeners<[NetworkStatus]>();
  const monitor: NetworkMonitor = { getStatus: async () => status, subscribe: listeners.subscribe };
  return {
    ...monitor,
    setStatus(nextStatus: NetworkStatus): void {
      status = nextStatus;
      listeners.notify(status);
    },
  };
}

export function createFakeAppLifecycle() {
  let state: LifecycleState = 'active';
  const stateListeners = createListeners<[LifecycleState]>();
  const memoryListeners = createListeners();
  const lifecycle: AppLifecycle = {
    getState: () => state,
    subscribe: stateListeners.subscribe,
    subscribeToMemoryWarnings: memoryListeners.subscribe,
  };
  return {
    ...lifecycle,
    setState(nextState: LifecycleState): void {
      state = nextState;
      stateListeners.notify(state);
    },
    sendMemoryWarning: memoryListeners.notify,
  };
}

export function createFakeDeviceInfo({ totalMemoryBytes = 8_000_000_000, locales = ['en-US'] } = {}) {
  let isBatteryLow = false;
  const listeners = createListeners();
  const deviceInfo: DeviceInfo = {
    appVersion: '1.0.0',
    totalMemoryBytes,
    getPreferredLocales: () => locales,
    isBatteryLow: async () => isBatteryLow,
    subscribeToBattery: listeners.subscribe,
  };
  return {
    ...deviceInfo,
    setBatteryLow(isLow: boolean): void {
      isBatteryLow = isLow;
      listeners.notify();
    },
  };
}

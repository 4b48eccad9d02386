import { nativeApplicationVersion } from 'expo-application';
import {
  addBatteryLevelListener,
  addBatteryStateListener,
  addLowPowerModeListener,
  BatteryState,
  getPowerStateAsync,
} from 'expo-battery';
import { totalMemory } from 'expo-device';
import { getLocales } from 'expo-localization';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../../ports/AppLifecycle';
import type { DeviceInfo } from '../../ports/DeviceInfo';
import type { NetworkMonitor, NetworkStatus } from '../../ports/NetworkMonitor';
import type { Unsubscribe } from '../../ports/Unsubscribe';

const LOW_BATTERY_LEVEL = 0.2;

function toUnsubscribe(...subscriptions: { remove(): void }[]): Unsubscribe {
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function toNetworkStatus({ isConnected, type }: NetworkState): NetworkStatus {
  if (!isConnected) return 'offline';
  return type === NetworkStateType.CELLULAR ? 'cellular' : 'wifi';
}

/** iOS reports `unknown` during launch, and then sends a change event. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const networkMonitor: NetworkMonitor = {
  getStatus: async () => toNetworkStatus(await getNetworkStateAsync()),
  subscribe: (listener) =>
    toUnsubscribe(addNetworkStateListener((state) => listener(toNetworkStatus(state)))),
};

export const appLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe: (listener) =>
    toUnsubscribe(AppState.addEventListener('change', (status) => listener(toLifecycleState(status)))),
  subscribeToMemoryWarnings: (listener) =>
    toUnsubscribe(AppState.addEventListener('memoryWarning', listener)),
};

export const deviceInfo: DeviceInfo = {
  appVersion: nativeApplicationVersion ?? '',
  totalMemoryBytes: totalMemory ?? 0,
  getPreferredLocales: () => getLocales().map(({ languageTag }) => languageTag),
  async isBatteryLow() {
    const { batteryLevel, batteryState, lowPowerMode } = await getPowerStateAsync();
    // The level is -1 when it is unknown.
    const isLevelLow = batteryLevel >= 0 && batteryLevel <= LOW_BATTERY_LEVEL;
    return batteryState === BatteryState.UNPLUGGED && (isLevelLow || lowPowerMode);
  },
  subscribeToBattery: (listener) =>
    toUnsubscribe(
      addBatteryLevelListener(listener),
      addBatteryStateListener(listener),
      addLowPowerModeListener(listener),
    ),
};

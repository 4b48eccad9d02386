import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { getNetworkStateAsync } from 'expo-network';

import { deviceInfo, networkMonitor } from './deviceState';

jest.mock('expo-battery', () => ({ ...jest.requireActual('expo-battery'), getPowerStateAsync: jest.fn() }));
jest.mock('expo-network', () => ({ ...jest.requireActual('expo-network'), getNetworkStateAsync: jest.fn() }));

test.each([
  [{ batteryLevel: 0.1, batteryState: BatteryState.UNPLUGGED, lowPowerMode: false }, true],
  [{ batteryLevel: 0.9, batteryState: BatteryState.UNPLUGGED, lowPowerMode: true }, true],
  [{ batteryLevel: 0.1, batteryState: BatteryState.CHARGING, lowPowerMode: false }, false],
  [{ batteryLevel: -1, batteryState: BatteryState.UNPLUGGED, lowPowerMode: false }, false],
])('for the power state %j, isBatteryLow is %s', async (powerState, expected) => {
  getPowerStateAsync.mockResolvedValue(powerState);

  expect(await deviceInfo.isBatteryLow()).toBe(expected);
});

test.each([
  [{ type: 'NONE', isConnected: false }, 'offline'],
  [{ type: 'CELLULAR', isConnected: true }, 'cellular'],
  [{ type: 'ETHERNET', isConnected: true }, 'wifi'],
])('maps the network state %j to %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await networkMonitor.getStatus()).toBe(expected);
});

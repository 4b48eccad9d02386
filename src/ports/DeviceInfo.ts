import type { Unsubscribe } from './Unsubscribe';

export interface DeviceInfo {
  appVersion: string;
  totalMemoryBytes: number;
  /** Returns BCP 47 tags in the user's order of preference. */
  getPreferredLocales(): string[];
  /** True when the phone is not charging and is low on charge or in its power saving mode. */
  isBatteryLow(): Promise<boolean>;
  subscribeToBattery(listener: () => void): Unsubscribe;
}

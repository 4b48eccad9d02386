import type { Unsubscribe } from './Unsubscribe';

export type NetworkStatus = 'offline' | 'cellular' | 'wifi';

export interface NetworkMonitor {
  getStatus(): Promise<NetworkStatus>;
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}

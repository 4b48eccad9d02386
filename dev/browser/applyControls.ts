import type { ControlValues } from '../controls';
import type { BrowserAdapters } from './createBrowserAdapters';

const DOWNLOAD_BYTES_PER_SECOND = { realistic: 250_000, instant: Infinity };

/** Passes `changes` to the fakes that hold their own state. The other adapters read the controls directly. */
export function applyControls(adapters: BrowserAdapters, changes: Partial<ControlValues>): void {
  if (changes.network) adapters.networkMonitor.setStatus(changes.network);
  if (changes.lifecycle) adapters.appLifecycle.setState(changes.lifecycle);
  if (changes.battery) adapters.deviceInfo.setBatteryLow(changes.battery === 'low');
  if (changes.authentication) adapters.authenticator.setResult(changes.authentication);
  if (changes.download) adapters.modelSource.setFault(changes.download);
  if (changes.speed) adapters.modelSource.setBytesPerSecond(DOWNLOAD_BYTES_PER_SECOND[changes.speed]);
  if (changes.store) adapters.purchaseGateway.setBehaviour(changes.store);
}

import { createFakeAppLifecycle } from '../../dev/fakes/deviceState';
import { MAX_CRASH_COUNT, runWithCrashGuard } from '../../src/core/runtime/crashGuard';
import type { Adapters } from '../../src/ports/Adapters';

/** Leaves in `keyValueStore` what `crashCount` processes leave that end during the job `jobKey`. */
export function simulateCrashes(
  { keyValueStore }: Pick<Adapters, 'keyValueStore'>,
  jobKey: string,
  crashCount = MAX_CRASH_COUNT,
): void {
  for (let index = 0; index < crashCount; index++) {
    const appLifecycle = createFakeAppLifecycle();
    void runWithCrashGuard({ appLifecycle, keyValueStore }, jobKey, () => new Promise(() => {}));
  }
}

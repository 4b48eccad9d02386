type Cleanup = () => Promise<void> | void;

const cleanups: Cleanup[] = [];

/** Registers `cleanup` to run after the current test. Cleanups run in reverse registration order. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export async function runCleanups(): Promise<void> {
  const cleanup = cleanups.pop();
  if (!cleanup) return;
  try {
    await cleanup();
  } finally {
    await runCleanups();
  }
}

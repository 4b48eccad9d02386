const TIME_SLICE_MS = 4;

/** Await it before a step that cannot be divided, so that the step does not extend a time slice. */
export function waitForNextTurn(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns a function to await between the steps of a long computation. It yields to the event loop once the
 * time slice is used, so that the interface keeps responding.
 */
export function createYielder(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await waitForNextTurn();
    sliceStartMs = performance.now();
  };
}

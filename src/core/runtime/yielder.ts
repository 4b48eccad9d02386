const TIME_SLICE_MS = 4;

/**
 * Returns a function to await between the steps of a long computation. It yields to the event loop once the
 * time slice is used, so that the interface keeps responding.
 */
export function createYielder(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}

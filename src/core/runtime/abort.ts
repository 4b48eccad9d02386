// React Native's AbortSignal has no reason, throwIfAborted() or any().

export class AbortError extends Error {
  override name = 'AbortError';

  constructor() {
    super('The operation was aborted');
  }
}

export function isAbortError(error: unknown): boolean {
  return error instanceof Error && error.name === 'AbortError';
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AbortError();
}

/** Runs `operation` with a controller that is also aborted when any of `parentSignals` is. */
export async function withAbortController<Result>(
  parentSignals: readonly AbortSignal[],
  operation: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  if (parentSignals.some((signal) => signal.aborted)) abort();
  parentSignals.forEach((signal) => signal.addEventListener('abort', abort));
  try {
    return await operation(controller);
  } finally {
    parentSignals.forEach((signal) => signal.removeEventListener('abort', abort));
  }
}

import type { Adapters } from '../../ports/Adapters';

/**
 * Keeps the screen on while `operation` runs. `tag` must differ between concurrent operations. Android rejects both
 * calls when the app has no activity, which is reported and does not affect `operation`.
 */
export async function withKeepAwake<Result>(
  { errorReporter, keepAwake }: Pick<Adapters, 'errorReporter' | 'keepAwake'>,
  tag: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const reportError = (error: unknown) => errorReporter.report(error, `keep awake for ${tag}`);
  await keepAwake.activate(tag).catch(reportError);
  try {
    return await operation();
  } finally {
    await keepAwake.deactivate(tag).catch(reportError);
  }
}

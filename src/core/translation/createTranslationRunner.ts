import type { BillingService } from '../billing/createBillingService';
import type { ModelService } from '../models/createModelService';
import { ModelMissingError, type InferenceScheduler } from '../models/InferenceScheduler';
import { isAbortError, withAbortController } from '../runtime/abort';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { isStorageFullError } from '../runtime/storageReserve';
import { withKeepAwake } from '../runtime/withKeepAwake';
import { generateTranslation, type GenerationOptions } from './generateTranslation';
import type {
  Translation,
  TranslationAttempt,
  TranslationFailureCode,
  TranslationRequest,
} from './Translation';

export interface RunnerDependencies {
  billing: BillingService;
  models: ModelService;
  inference: InferenceScheduler;
}

interface RunOptions {
  signal: AbortSignal;
  /** Receives the attempt at once, on each piece of output, and with its final status. */
  onChange(attempt: TranslationAttempt): void;
}

export type TranslationResult = Outcome<Translation, TranslationFailureCode>;
export type RunTranslation = ReturnType<typeof createTranslationRunner>;

type IdentifiedRequest = TranslationRequest & { id: string };

/** Returns a function that admits a request, translates it, stores the result and counts it. */
export function createTranslationRunner(
  { adapters, changes, db, tasks }: CoreContext,
  { billing, models, inference }: RunnerDependencies,
) {
  async function translateAndStore(
    request: IdentifiedRequest,
    options: GenerationOptions,
  ): Promise<TranslationResult> {
    // The quota is checked before the model, so that a refused translation never prompts a download.
    const reservation = await billing.reserveQuota('translations');
    if (!reservation) return fail('quota_exceeded');
    try {
      if (!models.isSetReady('language')) return fail('model_missing');
      const output = await withKeepAwake(adapters, request.id, () =>
        generateTranslation(inference, request.input, request, options),
      );
      if (output === null) return fail('translation_rejected');
      const translation = { ...request, output, createdAt: adapters.clock.now() };
      await db.insertInto('translations').values(translation).execute();
      changes.emit({ topic: 'translations' });
      await reservation.commit();
      return succeed(translation);
    } finally {
      reservation.release();
    }
  }

  function toFailureCode(error: unknown): TranslationFailureCode {
    if (isAbortError(error)) return 'translation_stopped';
    if (error instanceof ModelMissingError) return 'model_missing';
    if (isStorageFullError(error)) return 'insufficient_storage';
    adapters.errorReporter.report(error, 'translate');
    return 'translation_failed';
  }

  return async function runTranslation(
    { id, mode, from, to, input }: IdentifiedRequest,
    options: RunOptions,
  ) {
    const request = { id, mode, from, to, input };
    let output = '';
    function publishOutput(nextOutput: string): void {
      output = nextOutput;
      options.onChange({ ...request, output, status: 'translating' });
    }

    publishOutput('');
    const pendingResult = withAbortController([options.signal, tasks.shutdownSignal], ({ signal }) =>
      translateAndStore(request, { signal, onOutput: publishOutput }),
    ).catch((error: unknown) => fail(toFailureCode(error)));
    // Shutdown waits for the translation to be stored.
    tasks.track(pendingResult);

    const result = await pendingResult;
    if (result.ok) options.onChange({ ...request, output: result.value.output, status: 'done' });
    else options.onChange({ ...request, output: output.trimEnd(), status: result.code });
    return result;
  };
}

import { InferenceInterruptedError, ModelMissingError } from '../../models/InferenceScheduler';

/** True for the errors that end when the model is installed or the app is active again. */
export function isEngineUnavailable(error: unknown): boolean {
  return error instanceof ModelMissingError || error instanceof InferenceInterruptedError;
}

import { InferenceInterruptedError } from './InferenceScheduler';

/** Runs `operation` again if the user left the app during it. The scheduler waits until the app is active. */
export async function retryAfterInterruption<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof InferenceInterruptedError) return retryAfterInterruption(operation);
    throw error;
  }
}

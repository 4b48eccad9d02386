/** Receives unexpected errors. Reports stay on the device. */
export interface ErrorReporter {
  report(error: unknown, operationName: string): void;
}

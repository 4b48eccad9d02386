export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

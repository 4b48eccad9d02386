export interface IdGenerator {
  /** Returns a unique ASCII string that is safe in a file name. */
  createId(): string;
}

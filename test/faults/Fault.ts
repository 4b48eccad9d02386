/** `write` needs disk space, `remove` does not, and `engine` is a model, a parser, the network or the store. */
export type CallKind = 'write' | 'remove' | 'engine';

/** The adapter calls of an undisturbed run that share a label, such as `fileStore.move`. */
export interface CallSite {
  label: string;
  kind: CallKind;
  callCount: number;
  /** The call can be left half done. */
  isDivisible: boolean;
}

/** `diskFull` fails every later write too. `diskFullOnce` and `engineError` fail one call. */
export type FaultType = 'kill' | 'diskFull' | 'diskFullOnce' | 'engineError';

export const ANY_LABEL = '*';

export interface Fault {
  type: FaultType;
  /** Concurrent workers interleave differently in each run, so calls are counted per label. */
  label: string;
  /** From 1. */
  callNumber: number;
  timing: 'before' | 'during' | 'after';
}

export function describeFault({ type, timing, callNumber, label }: Fault): string {
  return `${type} ${timing} call ${callNumber} of "${label}"`;
}

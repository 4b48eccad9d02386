import { ANY_LABEL, type CallKind, type CallSite, type Fault } from '../Fault';

interface Call<Result> {
  label: string;
  kind: CallKind;
  run(): Promise<Result>;
  /** Leaves what an interruption in the middle of `run` would leave. */
  runHalf?(): Promise<unknown>;
  /** Rejects as the adapter does on a full disk. The default is POSIX's error. */
  rejectAsDiskFull?(): Promise<never>;
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;

function rejectWithEnospc(): Promise<never> {
  return Promise.reject(new Error('ENOSPC: no space left on device'));
}

/** Counts adapter calls by label and injects `fault`, if there is one, into the call that it names. */
export function createFaultInjector(fault?: Fault) {
  const callSites = new Map<string, CallSite>();
  let matchingCallCount = 0;
  let isInjected = false;

  function countCall({ label, kind, runHalf }: Call<unknown>): void {
    const callCount = (callSites.get(label)?.callCount ?? 0) + 1;
    callSites.set(label, { label, kind, callCount, isDivisible: runHalf !== undefined });
  }

  function isTarget({ label }: Call<unknown>): boolean {
    if (fault?.label !== label && fault?.label !== ANY_LABEL) return false;
    matchingCallCount += 1;
    return matchingCallCount === fault.callNumber;
  }

  const rejectAsDiskFull = (call: Call<unknown>) => (call.rejectAsDiskFull ?? rejectWithEnospc)();

  async function injectFault(call: Call<unknown>, { type, timing }: Fault): Promise<never> {
    isInjected = true;
    if (timing === 'during') await call.runHalf?.();
    if (timing === 'after') await call.run();
    if (type === 'kill') process.kill(process.pid, 'SIGKILL');
    if (type === 'engineError') throw new Error(`Injected failure of ${call.label}`);
    return rejectAsDiskFull(call);
  }

  return {
    intercept<Result>(call: Call<Result>): Promise<Result> {
      countCall(call);
      if (fault && isTarget(call)) return injectFault(call, fault);
      const isDiskFull = isInjected && fault?.type === 'diskFull';
      return isDiskFull && call.kind === 'write' ? rejectAsDiskFull(call) : call.run();
    },
    isInjected: () => isInjected,
    listCallSites: () => [...callSites.values()],
  };
}

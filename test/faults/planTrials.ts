import { createHash } from 'node:crypto';

import { ANY_LABEL, describeFault, type CallSite, type Fault } from './Fault';

/** About one kill in this many is followed by another during the relaunch. */
const SECOND_KILL_INTERVAL = 5;
const MAX_SECOND_KILL_CALL_NUMBER = 10;

export interface Trial {
  fault: Fault;
  relaunchFault?: Fault;
}

interface PlanOptions {
  seed: number;
  killCount: number;
  errorCount: number;
}

/** A number from 0 to 2^32 that depends only on `seed` and `key`, and not on the order of the draws. */
function drawNumber(seed: number, key: string): number {
  return createHash('sha256').update(`${seed} ${key}`).digest().readUInt32BE();
}

type FaultVariant = Pick<Fault, 'type' | 'timing'>;

function listKillVariants({ isDivisible }: CallSite): FaultVariant[] {
  const timings: Fault['timing'][] = isDivisible ? ['before', 'during', 'after'] : ['before', 'after'];
  return timings.map((timing) => ({ type: 'kill', timing }));
}

function listErrorVariants({ kind, isDivisible }: CallSite): FaultVariant[] {
  if (kind === 'remove') return [];
  if (kind === 'engine') return [{ type: 'engineError', timing: 'before' }];
  const timing = isDivisible ? 'during' : 'before';
  return [
    { type: 'diskFull', timing },
    { type: 'diskFullOnce', timing },
  ];
}

/** Orders the possible faults so that every call site is hit once before any is hit twice. */
function shuffleFaults(seed: number, callSites: CallSite[], listVariants: typeof listKillVariants): Fault[] {
  const rankedFaults = callSites.flatMap((site) =>
    Array.from({ length: site.callCount }, (_, index) => index + 1)
      .flatMap((callNumber) =>
        listVariants(site).map((variant) => ({ ...variant, label: site.label, callNumber })),
      )
      .map((fault) => ({ fault, draw: drawNumber(seed, describeFault(fault)) }))
      .sort((a, b) => a.draw - b.draw)
      .map(({ fault }, round) => ({ fault, round, draw: drawNumber(seed, `${site.label} ${round}`) })),
  );
  return rankedFaults.sort((a, b) => a.round - b.round || a.draw - b.draw).map(({ fault }) => fault);
}

function drawRelaunchFault(seed: number, fault: Fault): Fault | undefined {
  if (drawNumber(seed, `second kill after ${describeFault(fault)}`) % SECOND_KILL_INTERVAL > 0)
    return undefined;
  const callNumber =
    1 + (drawNumber(seed, `call after ${describeFault(fault)}`) % MAX_SECOND_KILL_CALL_NUMBER);
  return { type: 'kill', label: ANY_LABEL, callNumber, timing: 'after' };
}

/** Returns fewer trials than requested if `callSites` allow no more. */
export function planTrials(callSites: CallSite[], { seed, killCount, errorCount }: PlanOptions): Trial[] {
  const kills = shuffleFaults(seed, callSites, listKillVariants).slice(0, killCount);
  const errors = shuffleFaults(seed, callSites, listErrorVariants).slice(0, errorCount);
  return [
    ...kills.map((fault) => ({ fault, relaunchFault: drawRelaunchFault(seed, fault) })),
    ...errors.map((fault) => ({ fault })),
  ];
}

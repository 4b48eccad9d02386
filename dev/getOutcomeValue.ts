import type { Outcome } from '../src/core/runtime/outcome';

/** Returns the value of an `outcome` that must be a success. */
export function getOutcomeValue<Value>(outcome: Outcome<Value, string> | undefined): Value {
  if (!outcome?.ok) throw new Error(`Expected a successful outcome, but its code is (${outcome?.code})`);
  return outcome.value;
}

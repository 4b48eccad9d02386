/** The result of an operation that can fail in ways that the user is told about. */
export type Outcome<Value, Code extends string> = { ok: true; value: Value } | Failure<Code>;

export interface Failure<Code extends string> {
  ok: false;
  code: Code;
}

export function succeed(): { ok: true; value: undefined };
export function succeed<Value>(value: Value): { ok: true; value: Value };
export function succeed(value?: unknown) {
  return { ok: true, value };
}

export function fail<Code extends string>(code: Code): Failure<Code> {
  return { ok: false, code };
}

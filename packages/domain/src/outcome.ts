/** The result of an operation whose failure is an expected case. */
export type Outcome<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };

export function succeedWith<Value>(value: Value): Outcome<Value, never> {
  return { ok: true, value };
}

export function failWith<const Failure>(error: Failure): Outcome<never, Failure> {
  return { ok: false, error };
}

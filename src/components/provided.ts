/** The value of a context that has no sensible default. */
export function provided<Value>(value: Value | null): Value {
  if (value === null) throw new Error('A component was rendered outside its provider.');
  return value;
}

type Memory<Key, Value> = { get: (key: Key) => Value | undefined; set: (key: Key, value: Value) => unknown };

/** The value that a map holds for a key, worked out and stored on first use. */
export function recall<Key, Value>(
  memory: Memory<Key, Value>,
  key: Key,
  workOut: (key: Key) => Value,
): Value {
  const known = memory.get(key);
  if (known !== undefined) return known;
  const value = workOut(key);
  memory.set(key, value);
  return value;
}

/** Maps each key to a set of values, and drops a key with its last value. */
export class MultiMap<Value> {
  private readonly setsByKey = new Map<string, Set<Value>>();

  addValue(key: string, value: Value): void {
    const values = this.setsByKey.get(key) ?? new Set();
    this.setsByKey.set(key, values.add(value));
  }

  removeValue(key: string, value: Value): void {
    const values = this.setsByKey.get(key);
    values?.delete(value);
    if (values?.size === 0) this.setsByKey.delete(key);
  }

  listValues(key: string): Value[] {
    return [...(this.setsByKey.get(key) ?? [])];
  }

  listAllValues(): Value[] {
    return [...this.setsByKey.values()].flatMap((values) => [...values]);
  }
}

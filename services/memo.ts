/** Works each key's value out once. */
export function cached<K, V>(compute: (key: K) => V): (key: K) => V {
  const values = new Map<K, V>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined && !values.has(key)) values.set(key, (value = compute(key)));
    return value as V;
  };
}

/** Keeps the last few results, each for as long as its inputs are the very same. */
export function recentResults<V>(count: number): (inputs: unknown[], compute: () => V) => V {
  const recent: { inputs: unknown[]; value: V }[] = [];
  return (inputs, compute) => {
    const known = recent.find((entry) => entry.inputs.every((input, at) => input === inputs[at]));
    if (known) return known.value;
    const value = compute();
    recent.unshift({ inputs, value });
    recent.splice(count);
    return value;
  };
}

/** The upper middle value; 0 for no values. */
export function findMedian(values: number[]): number {
  return sortBy(values, value => value)[Math.floor(values.length / 2)] ?? 0;
}

/** An ascending copy. Ties keep their order, which `sort` does not promise on every Hermes. */
export function sortBy<Value>(
  values: readonly Value[],
  getKey: (value: Value) => number,
): Value[] {
  return values
    .map((value, index) => ({ value, index, key: getKey(value) }))
    .sort(
      (first, second) => first.key - second.key || first.index - second.index,
    )
    .map(({ value }) => value);
}

export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key) ?? [];
    group.push(value);
    groups.set(key, group);
  }
  return groups;
}

/** The values from `radius` before `index` to `radius` after it. */
export function sliceAround<Value>(
  values: readonly Value[],
  index: number,
  radius: number,
): Value[] {
  return values.slice(Math.max(0, index - radius), index + radius + 1);
}

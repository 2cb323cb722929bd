export type NonEmptyArray<Value> = [Value, ...Value[]];

/** Groups `values` by key, in the order in which the keys first occur. */
export function groupBy<Value, Key>(values: Value[], getKey: (value: Value) => Key): NonEmptyArray<Value>[] {
    const groups = new Map<Key, NonEmptyArray<Value>>();
    for (const value of values) {
        const group = groups.get(getKey(value));
        if (group) {
            group.push(value);
        } else {
            groups.set(getKey(value), [value]);
        }
    }
    return [...groups.values()];
}

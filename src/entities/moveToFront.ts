/** The values that satisfy `predicate`, then the others. Both parts keep their order. */
export function moveToFront<Value>(values: Value[], predicate: (value: Value) => boolean): Value[] {
    return [...values.filter(predicate), ...values.filter(value => !predicate(value))];
}

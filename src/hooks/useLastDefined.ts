import {useState} from 'react';

/** `value`, or while it is null or undefined, the last one that was not. It must keep its identity between renders. */
export function useLastDefined<Value>(value: Value | null | undefined): Value | undefined {
    const [lastValue, setLastValue] = useState(value ?? undefined);
    const definedValue = value ?? lastValue;
    if (definedValue !== lastValue) {
        setLastValue(definedValue);
    }
    return definedValue;
}

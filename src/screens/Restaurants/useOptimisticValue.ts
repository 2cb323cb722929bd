import {Mutex} from 'async-mutex';
import {useState} from 'react';

/** Returns the last value that was set until `saveValue` resolves, then `savedValue`. Saves run in order. */
export function useOptimisticValue<Value>(
    savedValue: Value,
    saveValue: (value: Value) => Promise<unknown>,
): [value: Value, setValue: (value: Value) => Promise<void>] {
    const [pending, setPending] = useState<{value: Value} | null>(null);
    const [mutex] = useState(() => new Mutex());

    async function setValue(value: Value): Promise<void> {
        const update = {value};
        setPending(update);
        await mutex.runExclusive(() => saveValue(value));
        setPending(current => (current === update ? null : current));
    }

    return [pending ? pending.value : savedValue, setValue];
}

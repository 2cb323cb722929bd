import {Mutex} from 'async-mutex';
import {useState} from 'react';

/** Returns the last value that was set until `saveValue` resolves, then `savedValue`. Saves run in order. */
export function useOptimisticValue<Value>(
    savedValue: Value,
    saveValue: (value: Value) => Promise<unknown>,
): [value: Value, setValue: (value: Value) => void] {
    const [pending, setPending] = useState<{value: Value} | null>(null);
    const [mutex] = useState(() => new Mutex());

    function setValue(value: Value): void {
        const update = {value};
        setPending(update);
        mutex.runExclusive(async () => {
            await saveValue(value);
            setPending(current => (current === update ? null : current));
        });
    }

    return [pending ? pending.value : savedValue, setValue];
}

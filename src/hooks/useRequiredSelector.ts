import {useState} from 'react';

import type {RootState} from '../store/types';
import {useAppSelector} from './useAppSelector';

/**
 * Selects a value that the screen's root guarantees. The last value is kept after it has gone, because a screen
 * stays mounted for a moment while its root is replaced.
 */
export function useRequiredSelector<Value>(selector: (state: RootState) => Value | null | undefined): Value {
    const currentValue = useAppSelector(selector);
    const [lastValue, setLastValue] = useState(currentValue);
    if (currentValue && currentValue !== lastValue) {
        setLastValue(currentValue);
    }
    const value = currentValue ?? lastValue;
    if (!value) {
        throw new Error(`${selector.name} has no value under the current root`);
    }
    return value;
}

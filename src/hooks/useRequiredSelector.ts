import type {RootState} from '../store/types';
import {useAppSelector} from './useAppSelector';
import {useLastDefined} from './useLastDefined';

/**
 * Selects a value that the screen's root guarantees. The last value is kept after it has gone, because a screen
 * stays mounted for a moment while its root is replaced.
 */
export function useRequiredSelector<Value>(selector: (state: RootState) => Value | null | undefined): Value {
    const value = useLastDefined(useAppSelector(selector));
    if (!value) {
        throw new Error(`${selector.name} has no value under the current root`);
    }
    return value;
}

import type {Store} from '@reduxjs/toolkit';

import type {RootState} from '../store/types';

/** Calls `listener` synchronously after each change of the result of `selector`. Returns the unsubscribe function. */
export function subscribeToSelector<Value>(
    store: Store<RootState>,
    selector: (state: RootState) => Value,
    listener: (value: Value) => void,
): () => void {
    let previousValue = selector(store.getState());
    return store.subscribe(() => {
        const value = selector(store.getState());
        if (value !== previousValue) {
            previousValue = value;
            listener(value);
        }
    });
}

import type {AnyListenerPredicate} from '@reduxjs/toolkit';

import type {RootState} from './types';

/** A listener predicate that holds when an action changes the result of `selector`. */
export function hasChanged(selector: (state: RootState) => unknown): AnyListenerPredicate<RootState> {
    return (_action, state, previousState) => selector(state) !== selector(previousState);
}

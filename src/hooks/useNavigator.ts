import type {AppNavigator} from '../definitions/AppNavigator';
import {useScreenContext} from './useScreenContext';

/** The navigator of the enclosing screen. Its identity is stable. */
export function useNavigator(): AppNavigator {
    return useScreenContext().navigator;
}

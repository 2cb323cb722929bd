import {endSession} from '../../store/actions';
import {hasChanged} from '../../store/hasChanged';
import {selectIsRehydrated} from '../../store/selectors';
import type {StartListening} from '../../store/types';
import {api} from '../api/api';
import {restoreSession} from './session';

export function addSessionListeners(startListening: StartListening): void {
    startListening({
        predicate: hasChanged(selectIsRehydrated),
        effect: (_action, {dispatch}) => dispatch(restoreSession()),
    });
    startListening({
        actionCreator: endSession,
        async effect(_action, {dispatch, extra}) {
            dispatch(api.util.resetApiState());
            await extra.adapters.secureStorage.removeRefreshToken();
        },
    });
}

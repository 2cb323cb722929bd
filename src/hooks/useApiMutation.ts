import {useState} from 'react';

import {getErrorMessage} from '../locales/getErrorMessage';
import {refreshQueries} from '../services/api/refreshQueries';
import {UNTRACKED} from '../services/api/requestOptions';
import type {AppThunk} from '../store/types';
import {getErrorCode, type RequestErrorCode} from '../entities/RequestError';
import {useAppDispatch} from './useAppDispatch';
import {useNavigator} from './useNavigator';

export interface MutationEndpoint<Argument, Data> {
    initiate(argument: Argument, options: {track: boolean}): AppThunk<{unwrap(): Promise<Data>}>;
}

interface MutationOptions {
    /** Replaces the snackbar that shows `message`. */
    onError?: (message: string, code: RequestErrorCode) => void;
}

/** Resolves to null if the request failed. */
export type Mutate<Argument, Data> = (argument: Argument) => Promise<{data: Data} | null>;

/** Runs a mutation, reports its failure, and stays pending until Today and the invalidated queries show its result. */
export function useApiMutation<Argument, Data>(
    endpoint: MutationEndpoint<Argument, Data>,
    {onError}: MutationOptions = {},
): [mutate: Mutate<Argument, Data>, isPending: boolean] {
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const [pendingCount, setPendingCount] = useState(0);
    const reportError = onError ?? (message => navigator.showSnackbar({message}));

    const mutate: Mutate<Argument, Data> = async argument => {
        setPendingCount(count => count + 1);
        try {
            const data = await dispatch(endpoint.initiate(argument, UNTRACKED)).unwrap();
            await dispatch(refreshQueries(['today']));
            return {data};
        } catch (error) {
            reportError(getErrorMessage(error), getErrorCode(error));
            // A refusal usually means that the screen showed an outdated state.
            dispatch(refreshQueries(['today']));
            return null;
        } finally {
            setPendingCount(count => count - 1);
        }
    };
    return [mutate, pendingCount > 0];
}

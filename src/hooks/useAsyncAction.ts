import {useState} from 'react';

import {getErrorMessage} from '../locales/getErrorMessage';

interface AsyncAction {
    runAction: () => Promise<void>;
    isPending: boolean;
    /** The translated failure of the last run. */
    errorMessage?: string;
}

/** Tracks an action that is more than one request. For a single request, use `useApiMutation`. */
export function useAsyncAction(action: () => Promise<void>): AsyncAction {
    const [state, setState] = useState<Omit<AsyncAction, 'runAction'>>({isPending: false});

    async function runAction(): Promise<void> {
        setState({isPending: true});
        try {
            await action();
            setState({isPending: false});
        } catch (error) {
            setState({isPending: false, errorMessage: getErrorMessage(error)});
        }
    }

    return {...state, runAction};
}

import {useState} from 'react';

import {type Mutate, type MutationEndpoint, useApiMutation} from './useApiMutation';

/** `useApiMutation` for a form that shows the failure of its last request itself. */
export function useFormMutation<Argument, Data>(
    endpoint: MutationEndpoint<Argument, Data>,
): [mutate: Mutate<Argument, Data>, isPending: boolean, errorMessage: string | undefined] {
    const [errorMessage, setErrorMessage] = useState<string>();
    const [sendRequest, isPending] = useApiMutation(endpoint, {onError: message => setErrorMessage(message)});

    const mutate: Mutate<Argument, Data> = argument => {
        setErrorMessage(undefined);
        return sendRequest(argument);
    };
    return [mutate, isPending, errorMessage];
}

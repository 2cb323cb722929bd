import {useEffect, useRef, useState} from 'react';

import type {ImportedMenuItem} from '../../../definitions/api';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useLatestRef} from '../../../hooks/useLatestRef';
import {getErrorMessage} from '../../../locales/getErrorMessage';
import {api, type MenuSource} from '../../../services/api/api';
import {UNTRACKED} from '../../../services/api/requestOptions';

export interface MenuImport {
    runningSource: MenuSource | null;
    errorMessage?: string;
    /** The text of the address field, or null while that field is closed. */
    urlText: string | null;
    setUrlText: (text: string | null) => void;
    startImport: (source: MenuSource) => void;
    cancelImport: () => void;
}

export function useMenuImport(onImported: (items: ImportedMenuItem[]) => void): MenuImport {
    const dispatch = useAppDispatch();
    const onImportedRef = useLatestRef(onImported);
    const [runningSource, setRunningSource] = useState<MenuSource | null>(null);
    const [errorMessage, setErrorMessage] = useState<string>();
    const [urlText, setUrlText] = useState<string | null>(null);
    const requestRef = useRef<{abort: () => void}>(null);

    useEffect(() => () => requestRef.current?.abort(), []);

    async function startImport(source: MenuSource): Promise<void> {
        const request = dispatch(api.endpoints.uploadMenuSource.initiate(source, UNTRACKED));
        requestRef.current = request;
        setErrorMessage(undefined);
        setRunningSource(source);
        const {data, error} = await request;
        if (requestRef.current !== request) {
            return;
        }
        setRunningSource(null);
        if (data) {
            setUrlText(null);
            onImportedRef.current(data.items);
        } else {
            setErrorMessage(getErrorMessage(error));
        }
    }

    function cancelImport(): void {
        requestRef.current?.abort();
        requestRef.current = null;
        setRunningSource(null);
        setErrorMessage(undefined);
    }

    function changeUrlText(text: string | null): void {
        setUrlText(text);
        setErrorMessage(undefined);
    }

    return {runningSource, errorMessage, urlText, setUrlText: changeUrlText, startImport, cancelImport};
}

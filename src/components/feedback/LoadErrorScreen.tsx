import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {QueryState} from '../../definitions/QueryState';
import {getErrorCode} from '../../entities/RequestError';
import {PrimaryButton} from '../buttons/PrimaryButton';
import {Screen} from '../layout/Screen';
import {EmptyState} from './EmptyState';

function getFailureKind(error: unknown): 'offline' | 'notFound' | 'failed' {
    switch (getErrorCode(error)) {
        case 'network_error':
            return 'offline';
        case 'not_found':
        case 'invalid_request':
            return 'notFound';
        default:
            return 'failed';
    }
}

export function LoadErrorScreen({error, refetch}: Omit<QueryState<unknown>, 'currentData'>): ReactElement {
    const {t} = useTranslation();
    const [isRetrying, setIsRetrying] = useState(false);
    const kind = getFailureKind(error);

    async function retryQuery(): Promise<void> {
        setIsRetrying(true);
        await refetch();
        setIsRetrying(false);
    }

    return (
        <Screen
            footer={
                <PrimaryButton icon="refresh-cw" title={t('actions.retry')} busy={isRetrying} onPress={retryQuery} />
            }>
            <EmptyState
                illustration={kind === 'offline' ? 'offline' : 'error'}
                title={t(`loadError.${kind}.title`)}
                message={t(`loadError.${kind}.message`)}
            />
        </Screen>
    );
}

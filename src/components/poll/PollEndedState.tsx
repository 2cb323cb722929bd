import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../hooks/useAppSelector';
import {selectIsOnline} from '../../store/selectors';
import {EmptyState} from '../feedback/EmptyState';

/** Replaces a poll from its deadline until Today has the result. */
export function PollEndedState(): ReactElement {
    const {t} = useTranslation('poll');
    const isOnline = useAppSelector(selectIsOnline);
    return (
        <EmptyState
            illustration={isOnline ? 'other' : 'offline'}
            title={t('ended.title')}
            message={t(isOnline ? 'ended.online' : 'ended.offline')}
        />
    );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../../components/feedback/SkeletonCards';
import {usePolling} from '../../../hooks/usePolling';
import {useTopBar} from '../../../hooks/useTopBar';
import {api} from '../../../services/api/api';
import {BlockedDeletion} from './BlockedDeletion';
import {DeletionConfirmation} from './DeletionConfirmation';

export function AccountDeletionScreen(): ReactElement {
    const {t} = useTranslation('profile');
    const query = api.endpoints.getDeletionBlockers.useQuery();
    usePolling(query);
    useTopBar({title: t('deletion.title')});
    return (
        <QueryScreen query={query} skeleton={<SkeletonCards count={3} />}>
            {blockers =>
                blockers.balances.length > 0 || blockers.orders.length > 0 ? (
                    <BlockedDeletion {...blockers} error={query.error} />
                ) : (
                    <DeletionConfirmation />
                )
            }
        </QueryScreen>
    );
}

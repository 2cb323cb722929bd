import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {ConnectionBanner} from '../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import type {QueryState} from '../../definitions/QueryState';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useNavigator} from '../../hooks/useNavigator';
import {SpendingChart} from './SpendingChart';
import {UnsettledOrders} from './UnsettledOrders';

export function EmptyLedger({query}: {query: QueryState<unknown>}): ReactElement {
    const {t} = useTranslation('ledger');
    const navigator = useNavigator();
    const group = useCurrentGroup();
    return (
        <Screen
            onRefresh={query.refetch}
            footer={<PrimaryButton title={t('empty.action')} onPress={() => navigator.openDetail('OrderHistory')} />}>
            <ConnectionBanner error={query.error} />
            {group.status !== 'active' && <UnsettledOrders groupId={group.id} />}
            <EmptyState
                illustration="allSettled"
                title={t(group.status === 'active' ? 'empty.title' : 'empty.formerMemberTitle')}
                message={t('empty.message')}
            />
            <SpendingChart />
        </Screen>
    );
}

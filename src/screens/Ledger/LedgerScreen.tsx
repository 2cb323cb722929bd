import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryScreen} from '../../components/feedback/QueryScreen';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useDefaultDetail} from '../../hooks/useDefaultDetail';
import {useNavigator} from '../../hooks/useNavigator';
import {useTopBar} from '../../hooks/useTopBar';
import {AmountSkeleton} from './AmountSkeleton';
import {BalanceList} from './BalanceList';
import {EmptyLedger} from './EmptyLedger';
import {useLedgerQuery} from './useLedgerQuery';

export function LedgerScreen(): ReactElement {
    const {t} = useTranslation('ledger');
    const navigator = useNavigator();
    const query = useLedgerQuery();
    const detailRoute = useDefaultDetail({name: 'LedgerEntries', params: undefined});
    const selectedUserId = detailRoute?.name === 'MemberProfile' ? detailRoute.params.userId : undefined;
    useTopBar({
        title: t('title'),
        subtitle: useCurrentGroup().name,
        rightButtons: [
            {icon: 'history', label: t('entries.title'), onPress: () => navigator.openDetail('LedgerEntries')},
        ],
    });
    return (
        <QueryScreen query={query} skeleton={<AmountSkeleton />}>
            {ledger =>
                ledger.balances.length === 0 ? (
                    <EmptyLedger query={query} />
                ) : (
                    <BalanceList ledger={ledger} query={query} selectedUserId={selectedUserId} />
                )
            }
        </QueryScreen>
    );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../../components/feedback/SkeletonCards';
import {Screen} from '../../../components/layout/Screen';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {PayButton} from '../../../components/money/PayButton';
import {RequestPaymentButton} from '../../../components/money/RequestPaymentButton';
import type {ScreenParams} from '../../../definitions/screenParams';
import {getBalanceCents, isPayable, listRequestableBalances} from '../../../entities/ledger';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useTopBar} from '../../../hooks/useTopBar';
import {EntryList} from '../Entries/EntryList';
import {type CounterpartData, useCounterpartQuery} from '../useCounterpartQuery';
import {ProfileHeader} from './ProfileHeader';
import {useModerationButtons} from './useModerationButtons';

export function MemberProfileScreen({userId}: ScreenParams['MemberProfile']): ReactElement {
    const {t} = useTranslation('ledger');
    const group = useCurrentGroup();
    const isOwnProfile = useCurrentUser().id === userId;
    const query = useCounterpartQuery(userId);
    const rightButtons = useModerationButtons(query.currentData?.names.getUser(userId));
    useTopBar({
        title: query.currentData?.names.getName(userId) ?? t('profile.title'),
        subtitle: group.name,
        rightButtons,
    });

    function renderAction({ledger, names}: CounterpartData): ReactElement | undefined {
        if (isPayable(ledger, userId)) {
            return (
                <PayButton
                    creditorId={userId}
                    name={names.getName(userId)}
                    debtCents={-getBalanceCents(ledger, userId)}
                />
            );
        }
        const balances = listRequestableBalances(ledger).filter(balance => balance.userId === userId);
        return balances.length > 0 ? (
            <RequestPaymentButton groupId={group.id} balances={balances} names={names} />
        ) : undefined;
    }

    return (
        <QueryScreen query={query} skeleton={<SkeletonCards count={3} />}>
            {data => (
                <Screen scroll={false} footer={renderAction(data)}>
                    <EntryList
                        counterpartId={isOwnProfile ? undefined : userId}
                        onRefresh={query.refetch}
                        header={
                            <>
                                <ConnectionBanner error={query.error} />
                                <ProfileHeader {...data} />
                                <SectionHeader title={t('entries.title')} trailing={t('entries.legend')} />
                            </>
                        }
                    />
                </Screen>
            )}
        </QueryScreen>
    );
}

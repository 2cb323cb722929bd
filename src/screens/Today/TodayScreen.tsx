import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryScreen} from '../../components/feedback/QueryScreen';
import type {Today} from '../../definitions/api';
import type {TopBarButton} from '../../definitions/TopBar';
import {countPendingApprovals} from '../../entities/today';
import {useApprovalSnackbar} from '../../hooks/useApprovalSnackbar';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useNavigator} from '../../hooks/useNavigator';
import {useTodayQuery} from '../../hooks/useTodayQuery';
import {useTopBar} from '../../hooks/useTopBar';
import {DeferredWhileHidden} from './DeferredWhileHidden';
import {FormerMemberNotice} from './FormerMemberNotice';
import {TodayContent} from './TodayContent';
import {TodaySkeleton} from './TodaySkeleton';

export function TodayScreen(): ReactElement {
    const group = useCurrentGroup();
    const query = useTodayQuery();
    useTodayTopBar(query.currentData);
    useApprovalSnackbar();
    if (group.status !== 'active') {
        return <FormerMemberNotice group={group} />;
    }
    return (
        <DeferredWhileHidden>
            <QueryScreen query={query} skeleton={<TodaySkeleton />}>
                {today => <TodayContent key={today.groupId} today={today} query={query} />}
            </QueryScreen>
        </DeferredWhileHidden>
    );
}

function useTodayTopBar(today: Today | undefined): void {
    const {t} = useTranslation('today');
    const {formatLongDate} = useFormatters();
    const navigator = useNavigator();
    const group = useCurrentGroup();
    const userId = useCurrentUser().id;
    const settingsButton: TopBarButton = {
        icon: 'settings',
        label: t('groupSettings'),
        hasBadge: today && countPendingApprovals(today, userId) > 0,
        onPress: () => navigator.openDetail('GroupSettings'),
    };
    useTopBar({
        title: group.name,
        subtitle: today && formatLongDate(today.date),
        leftButton: {
            icon: 'arrow-left-right',
            label: t('switchGroup'),
            onPress: () => navigator.showSheet('GroupSwitcher'),
        },
        rightButtons: group.status === 'active' ? [settingsButton] : [],
    });
}

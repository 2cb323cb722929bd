import type {ReactElement} from 'react';

import {OutboxBanners} from '../../components/feedback/OutboxBanners';
import {Screen} from '../../components/layout/Screen';
import {PermissionPrompt} from '../../components/notifications/PermissionPrompt';
import type {Today} from '../../definitions/api';
import type {QueryState} from '../../definitions/QueryState';
import {isPoll} from '../../entities/lunch';
import {listOpenDeadlines} from '../../entities/today';
import {getTodayAction} from '../../entities/todayAction';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {NoLunchSection} from './NoLunch/NoLunchSection';
import {SetupGuide} from './NoLunch/SetupGuide';
import {LunchSwitcher} from './LunchSwitcher';
import {EarlierOrders} from './Order/EarlierOrders';
import {OrderSection} from './Order/OrderSection';
import {PendingMembersCard} from './PendingMembersCard';
import {PollSection} from './Poll/PollSection';
import {SecondaryActions} from './SecondaryActions';
import {TodayFooter} from './TodayFooter';
import {useLunchSelection} from './useLunchSelection';

interface TodayContentProps {
    today: Today;
    query: QueryState<Today>;
}

export function TodayContent({today, query}: TodayContentProps): ReactElement {
    const {lunches, lunch, isInDetailColumn, hasDetailAction, selectLunch} = useLunchSelection(today);
    const action = getTodayAction(today, lunch, useCurrentUser().id);
    const pinnedAction = hasDetailAction ? undefined : action;

    return (
        <Screen footer={pinnedAction && <TodayFooter today={today} action={pinnedAction} />} onRefresh={query.refetch}>
            <OutboxBanners deadline={listOpenDeadlines(today)[0]} error={query.error} />
            <PendingMembersCard today={today} />
            <PermissionPrompt dismissible />
            {lunch && lunches.length > 1 && (
                <LunchSwitcher lunches={lunches} selectedId={lunch.id} onSelect={selectLunch} />
            )}
            {lunch && isPoll(lunch) && <PollSection today={today} poll={lunch} />}
            {lunch && !isPoll(lunch) && (
                <OrderSection key={lunch.id} today={today} order={lunch} isInDetailColumn={isInDetailColumn} />
            )}
            <EarlierOrders today={today} pinnedAction={pinnedAction} />
            {!lunch && (action.type === 'setup' ? <SetupGuide today={today} /> : <NoLunchSection today={today} />)}
            <SecondaryActions today={today} pinnedAction={pinnedAction} />
        </Screen>
    );
}

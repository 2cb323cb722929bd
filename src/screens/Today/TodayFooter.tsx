import type {ReactElement} from 'react';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {OptInButton} from '../../components/optOut/OptInButton';
import type {Today} from '../../definitions/api';
import type {TodayAction} from '../../entities/todayAction';
import {useSetupActions} from './NoLunch/useSetupActions';
import {OrderFooter} from './Order/OrderFooter';
import {PollFooter} from './Poll/PollFooter';
import {useStartActions} from './useStartActions';

export function TodayFooter({today, action}: {today: Today; action: TodayAction}): ReactElement {
    const startActions = useStartActions(today);
    const setupActions = useSetupActions();
    switch (action.type) {
        case 'poll':
            return <PollFooter today={today} poll={action.poll} />;
        case 'order':
            return <OrderFooter key={action.order.id} order={action.order} />;
        case 'optIn':
            return <OptInButton today={today} />;
        case 'setup':
            return <PrimaryButton {...setupActions[action.stepName]} />;
        case 'startOrder':
        case 'startPoll':
            return <PrimaryButton {...startActions[action.type]} />;
    }
}

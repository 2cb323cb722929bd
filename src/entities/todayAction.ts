import type {Order, Poll, Today} from '../definitions/api';
import {findNextSetupStep, type SetupStepName} from './groupSetup';
import {isPoll, type Lunch} from './lunch';
import {hasOptedOut, isOrderActionable, isOrderMember} from './orderMember';
import {isAdmin} from './today';

/** The source of Today's pinned button. */
export type TodayAction =
    | {type: 'startOrder' | 'startPoll' | 'optIn'}
    | {type: 'setup'; stepName: SetupStepName}
    | {type: 'poll'; poll: Poll}
    | {type: 'order'; order: Order};

export function getTodayAction(today: Today, lunch: Lunch | undefined, userId: string): TodayAction {
    if (!lunch) {
        return isAdmin(today, userId) ? getAdminActionWithoutLunch(today) : {type: 'startOrder'};
    }
    const isOptedOut = hasOptedOut(today, userId);
    if (isPoll(lunch)) {
        return isOptedOut ? {type: 'optIn'} : {type: 'poll', poll: lunch};
    }
    if (isOptedOut && lunch.status === 'collecting' && !isOrderMember(lunch, userId)) {
        return {type: 'optIn'};
    }
    return isOrderActionable(lunch, userId) ? {type: 'order', order: lunch} : {type: 'startOrder'};
}

function getAdminActionWithoutLunch(today: Today): TodayAction {
    if (today.poll) {
        // The poll closed without a volunteer, so the group needs an orderer, not another poll.
        return {type: 'startOrder'};
    }
    const stepName = findNextSetupStep(today);
    return stepName ? {type: 'setup', stepName} : {type: 'startPoll'};
}

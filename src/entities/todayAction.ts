import type {Order, Poll, Today} from '../definitions/api';
import {findNextSetupStep, type SetupStepName} from './groupSetup';
import {isPoll, listEarlierOrders, type Lunch} from './lunch';
import {hasOptedOut, isOrderActionable, isOrderMember} from './orderMember';
import {getNextStep} from './orderStep';
import {isAdmin} from './today';

/** The source of Today's pinned button. */
export type TodayAction =
    | {type: 'startOrder' | 'startPoll' | 'optIn'}
    | {type: 'setup'; stepName: SetupStepName}
    | {type: 'poll'; poll: Poll}
    | {type: 'order'; order: Order};

export function getTodayAction(today: Today, lunch: Lunch | undefined, userId: string): TodayAction {
    if (!lunch) {
        return getActionWithoutLunch(today, userId);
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

function getActionWithoutLunch(today: Today, userId: string): TodayAction {
    const order = listEarlierOrders(today, userId).find(earlierOrder => isWaitingForUser(earlierOrder, userId));
    if (order) {
        return {type: 'order', order};
    }
    // After a poll without a volunteer, the group needs an orderer, not another poll.
    if (!isAdmin(today, userId) || today.poll) {
        return {type: 'startOrder'};
    }
    const stepName = findNextSetupStep(today);
    return stepName ? {type: 'setup', stepName} : {type: 'startPoll'};
}

function isWaitingForUser(order: Order, userId: string): boolean {
    const step = getNextStep(order, order.status, userId);
    return step !== 'viewShare' && step !== 'viewOrder';
}

import type {Order, Poll, PollOption, Today, TodayMember} from '../definitions/api';
import {isAdmin} from './today';

export type PollStep = {type: 'addOption' | 'vote' | 'close'} | {type: 'volunteer' | 'viewMenu'; option: PollOption};

export function listVotedOptions({options}: Poll, userId: string): PollOption[] {
    return options.filter(({voterIds}) => voterIds.includes(userId));
}

export function countVoters({options}: Poll): number {
    return new Set(options.flatMap(({voterIds}) => voterIds)).size;
}

/** True if closing the poll now would drop an option that has votes. */
export function needsVolunteer({voterIds, volunteerId}: PollOption): boolean {
    return voterIds.length > 0 && volunteerId === null;
}

/** The members who have not voted, volunteered or opted out. */
export function listUnansweredMembers({members, optedOutUserIds}: Today, {options}: Poll): TodayMember[] {
    const answeredIds = new Set([
        ...optedOutUserIds,
        ...options.flatMap(({voterIds, volunteerId}) => [...voterIds, volunteerId]),
    ]);
    return members.filter(({id}) => !answeredIds.has(id));
}

/** The order that closing `poll` created for `option`. */
export function findOptionOrder({orders}: Today, poll: Poll, option: PollOption): Order | undefined {
    return orders.find(({pollId, restaurant}) => pollId === poll.id && restaurant.id === option.restaurant.id);
}

export function sortByVoteCount(options: PollOption[]): PollOption[] {
    return [...options].sort((first, second) => second.voterIds.length - first.voterIds.length);
}

/** The option with the most votes, if the closed poll of `today` has no volunteer and no order followed it. */
export function findDroppedWinner({poll, orders, date}: Today): PollOption | undefined {
    if (poll?.status !== 'closed' || orders.some(order => order.date === date)) {
        return undefined;
    }
    return sortByVoteCount(poll.options).find(needsVolunteer);
}

/** What `userId` most likely does next in the open `poll`. */
export function getPollStep(today: Today, poll: Poll, userId: string): PollStep {
    const votedOptions = sortByVoteCount(listVotedOptions(poll, userId));
    const volunteeredOption = poll.options.find(({volunteerId}) => volunteerId === userId);
    const chosenOption = volunteeredOption ?? votedOptions.find(({volunteerId}) => volunteerId) ?? votedOptions[0];
    if (!chosenOption) {
        return {type: poll.options.length > 0 ? 'vote' : 'addOption'};
    }
    const optionWithoutVolunteer = [chosenOption, ...sortByVoteCount(poll.options)].find(needsVolunteer);
    if (optionWithoutVolunteer && !volunteeredOption) {
        return {type: 'volunteer', option: optionWithoutVolunteer};
    }
    const isComplete = !optionWithoutVolunteer && listUnansweredMembers(today, poll).length === 0;
    return isComplete && isAdmin(today, userId) ? {type: 'close'} : {type: 'viewMenu', option: chosenOption};
}

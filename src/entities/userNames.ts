import type {UserSummary} from '../definitions/api';
import {moveToFront} from './moveToFront';
import {getInitials} from './text';

/** "Anna", "Anna B." and "Anna Berg" */
function listNameForms(displayName: string): string[] {
    const [firstName = displayName, ...otherNames] = displayName.split(' ');
    const lastInitial = getInitials(otherNames.join(' ')).at(-1);
    return lastInitial ? [firstName, `${firstName} ${lastInitial}.`, displayName] : [displayName];
}

/** Maps each user's id to the shortest form of their name that no other of `users` has. Deleted accounts are absent. */
export function getShortNames(users: UserSummary[]): Map<string, string> {
    const namesById = new Map(users.flatMap(({id, displayName}) => (displayName ? [[id, displayName]] : [])));
    const formCounts = new Map<string, number>();
    for (const form of [...namesById.values()].flatMap(listNameForms)) {
        formCounts.set(form, (formCounts.get(form) ?? 0) + 1);
    }
    return new Map(
        [...namesById].map(([id, name]) => [id, listNameForms(name).find(form => formCounts.get(form) === 1) ?? name]),
    );
}

export function sortUserFirst(userIds: string[], firstId: string): string[] {
    return moveToFront(userIds, id => id === firstId);
}

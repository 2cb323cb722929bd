import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {UserSummary} from '../definitions/api';
import {getShortNames} from '../entities/userNames';
import {selectServerToday} from '../store/selectors';
import {useAppSelector} from './useAppSelector';
import {useCurrentUser} from './useCurrentUser';

export interface UserNames {
    /** "Jonas", or "You" for the current user. A sentence about the current user needs its own translation. */
    getName: (userId: string) => string;
    /** "Jonas Weber", or "You" for the current user. */
    getFullName: (userId: string) => string;
    /** The `person` of an avatar. */
    getUser: (userId: string) => UserSummary;
}

/**
 * Names `users` and the current user, whom an order lists only once the server has their first item. A short name is
 * unique in the whole group, because the reader also knows the members who are not among `users`.
 */
export function useUserNames(users: UserSummary[]): UserNames {
    const {t} = useTranslation();
    const {id: ownId, displayName: ownName} = useCurrentUser();
    const members = useAppSelector(state => selectServerToday(state)?.members);
    return useMemo(() => {
        const allUsers = [...(members ?? []), ...users, {id: ownId, displayName: ownName}];
        const usersById = new Map(allUsers.map(user => [user.id, user]));
        const shortNames = getShortNames([...usersById.values()]);
        const getUser = (userId: string): UserSummary => usersById.get(userId) ?? {id: userId, displayName: null};
        const formatName = (userId: string, name?: string | null): string =>
            userId === ownId ? t('you') : (name ?? t('formerMember'));
        return {
            getName: userId => formatName(userId, shortNames.get(userId)),
            getFullName: userId => formatName(userId, getUser(userId).displayName),
            getUser,
        };
    }, [members, ownId, ownName, t, users]);
}

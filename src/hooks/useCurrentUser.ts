import type {User} from '../definitions/api';
import {selectUser} from '../store/selectors';
import {useRequiredSelector} from './useRequiredSelector';

/** For screens that are shown only to a signed-in user. */
export function useCurrentUser(): User {
    return useRequiredSelector(selectUser);
}

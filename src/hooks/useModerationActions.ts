import {useTranslation} from 'react-i18next';

import type {UserSummary} from '../definitions/api';
import type {MenuAction} from '../definitions/AppNavigator';
import type {ScreenParams} from '../definitions/screenParams';
import {useBlocking} from './useBlocking';
import {useCurrentGroup} from './useCurrentGroup';
import {useCurrentUser} from './useCurrentUser';
import {useNavigator} from './useNavigator';

/** Returns a function that lists the report and block actions of a target. The user's own content has none. */
export function useModerationActions(): (target: ScreenParams['Report']) => MenuAction[] {
    const {t} = useTranslation('moderation');
    const navigator = useNavigator();
    const user = useCurrentUser();
    const canReport = useCurrentGroup().status === 'active';
    const {blockUser, unblockUser} = useBlocking();

    function buildBlockAction(author: UserSummary): MenuAction {
        const name = author.displayName;
        return user.blockedUserIds.includes(author.id)
            ? {label: t('unblock.action', {name}), icon: 'user-check', onPress: () => unblockUser(author)}
            : {label: t('block.action', {name}), icon: 'ban', destructive: true, onPress: () => blockUser(author)};
    }

    return target => {
        const {targetType, author} = target;
        if (author?.id === user.id || author?.displayName === null) {
            return [];
        }
        const reportAction: MenuAction = {
            label: t(`report.action.${targetType}`),
            icon: 'flag',
            onPress: () => navigator.showSheet('Report', target),
        };
        // Blocking does not hide a note, which the restaurant needs.
        const canBlock = author && targetType !== 'note';
        return [...(canReport ? [reportAction] : []), ...(canBlock ? [buildBlockAction(author)] : [])];
    };
}

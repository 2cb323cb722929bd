import {useTranslation} from 'react-i18next';

import type {UserSummary} from '../../../definitions/api';
import type {TopBarButton} from '../../../definitions/TopBar';
import {useModerationActions} from '../../../hooks/useModerationActions';
import {useNavigator} from '../../../hooks/useNavigator';

/** The top bar's button to report or block `member`. The user's own profile and a deleted account have none. */
export function useModerationButtons(member: UserSummary | undefined): TopBarButton[] {
    const {t} = useTranslation('moderation');
    const navigator = useNavigator();
    const listModerationActions = useModerationActions();
    if (!member?.displayName) {
        return [];
    }
    // `member` can have further fields, such as payment details, which must not become screen params.
    const {id, displayName} = member;
    const actions = listModerationActions({
        targetType: 'member',
        targetId: id,
        text: displayName,
        author: {id, displayName},
    });
    const onPress = (): void => navigator.showActions({title: displayName, actions});
    return actions.length > 0 ? [{icon: 'ellipsis', label: t('moreOptions'), onPress}] : [];
}

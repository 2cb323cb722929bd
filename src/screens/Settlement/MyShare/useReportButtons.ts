import {useTranslation} from 'react-i18next';

import type {Order} from '../../../definitions/api';
import type {TopBarButton} from '../../../definitions/TopBar';
import {listUserCorrections} from '../../../entities/corrections';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useModerationActions} from '../../../hooks/useModerationActions';
import {useNavigator} from '../../../hooks/useNavigator';

/** The top bar's button to report one of the orderer's notes on the user's share. Without such a note there is none. */
export function useReportButtons(order: Order | undefined): TopBarButton[] {
    const {t} = useTranslation('moderation');
    const navigator = useNavigator();
    const userId = useCurrentUser().id;
    const listModerationActions = useModerationActions();
    const author = order?.users.find(({id}) => id === order.ordererId);
    if (!order || !author) {
        return [];
    }
    const targets = [{id: order.id, note: order.diffNote}, ...listUserCorrections(order, userId)];
    const actions = targets.flatMap(({id: targetId, note: text}) =>
        text
            ? listModerationActions({targetType: 'note', targetId, text, author}).map(action => ({
                  ...action,
                  label: text,
              }))
            : [],
    );
    const label = t('report.action.note');
    const onPress = (): void => navigator.showActions({title: label, actions});
    return actions.length > 0 ? [{icon: 'flag', label, onPress}] : [];
}

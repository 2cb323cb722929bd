import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {hasOptedOut} from '../../entities/orderMember';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsUnsent} from '../../hooks/useIsUnsent';
import {useNavigator} from '../../hooks/useNavigator';
import {setOptOutWithUndo} from '../../services/outbox/optOutUndo';
import {selectToday, selectTodayOrder} from '../../store/selectors';
import {ToggleRow} from '../controls/ToggleRow';
import {UnsentLabel} from '../feedback/UnsentLabel';
import {ListCard} from '../layout/ListCard';

interface OptOutRowProps {
    /** Limits the opt-out to this collecting order. Without it, it covers the poll and all collecting orders. */
    orderId?: string;
}

function OptOutRowContent({orderId}: OptOutRowProps): ReactElement {
    const {t} = useTranslation(['today', 'common']);
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const {id: userId} = useCurrentUser();
    const {id: groupId} = useCurrentGroup();
    const isOptedOut = useAppSelector(state => {
        const today = selectToday(state);
        return today !== undefined && hasOptedOut(today, userId, selectTodayOrder(state, orderId));
    });
    const isUnsent = useIsUnsent(
        ({op}) => op.type === 'set_opt_out' && op.groupId === groupId && op.orderId === orderId,
    );

    function changeOptOut(optedOut: boolean): void {
        const undoOperations = dispatch(setOptOutWithUndo(optedOut, orderId));
        if (undoOperations.length > 0) {
            navigator.showSnackbar({
                message: t(orderId ? 'optOut.removedFromOrder' : 'optOut.removedFromDay'),
                // Each of these operations also ends the opt-out.
                action: {
                    label: t('common:actions.undo'),
                    onPress: () => undoOperations.forEach(operation => dispatch(operation)),
                },
            });
        }
    }

    return (
        <ListCard>
            <ToggleRow
                type="switch"
                icon="utensils-crossed"
                title={t(orderId ? 'optOut.order' : 'optOut.day')}
                subtitle={isUnsent ? <UnsentLabel /> : isOptedOut && t('optOut.active')}
                checked={isOptedOut}
                onChange={changeOptOut}
            />
        </ListCard>
    );
}

export const OptOutRow = memo(OptOutRowContent);

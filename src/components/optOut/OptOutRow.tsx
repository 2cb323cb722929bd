import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order, Today} from '../../definitions/api';
import {hasOptedOut} from '../../entities/orderMember';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsUnsent} from '../../hooks/useIsUnsent';
import {useNavigator} from '../../hooks/useNavigator';
import {setOptOut} from '../../services/outbox/operations';
import {listUndoOperations} from '../../services/outbox/optOutUndo';
import {ToggleRow} from '../controls/ToggleRow';
import {UnsentLabel} from '../feedback/UnsentLabel';
import {ListCard} from '../layout/ListCard';

interface OptOutRowProps {
    today: Today;
    /** Limits the opt-out to this collecting order. Without it, it covers the poll and all collecting orders. */
    order?: Order;
}

export function OptOutRow({today, order}: OptOutRowProps): ReactElement {
    const {t} = useTranslation(['today', 'common']);
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const {id: userId} = useCurrentUser();
    const {groupId, date} = today;
    const isOptedOut = hasOptedOut(today, userId, order);
    const isUnsent = useIsUnsent(
        ({op}) => op.type === 'set_opt_out' && op.groupId === groupId && op.orderId === order?.id,
    );

    function changeOptOut(optedOut: boolean): void {
        const undoOperations = optedOut ? listUndoOperations(today, userId, order) : [];
        dispatch(setOptOut({groupId, date, orderId: order?.id, optedOut}));
        if (undoOperations.length > 0) {
            navigator.showSnackbar({
                message: t(order ? 'optOut.removedFromOrder' : 'optOut.removedFromDay'),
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
                title={t(order ? 'optOut.order' : 'optOut.day')}
                subtitle={isUnsent ? <UnsentLabel /> : isOptedOut && t('optOut.active')}
                checked={isOptedOut}
                onChange={changeOptOut}
            />
        </ListCard>
    );
}

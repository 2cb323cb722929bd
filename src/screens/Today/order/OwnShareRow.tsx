import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/Amount';
import {ListItem} from '../../../components/layout/ListItem';
import type {Order} from '../../../definitions/api';
import {findShare} from '../../../entities/order';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {selectOwnEntries} from '../../../store/selectors';

export function OwnShareRow({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('today');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const userId = useCurrentUser().id;
    const isOutdated = useAppSelector(state =>
        selectOwnEntries(state).some(
            ({op, delivery}) => 'orderId' in op && op.orderId === order.id && delivery.status !== 'rejected',
        ),
    );
    const {feesCents = 0, totalCents = 0} = findShare(order, userId) ?? {};
    const correctionCents = order.corrections
        .filter(correction => correction.userId === userId)
        .reduce((sum, {amountCents}) => sum + amountCents, 0);

    function describeShare(): string | undefined {
        if (isOutdated) {
            return t('ownItems.sharePending');
        }
        if (correctionCents !== 0) {
            return t('ownItems.corrected');
        }
        const amount = formatAmount(Math.abs(feesCents));
        return feesCents === 0 ? undefined : t(feesCents > 0 ? 'ownItems.fees' : 'ownItems.discount', {amount});
    }

    return (
        <ListItem
            title={t(order.status === 'settled' ? 'ownItems.share' : 'ownItems.shareSoFar')}
            subtitle={describeShare()}
            trailing={!isOutdated && <Amount variant="amountLarge" cents={totalCents + correctionCents} />}
            onPress={() => navigator.openDetail('MyShare', {orderId: order.id})}
        />
    );
}

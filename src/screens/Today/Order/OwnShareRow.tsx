import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/Amount';
import {ListItem} from '../../../components/layout/ListItem';
import type {Order} from '../../../definitions/api';
import {getCorrectedShareCents, getCorrectionsCents} from '../../../entities/corrections';
import {findShare} from '../../../entities/order';
import {isShareOutdated} from '../../../entities/shareLines';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useNavigator} from '../../../hooks/useNavigator';

export function OwnShareRow({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('today');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const amountVariant = useIsNarrowLayout() ? 'amount' : 'amountLarge';
    const userId = useCurrentUser().id;
    const isOutdated = isShareOutdated(order, userId);
    const {feesCents = 0, differenceCents = 0} = findShare(order, userId) ?? {};

    function describeShare(): string | undefined {
        if (isOutdated) {
            return t('ownItems.sharePending');
        }
        if (getCorrectionsCents(order, userId) !== 0) {
            return t('ownItems.corrected');
        }
        if (differenceCents !== 0) {
            return t('ownItems.difference');
        }
        const amount = formatAmount(Math.abs(feesCents));
        return feesCents === 0 ? undefined : t(feesCents > 0 ? 'ownItems.fees' : 'ownItems.discount', {amount});
    }

    return (
        <ListItem
            title={t(order.status === 'settled' ? 'ownItems.share' : 'ownItems.shareSoFar')}
            subtitle={describeShare()}
            trailing={!isOutdated && <Amount variant={amountVariant} cents={getCorrectedShareCents(order, userId)} />}
            onPress={() => navigator.openDetail('MyShare', {orderId: order.id})}
        />
    );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import type {Order} from '../../../definitions/api';
import {countUnits, getTotalCents, listUserItems} from '../../../entities/order';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useHasTabBar} from '../../../hooks/useHasTabBar';
import {useIsUnsent} from '../../../hooks/useIsUnsent';
import {useMenuQuery} from '../../../hooks/useMenuQuery';
import {useNavigator} from '../../../hooks/useNavigator';
import {useReplayOutbox} from '../useReplayOutbox';

interface MenuFooterProps {
    order: Order;
    /** Shows the orderer the whole order. */
    onReview: () => void;
}

export function MenuFooter({order, onReview}: MenuFooterProps): ReactElement {
    const {t} = useTranslation('order');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const userId = useCurrentUser().id;
    const isDetailColumn = useHasTabBar();
    const hasUnsentEntry = useIsUnsent(({op}) => 'orderId' in op && op.orderId === order.id);
    const ownItems = listUserItems(order, userId);
    if (hasUnsentEntry) {
        return <SendNowButton />;
    }
    if (order.ordererId === userId) {
        return (
            <PrimaryButton
                title={t('steps.review')}
                amount={formatAmount(getTotalCents(order.items))}
                onPress={onReview}
            />
        );
    }
    if (ownItems.length === 0) {
        return <FirstItemPrompt order={order} />;
    }
    // Beside Today there is no screen to return to.
    if (isDetailColumn) {
        return (
            <PrimaryButton
                icon="receipt-text"
                title={t('steps.viewShare')}
                onPress={() => navigator.push('MyShare', {orderId: order.id})}
            />
        );
    }
    return (
        <PrimaryButton
            title={t('footer.done', {count: countUnits(ownItems)})}
            amount={formatAmount(getTotalCents(ownItems))}
            onPress={navigator.close}
        />
    );
}

function FirstItemPrompt({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('order');
    const navigator = useNavigator();
    const isMenuEmpty = useMenuQuery(order.restaurant.id).currentData?.length === 0;
    return isMenuEmpty ? (
        <PrimaryButton
            icon="plus"
            title={t('steps.addItems')}
            onPress={() => navigator.showSheet('AddOrderItem', {orderId: order.id})}
        />
    ) : (
        <AppText variant="secondary" color="textSecondary" align="center">
            {t('footer.addHint')}
        </AppText>
    );
}

function SendNowButton(): ReactElement {
    const {t} = useTranslation('outbox');
    const [sendEntries, isSending] = useReplayOutbox();

    return <PrimaryButton icon="refresh-cw" title={t('sendNow')} busy={isSending} onPress={sendEntries} />;
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../../components/buttons/CompactButton';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {SecondaryButton} from '../../../components/buttons/SecondaryButton';
import {Row} from '../../../components/layout/Row';
import type {Order} from '../../../definitions/api';
import {isUnplaced} from '../../../entities/order';
import {getNextStep} from '../../../entities/orderStep';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOrderAction} from '../../../hooks/useOrderAction';
import {useOrderStatus} from '../../../hooks/useOrderStatus';
import {usePaymentAction} from '../../../hooks/usePaymentAction';
import {useSecondColumn} from '../../../hooks/useSecondColumn';
import {useShareText} from '../../../hooks/useShareText';
import {useOrderCommands} from '../useOrderCommands';
import {useOrderText} from '../useOrderText';
import {PlacementButton} from './PlacementButton';

export function OverviewFooter({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('order');
    const isOrderer = useCurrentUser().id === order.ordererId;
    const commands = useOrderCommands(order);
    const orderText = useOrderText(order);
    const shareText = useShareText();
    const canShare = isOrderer && isUnplaced(order.status) && order.items.length > 0;
    // Three stacked buttons would leave too little of the list.
    const hasRoom = !(useIsNarrowLayout() && canShare);
    const command = commands.get('checkArrival') ?? (isOrderer && hasRoom ? commands.get('offerHandover') : undefined);
    return (
        <>
            {(canShare || command) && (
                <Row wrap>
                    {canShare && (
                        <CompactButton
                            grow
                            icon="share"
                            title={t('footer.shareText')}
                            onPress={() => shareText(orderText)}
                        />
                    )}
                    {command && (
                        <CompactButton grow icon={command.icon} title={command.label} onPress={command.onPress} />
                    )}
                </Row>
            )}
            {isOrderer && isUnplaced(order.status) ? (
                <PlacementButton order={order} />
            ) : (
                <NextStepButton order={order} />
            )}
        </>
    );
}

function NextStepButton({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('order');
    const navigator = useNavigator();
    const action = useOrderAction(order);
    const paymentAction = usePaymentAction(order);
    // Today shows the share, and leaves its own next action to this footer.
    const isBesideToday = useSecondColumn()?.tabName === 'Today';
    const step = getNextStep(order, useOrderStatus(order), useCurrentUser().id);
    // That step opens this screen.
    if (step === 'viewOrder') {
        return (
            <SecondaryButton
                icon="message-circle"
                title={t('messages.placeholder')}
                onPress={() => navigator.push('OrderMessages', {orderId: order.id})}
            />
        );
    }
    return <PrimaryButton {...(isBesideToday && paymentAction ? paymentAction : action)} />;
}

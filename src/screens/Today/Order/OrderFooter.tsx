import type {ReactElement} from 'react';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import type {Order} from '../../../definitions/api';
import {useOrderAction} from '../../../hooks/useOrderAction';
import {ReportMissingButton} from './ReportMissingButton';
import {usePaymentAction} from './usePaymentAction';

export function OrderFooter({order}: {order: Order}): ReactElement {
    const orderAction = useOrderAction(order);
    const paymentAction = usePaymentAction(order);
    return (
        <>
            <ReportMissingButton order={order} />
            <PrimaryButton {...(paymentAction ?? orderAction)} />
        </>
    );
}

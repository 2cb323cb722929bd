import type {ReactElement} from 'react';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import type {Order} from '../../../definitions/api';
import {useOrderAction} from '../../../hooks/useOrderAction';
import {usePaymentAction} from '../../../hooks/usePaymentAction';
import {ReportMissingButton} from './ReportMissingButton';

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

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../../components/buttons/CompactButton';
import type {Order} from '../../../definitions/api';
import {getNextStep} from '../../../entities/orderStep';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';

/** The alternative to confirming that everything arrived. Empty in every other step. */
export function ReportMissingButton({order, grow}: {order: Order; grow?: boolean}): ReactElement | null {
    const {t} = useTranslation('today');
    const navigator = useNavigator();
    const step = getNextStep(order, order.status, useCurrentUser().id);
    if (step !== 'confirmArrival') {
        return null;
    }
    return (
        <CompactButton
            grow={grow}
            title={t('arrival.reportMissing')}
            onPress={() => navigator.openDetail('Arrival', {orderId: order.id})}
        />
    );
}

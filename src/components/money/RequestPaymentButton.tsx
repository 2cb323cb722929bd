import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Balance} from '../../definitions/api';
import {sumAmounts} from '../../entities/money';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useFormatters} from '../../hooks/useFormatters';
import {useNavigator} from '../../hooks/useNavigator';
import {api} from '../../services/api/api';
import {PrimaryButton} from '../buttons/PrimaryButton';
import {SecondaryButton} from '../buttons/SecondaryButton';

interface RequestPaymentButtonProps {
    groupId: string;
    /** The positive balances to request. */
    balances: Balance[];
    secondary?: boolean;
}

export function RequestPaymentButton({groupId, balances, secondary}: RequestPaymentButtonProps): ReactElement {
    const {t} = useTranslation('ledger');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const [requestPayments, isPending] = useApiMutation(api.endpoints.requestPayments);
    const Button = secondary ? SecondaryButton : PrimaryButton;

    async function sendRequests(): Promise<void> {
        const debtorIds = balances.map(({userId}) => userId);
        if (await requestPayments({groupId, paymentRequestsInput: {debtorIds}})) {
            navigator.showSnackbar({message: t('request.sent', {count: debtorIds.length})});
        }
    }

    return (
        <Button
            title={t(balances.length > 1 ? 'request.fromEveryone' : 'request.payment')}
            amount={formatAmount(sumAmounts(balances))}
            busy={isPending}
            onPress={sendRequests}
        />
    );
}

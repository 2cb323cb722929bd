import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Balance} from '../../definitions/api';
import {sumAmounts} from '../../entities/money';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useFormatters} from '../../hooks/useFormatters';
import {useNavigator} from '../../hooks/useNavigator';
import type {UserNames} from '../../hooks/useUserNames';
import {api} from '../../services/api/api';
import {PrimaryButton} from '../buttons/PrimaryButton';
import {SecondaryButton} from '../buttons/SecondaryButton';

const MAX_NAME_COUNT = 3;

interface RequestPaymentButtonProps {
    groupId: string;
    /** The positive balances to request. */
    balances: Balance[];
    names: UserNames;
    secondary?: boolean;
}

export function RequestPaymentButton({groupId, balances, names, secondary}: RequestPaymentButtonProps): ReactElement {
    const {t} = useTranslation('ledger');
    const {formatAmount, formatList} = useFormatters();
    const navigator = useNavigator();
    const [requestPayments, isPending] = useApiMutation(api.endpoints.requestPayments);
    const Button = secondary ? SecondaryButton : PrimaryButton;
    const debtorIds = balances.map(({userId}) => userId);
    const debtorNames = formatList(debtorIds.map(names.getName), MAX_NAME_COUNT);

    async function sendRequests(): Promise<void> {
        if (await requestPayments({groupId, paymentRequestsInput: {debtorIds}})) {
            navigator.showSnackbar({message: t('request.sent', {names: debtorNames})});
        }
    }

    return (
        <Button
            tone="accent"
            title={balances.length > 1 ? t('request.fromEveryone') : t('request.fromMember', {name: debtorNames})}
            amount={formatAmount(sumAmounts(balances))}
            busy={isPending}
            onPress={sendRequests}
        />
    );
}

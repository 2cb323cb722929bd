import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../hooks/useFormatters';
import {useNavigator} from '../../hooks/useNavigator';
import {PrimaryButton} from '../buttons/PrimaryButton';

interface PayButtonProps {
    creditorId: string;
    name: string;
    debtCents: number;
}

export function PayButton({creditorId, name, debtCents}: PayButtonProps): ReactElement {
    const {t} = useTranslation('ledger');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    return (
        <PrimaryButton
            title={t('pay.title', {name})}
            amount={formatAmount(debtCents)}
            onPress={() => navigator.showModal('Pay', {userId: creditorId})}
        />
    );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {hasPaymentMethod} from '../../entities/ledger';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';
import {Banner} from '../feedback/Banner';

/** Asks a creditor who has no payment details to add them. */
export function PaymentDetailsPrompt(): ReactElement | null {
    const {t} = useTranslation('ledger');
    const navigator = useNavigator();
    const user = useCurrentUser();
    if (hasPaymentMethod(user)) {
        return null;
    }
    return (
        <Banner
            tone="accent"
            icon="qr-code"
            title={t('detailsPrompt.title')}
            message={t('detailsPrompt.message')}
            action={{label: t('detailsPrompt.action'), onPress: () => navigator.showModal('PaymentDetails')}}
        />
    );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';

const VISIBLE_IBAN_LENGTH = 4;

export function PaymentDetailsCard(): ReactElement {
    const {t} = useTranslation('profile');
    const navigator = useNavigator();
    const {iban, payLinkUrl, walletAlias} = useCurrentUser();
    const methods = [
        iban && t('payment.iban', {ending: iban.slice(-VISIBLE_IBAN_LENGTH)}),
        payLinkUrl && t('payment.link'),
        walletAlias && t('payment.wallet'),
    ];
    return (
        <ListCard>
            <ListItem
                icon="landmark"
                title={t('payment.title')}
                subtitle={methods.filter(Boolean).join(' · ')}
                onPress={() => navigator.showModal('PaymentDetails')}
            />
        </ListCard>
    );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {hasPaymentMethod} from '../../entities/ledger';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';
import {ListCard} from '../layout/ListCard';
import {ListItem} from '../layout/ListItem';

/** Asks a creditor who has no payment details to add them. */
export function PaymentDetailsPrompt(): ReactElement | null {
    const {t} = useTranslation('ledger');
    const navigator = useNavigator();
    const user = useCurrentUser();
    if (hasPaymentMethod(user)) {
        return null;
    }
    return (
        <ListCard>
            <ListItem
                tone="accent"
                icon="landmark"
                title={t('detailsPrompt.title')}
                titleColor="accentText"
                subtitle={t('detailsPrompt.message')}
                onPress={() => navigator.showModal('PaymentDetails')}
            />
        </ListCard>
    );
}

import {useTopBar} from '../../../hooks/useTopBar';

export function PaymentDetailsScreen(): null {
    useTopBar({title: 'Ledger'});
    return null;
}

import {useTopBar} from '../../../hooks/useTopBar';

export function PayScreen(): null {
    useTopBar({title: 'Ledger'});
    return null;
}

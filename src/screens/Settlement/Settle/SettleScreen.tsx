import {useTopBar} from '../../../hooks/useTopBar';

export function SettleScreen(): null {
    useTopBar({title: 'Ledger'});
    return null;
}

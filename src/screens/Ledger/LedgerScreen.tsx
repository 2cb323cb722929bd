import {useTopBar} from '../../hooks/useTopBar';

export function LedgerScreen(): null {
    useTopBar({title: 'Ledger'});
    return null;
}

import {useTopBar} from '../../../hooks/useTopBar';

export function MyShareScreen(): null {
    useTopBar({title: 'Ledger'});
    return null;
}

import {useTopBar} from '../../../hooks/useTopBar';

export function MemberProfileScreen(): null {
    useTopBar({title: 'Ledger'});
    return null;
}

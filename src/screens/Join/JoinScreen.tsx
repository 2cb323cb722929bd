import {useTopBar} from '../../hooks/useTopBar';

export function JoinScreen(): null {
    useTopBar({title: 'Join'});
    return null;
}

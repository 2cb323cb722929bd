import {useTopBar} from '../../hooks/useTopBar';

export function ProfileScreen(): null {
    useTopBar({title: 'Profile'});
    return null;
}

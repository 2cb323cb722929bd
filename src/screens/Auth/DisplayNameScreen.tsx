import {useTopBar} from '../../hooks/useTopBar';

export function DisplayNameScreen(): null {
    useTopBar({title: 'DisplayName'});
    return null;
}

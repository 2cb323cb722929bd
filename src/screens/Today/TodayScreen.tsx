import {useTopBar} from '../../hooks/useTopBar';

export function TodayScreen(): null {
    useTopBar({title: 'Today'});
    return null;
}

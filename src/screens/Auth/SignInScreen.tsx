import {useTopBar} from '../../hooks/useTopBar';

export function SignInScreen(): null {
    useTopBar({title: 'SignIn'});
    return null;
}

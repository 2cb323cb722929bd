import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useNavigator} from '../../hooks/useNavigator';
import {useSignOut} from '../../hooks/useSignOut';
import {useTopBar} from '../../hooks/useTopBar';
import {JoinOptions} from './JoinOptions';

/** The root screen of a user who has no group. */
export function JoinScreen(): ReactElement {
    const {t} = useTranslation(['join', 'profile']);
    const navigator = useNavigator();
    const signOut = useSignOut();
    useTopBar({
        title: t('title'),
        leftButton: {icon: 'circle-user-round', label: t('profile:title'), onPress: () => navigator.push('Profile')},
        rightButtons: [{icon: 'log-out', label: t('signOut'), onPress: signOut}],
    });
    return <JoinOptions />;
}

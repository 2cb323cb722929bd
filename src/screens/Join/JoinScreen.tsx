import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSignOut} from '../../hooks/useSignOut';
import {useTopBar} from '../../hooks/useTopBar';
import {JoinOptions} from './JoinOptions';

/** The root screen of a user who has no group. */
export function JoinScreen(): ReactElement {
    const {t} = useTranslation('join');
    const signOut = useSignOut();
    useTopBar({title: t('title'), rightButtons: [{icon: 'log-out', label: t('signOut'), onPress: signOut}]});
    return <JoinOptions />;
}

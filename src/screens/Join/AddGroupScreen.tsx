import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useTopBar} from '../../hooks/useTopBar';
import {JoinOptions} from './JoinOptions';

/** Join as a modal, for a user who already has a group. */
export function AddGroupScreen(): ReactElement {
    const {t} = useTranslation('join');
    useTopBar({title: t('title')});
    return <JoinOptions />;
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {SkeletonRows} from '../../../components/feedback/SkeletonRows';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useGroupQuery} from '../../../hooks/useGroupQuery';
import {useNavigator} from '../../../hooks/useNavigator';
import {useTodayQuery} from '../../../hooks/useTodayQuery';
import {useTopBar} from '../../../hooks/useTopBar';
import {useRefetchOnGroupChange} from '../useRefetchOnGroupChange';
import {EditableSettings} from './EditableSettings';
import {ReadOnlySettings} from './ReadOnlySettings';

export function GroupSettingsScreen(): ReactElement {
    const {t} = useTranslation('group');
    const navigator = useNavigator();
    const {name, role} = useCurrentGroup();
    const query = useGroupQuery();
    const isAdmin = role === 'admin';
    useTodayQuery();
    useRefetchOnGroupChange(query);
    useTopBar({
        title: t('settings.title'),
        subtitle: name,
        rightButtons: isAdmin
            ? [{icon: 'pencil', label: t('editor.open'), onPress: () => navigator.showModal('GroupEditor', {})}]
            : [],
    });

    const Settings = isAdmin ? EditableSettings : ReadOnlySettings;
    return (
        <QueryScreen query={query} skeleton={<SkeletonRows count={6} />}>
            {group => <Settings group={group} query={query} />}
        </QueryScreen>
    );
}

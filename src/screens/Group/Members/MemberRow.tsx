import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Avatar} from '../../../components/Avatar';
import {IconLabel} from '../../../components/IconLabel';
import {ListItem} from '../../../components/layout/ListItem';
import type {Member} from '../../../definitions/api';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {MemberMenuButton} from './MemberMenuButton';

export function MemberRow({member}: {member: Member}): ReactElement {
    const {t} = useTranslation(['group', 'common']);
    const navigator = useNavigator();
    const isViewerAdmin = useCurrentGroup().role === 'admin';
    const isViewer = useCurrentUser().id === member.id;
    const name = member.displayName ?? t('common:formerMember');
    return (
        <ListItem
            leading={<Avatar person={member} />}
            title={isViewer ? t('members.ownName', {name}) : name}
            subtitle={member.role === 'admin' && <IconLabel icon="shield-check" text={t('members.admin')} />}
            action={isViewerAdmin && <MemberMenuButton member={member} name={name} isViewer={isViewer} />}
            onPress={isViewer ? undefined : () => navigator.push('MemberProfile', {userId: member.id})}
        />
    );
}

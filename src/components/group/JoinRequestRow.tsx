import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {GroupSummary} from '../../definitions/api';
import {Badge} from '../Badge';
import {ListItem} from '../layout/ListItem';
import {GroupTile} from './GroupTile';

interface JoinRequestRowProps {
    /** A group whose status is `pending` or `declined`. */
    group: GroupSummary;
    onPress: () => void;
}

export function JoinRequestRow({group, onPress}: JoinRequestRowProps): ReactElement {
    const {t} = useTranslation('join');
    const isPending = group.status === 'pending';
    return (
        <ListItem
            leading={<GroupTile groupId={group.id} />}
            title={group.name}
            subtitle={isPending ? t('request.pending.hint') : t('memberCount', {count: group.memberCount})}
            trailing={
                isPending ? (
                    <Badge tone="warning" icon="hourglass" text={t('request.pending.badge')} />
                ) : (
                    <Badge text={t('request.declined.badge')} />
                )
            }
            chevron={false}
            onPress={onPress}
        />
    );
}

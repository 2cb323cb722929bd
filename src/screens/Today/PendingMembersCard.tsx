import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {Stack} from '../../components/layout/Stack';
import type {Today} from '../../definitions/api';
import {countPendingApprovals} from '../../entities/today';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';

export function PendingMembersCard({today}: {today: Today}): ReactElement | null {
    const {t} = useTranslation('today');
    const navigator = useNavigator();
    const count = countPendingApprovals(today, useCurrentUser().id);
    if (count === 0) {
        return null;
    }
    return (
        <ListCard>
            <ListItem
                leading={<Icon name="user-plus" color="accentText" />}
                title={t('pendingMembers.title', {count})}
                trailing={
                    <Stack>
                        <Badge tone="accent" text={t('pendingMembers.badge')} />
                    </Stack>
                }
                onPress={() => navigator.openDetail('Members')}
            />
        </ListCard>
    );
}

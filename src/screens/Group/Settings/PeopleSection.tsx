import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/buttons/IconButton';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useNavigator} from '../../../hooks/useNavigator';
import {selectServerToday} from '../../../store/selectors';
import {RegenerateInviteButton} from '../RegenerateInviteButton';

/** `children` is the row for domain discovery. */
export function PeopleSection({children}: {children: ReactElement}): ReactElement {
    const {t} = useTranslation('group');
    const navigator = useNavigator();
    const {role, memberCount} = useCurrentGroup();
    const requestCount = useAppSelector(state => selectServerToday(state)?.pendingMemberCount ?? 0);
    const hasRequests = role === 'admin' && requestCount > 0;
    const inviteActions = (
        <>
            <RegenerateInviteButton />
            <IconButton
                icon="share"
                tone="accent"
                label={t('invite.title')}
                onPress={() => navigator.showSheet('GroupInvite')}
            />
        </>
    );
    return (
        <>
            <SectionHeader title={t('settings.people')} />
            <ListCard>
                {children}
                <ListItem title={t('invite.link')} action={inviteActions} />
                <ListItem
                    title={t('members.title')}
                    trailing={hasRequests && <Badge tone="warning" text={t('requests.count', {count: requestCount})} />}
                    value={String(memberCount)}
                    onPress={() => navigator.push('Members')}
                />
            </ListCard>
        </>
    );
}

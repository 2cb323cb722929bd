import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/buttons/IconButton';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useNavigator} from '../../../hooks/useNavigator';
import {RegenerateInviteButton} from '../RegenerateInviteButton';
import {ReportsRow} from './ReportsRow';

interface PeopleSectionProps {
    requestCount?: number;
    /** The row for domain discovery. */
    children: ReactElement;
}

export function PeopleSection({requestCount = 0, children}: PeopleSectionProps): ReactElement {
    const {t} = useTranslation('group');
    const navigator = useNavigator();
    const {memberCount, role} = useCurrentGroup();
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
                    trailing={
                        requestCount > 0 && <Badge tone="warning" text={t('requests.count', {count: requestCount})} />
                    }
                    value={String(memberCount)}
                    onPress={() => navigator.push('Members')}
                />
                {role === 'admin' && <ReportsRow />}
            </ListCard>
        </>
    );
}

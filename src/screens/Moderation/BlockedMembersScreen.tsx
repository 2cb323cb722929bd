import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {CompactButton} from '../../components/buttons/CompactButton';
import {ConnectionBanner} from '../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {SkeletonRows} from '../../components/feedback/SkeletonRows';
import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {Screen} from '../../components/layout/Screen';
import type {UserSummary} from '../../definitions/api';
import {useBlocking} from '../../hooks/useBlocking';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';

export function BlockedMembersScreen(): ReactElement {
    const {t} = useTranslation('moderation', {keyPrefix: 'blocked'});
    const query = api.endpoints.listBlockedUsers.useQuery();
    useTopBar({title: t('title')});
    return (
        <QueryScreen query={query} skeleton={<SkeletonRows count={2} leading="avatar" />}>
            {users => (
                <Screen onRefresh={query.refetch}>
                    <ConnectionBanner error={query.error} />
                    {users.length === 0 ? (
                        <EmptyState illustration="signInHero" title={t('empty.title')} message={t('empty.message')} />
                    ) : (
                        <>
                            <AppText color="textSecondary">{t('message')}</AppText>
                            <ListCard>
                                {users.map(user => (
                                    <BlockedMemberRow key={user.id} user={user} />
                                ))}
                            </ListCard>
                        </>
                    )}
                </Screen>
            )}
        </QueryScreen>
    );
}

function BlockedMemberRow({user}: {user: UserSummary}): ReactElement {
    const {t} = useTranslation(['moderation', 'common']);
    const {unblockUser, isUnblocking} = useBlocking();
    const name = user.displayName ?? t('common:formerMember');
    const unblockButton = (
        <CompactButton
            title={t('unblock.button')}
            label={t('unblock.action', {name})}
            busy={isUnblocking}
            onPress={() => unblockUser(user)}
        />
    );
    return <ListItem leading={<Avatar size="lg" person={user} />} title={name} action={unblockButton} />;
}

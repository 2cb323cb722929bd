import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {CompactButton} from '../../components/buttons/CompactButton';
import {LoadErrorBanner} from '../../components/feedback/LoadErrorBanner';
import {SkeletonRows} from '../../components/feedback/SkeletonRows';
import {GroupTile} from '../../components/group/GroupTile';
import {JoinRequestRow} from '../../components/group/JoinRequestRow';
import {Illustration} from '../../components/illustrations/Illustration';
import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {Stack} from '../../components/layout/Stack';
import type {GroupSummary} from '../../definitions/api';
import type {QueryState} from '../../definitions/QueryState';
import {hasJoinRequest} from '../../entities/membership';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useNavigator} from '../../hooks/useNavigator';
import {api} from '../../services/api/api';
import {useAppTheme} from '../../styles/useAppTheme';

interface DomainGroupsProps {
    discoveryQuery: QueryState<GroupSummary[]>;
    groups: GroupSummary[];
}

export function DomainGroups({discoveryQuery, groups}: DomainGroupsProps): ReactElement {
    const navigator = useNavigator();
    const {width, height} = useAppTheme().sizes.stateIllustration;
    // At full size, the illustration pushes the invite link field off a small screen.
    const scale = useIsNarrowLayout() ? 0.5 : 1;
    return (
        <>
            <DiscoveryStatus {...discoveryQuery} />
            {groups.length === 0 && discoveryQuery.currentData && (
                <Stack align="center" padding="sm">
                    <Illustration name="signInHero" width={width * scale} height={height * scale} />
                </Stack>
            )}
            {groups.length > 0 && (
                <ListCard>
                    {groups.map(group => {
                        const openRequest = (): void => navigator.push('JoinRequest', {groupId: group.id});
                        return hasJoinRequest(group) ? (
                            <JoinRequestRow key={group.id} group={group} onPress={openRequest} />
                        ) : (
                            <DiscoverableGroupRow key={group.id} group={group} onRequestSent={openRequest} />
                        );
                    })}
                </ListCard>
            )}
        </>
    );
}

function DiscoveryStatus({currentData: groups, error, refetch}: QueryState<GroupSummary[]>): ReactElement {
    const {t} = useTranslation('join');
    const {companyDomain: domain} = useCurrentUser();
    if (domain === null) {
        return <AppText color="textSecondary">{t('discovery.publicDomain')}</AppText>;
    }
    if (groups) {
        return (
            <AppText color="textSecondary">
                {t(groups.length > 0 ? 'discovery.found' : 'discovery.empty', {domain})}
            </AppText>
        );
    }
    if (error) {
        return <LoadErrorBanner error={error} refetch={refetch} message={t('discovery.failed', {domain})} />;
    }
    return <SkeletonRows count={2} leading="tile" />;
}

function DiscoverableGroupRow({group, onRequestSent}: {group: GroupSummary; onRequestSent: () => void}): ReactElement {
    const {t} = useTranslation('join');
    const [requestToJoin, isPending] = useApiMutation(api.endpoints.requestToJoin);

    async function sendRequest(): Promise<void> {
        if (await requestToJoin({groupId: group.id})) {
            onRequestSent();
        }
    }

    return (
        <ListItem
            leading={<GroupTile groupId={group.id} />}
            title={group.name}
            subtitle={t('memberCount', {count: group.memberCount})}
            action={
                <CompactButton
                    tone="accent"
                    title={t('request.send')}
                    label={t('request.sendLabel', {name: group.name})}
                    busy={isPending}
                    onPress={sendRequest}
                />
            }
        />
    );
}

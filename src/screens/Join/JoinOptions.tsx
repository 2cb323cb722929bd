import {skipToken} from '@reduxjs/toolkit/query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {SecondaryButton} from '../../components/buttons/SecondaryButton';
import {ConnectionBanner} from '../../components/feedback/ConnectionBanner';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {SkeletonRows} from '../../components/feedback/SkeletonRows';
import {Screen} from '../../components/layout/Screen';
import type {GroupSummary} from '../../definitions/api';
import {findInviteToken, listJoinableGroups} from '../../entities/membership';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useEnterGroup} from '../../hooks/useEnterGroup';
import {useJoinApproval} from '../../hooks/useJoinApproval';
import {useNavigator} from '../../hooks/useNavigator';
import {usePolling} from '../../hooks/usePolling';
import {api} from '../../services/api/api';
import {selectGroups} from '../../store/selectors';
import {DomainGroups} from './DomainGroups';
import {InviteLinkField} from './InviteLinkField';
import {JoinButton} from './JoinButton';

/** The three ways into a group: a request to a group on the user's domain, an invite link, or a new group. */
export function JoinOptions(): ReactElement {
    const groups = useAppSelector(selectGroups);
    const {error, refetch} = api.endpoints.listGroups.useQuery();
    return (
        <QueryScreen
            query={{currentData: groups ?? undefined, error, refetch}}
            skeleton={<SkeletonRows leading="tile" />}>
            {ownGroups => <JoinOptionsContent ownGroups={ownGroups} refetchOwnGroups={refetch} />}
        </QueryScreen>
    );
}

interface JoinOptionsContentProps {
    ownGroups: GroupSummary[];
    refetchOwnGroups: () => unknown;
}

function JoinOptionsContent({ownGroups, refetchOwnGroups}: JoinOptionsContentProps): ReactElement {
    const {t} = useTranslation('join');
    const navigator = useNavigator();
    const enterGroup = useEnterGroup();
    const [linkText, setLinkText] = useState('');
    const inviteToken = findInviteToken(linkText);
    const inviteQuery = api.endpoints.previewInvite.useQuery(inviteToken ? {inviteInput: {inviteToken}} : skipToken);
    const discoveryQuery = api.endpoints.listDiscoverableGroups.useQuery();
    const groups = listJoinableGroups(discoveryQuery.currentData ?? [], ownGroups);
    // On an office's first day, members reach this screen before their admin has created the group.
    usePolling(discoveryQuery);
    useJoinApproval(group => enterGroup(group.id));

    function openJoinedGroup({id: groupId, status}: GroupSummary): void {
        if (status === 'active') {
            enterGroup(groupId);
        } else {
            navigator.push('JoinRequest', {groupId});
        }
    }

    const isCreateOnlyOption = discoveryQuery.currentData && groups.length === 0 && !inviteQuery.currentData;
    const CreateButton = isCreateOnlyOption ? PrimaryButton : SecondaryButton;
    const footer = (
        <>
            <CreateButton icon="plus" title={t('create.action')} onPress={() => navigator.push('CreateGroup')} />
            {inviteToken && inviteQuery.currentData ? (
                <JoinButton inviteToken={inviteToken} group={inviteQuery.currentData} onJoin={openJoinedGroup} />
            ) : null}
        </>
    );
    return (
        <Screen footer={footer} onRefresh={() => Promise.all([refetchOwnGroups(), discoveryQuery.refetch()])}>
            <ConnectionBanner />
            <AppText role="heading" variant="display">
                {t('heading')}
            </AppText>
            <DomainGroups discoveryQuery={discoveryQuery} groups={groups} />
            <InviteLinkField
                text={linkText}
                onChangeText={setLinkText}
                inviteQuery={inviteToken ? inviteQuery : undefined}
            />
        </Screen>
    );
}

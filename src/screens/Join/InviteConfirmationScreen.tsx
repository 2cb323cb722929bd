import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {SecondaryButton} from '../../components/buttons/SecondaryButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../components/feedback/SkeletonCards';
import {Screen} from '../../components/layout/Screen';
import type {GroupSummary} from '../../definitions/api';
import type {ScreenParams} from '../../definitions/screenParams';
import {getErrorCode} from '../../entities/RequestError';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {dismissInvite} from '../../services/links/dismissInvite';
import {JoinButton} from './JoinButton';

export function InviteConfirmationScreen({inviteToken}: ScreenParams['InviteConfirmation']): ReactElement {
    const {t} = useTranslation(['join', 'common']);
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const query = api.endpoints.previewInvite.useQuery({inviteInput: {inviteToken}}, {refetchOnMountOrArgChange: true});
    useTopBar({title: t('invite.title')});
    useEffect(() => () => dispatch(dismissInvite(inviteToken)), [dispatch, inviteToken]);

    if (getErrorCode(query.error) === 'invite_invalid') {
        return (
            <Screen footer={<PrimaryButton title={t('common:actions.continue')} onPress={navigator.close} />}>
                <EmptyState
                    illustration="error"
                    title={t('invite.invalid.title')}
                    message={t('invite.invalid.message')}
                />
            </Screen>
        );
    }
    return (
        <QueryScreen query={query} skeleton={<SkeletonCards count={1} />}>
            {group => <Invitation inviteToken={inviteToken} group={group} />}
        </QueryScreen>
    );
}

function Invitation({inviteToken, group: currentGroup}: {inviteToken: string; group: GroupSummary}): ReactElement {
    const {t} = useTranslation('join');
    const navigator = useNavigator();
    const {email} = useCurrentUser();
    // Joining refreshes the preview, which would show "already a member" until the screen has closed.
    const [group] = useState(currentGroup);
    const footer = (
        <>
            <SecondaryButton title={t('invite.dismiss')} onPress={navigator.close} />
            <JoinButton inviteToken={inviteToken} group={group} openScreen={navigator.replace} />
        </>
    );
    return (
        <Screen footer={footer} footerHint={t('invite.account', {email})}>
            <EmptyState
                illustration="signInHero"
                title={t(group.status === 'active' ? 'invite.alreadyMember' : 'invite.heading', {name: group.name})}
                message={t('invite.message', {count: group.memberCount})}
            />
        </Screen>
    );
}

import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {SkeletonFigure} from '../../components/feedback/SkeletonFigure';
import {Screen} from '../../components/layout/Screen';
import type {GroupSummary} from '../../definitions/api';
import {getErrorCode} from '../../entities/RequestError';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';
import {useRequiredSelector} from '../../hooks/useRequiredSelector';
import {useSignOut} from '../../hooks/useSignOut';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {selectGroup, setPendingInvite} from '../../store/settingsSlice';
import {JoinButton} from './JoinButton';

/** The root screen of a signed-in user from opening an invite link until answering it. */
export function InviteConfirmationScreen(): ReactElement {
    const {t} = useTranslation(['join', 'common']);
    const dispatch = useAppDispatch();
    const signOut = useSignOut();
    const inviteToken = useRequiredSelector(state => state.settings.pendingInviteToken);
    const query = api.endpoints.previewInvite.useQuery({inviteInput: {inviteToken}}, {refetchOnMountOrArgChange: true});

    function dismissInvite(): void {
        dispatch(setPendingInvite(null));
    }

    useTopBar({
        title: t('invite.title'),
        leftButton: {icon: 'x', label: t('invite.dismiss'), onPress: dismissInvite},
        rightButtons: [{icon: 'log-out', label: t('signOut'), onPress: signOut}],
    });

    if (getErrorCode(query.error) === 'invite_invalid') {
        return (
            <Screen footer={<PrimaryButton title={t('common:actions.continue')} onPress={dismissInvite} />}>
                <EmptyState
                    illustration="error"
                    title={t('invite.invalid.title')}
                    message={t('invite.invalid.message')}
                />
            </Screen>
        );
    }
    return (
        <QueryScreen query={query} skeleton={<SkeletonFigure />}>
            {group => <Invitation key={inviteToken} inviteToken={inviteToken} initialGroup={group} />}
        </QueryScreen>
    );
}

function Invitation({inviteToken, initialGroup}: {inviteToken: string; initialGroup: GroupSummary}): ReactElement {
    const {t} = useTranslation('join');
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const {email} = useCurrentUser();
    // Joining refreshes the preview, which would show "already a member" until this screen has gone.
    const [group] = useState(initialGroup);

    function completeInvite({id, name, status}: GroupSummary): void {
        if (status === 'active') {
            dispatch(selectGroup(id));
        } else {
            navigator.showSnackbar({message: t('request.pending.message', {name})});
        }
        dispatch(setPendingInvite(null));
    }

    return (
        <Screen
            footer={<JoinButton inviteToken={inviteToken} group={group} onJoin={completeInvite} />}
            footerHint={t('invite.account', {email})}>
            <EmptyState
                illustration="signInHero"
                title={t(group.status === 'active' ? 'invite.alreadyMember' : 'invite.heading', {name: group.name})}
                message={t('invite.message', {count: group.memberCount})}
            />
        </Screen>
    );
}

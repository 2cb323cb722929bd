import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {SecondaryButton} from '../../components/buttons/SecondaryButton';
import {ConnectionBanner} from '../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import type {ScreenParams} from '../../definitions/screenParams';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useEnterGroup} from '../../hooks/useEnterGroup';
import {useJoinApproval} from '../../hooks/useJoinApproval';
import {useNavigator} from '../../hooks/useNavigator';
import {useRequiredSelector} from '../../hooks/useRequiredSelector';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {selectGroups} from '../../store/selectors';

export function JoinRequestScreen({groupId}: ScreenParams['JoinRequest']): ReactElement {
    const {t} = useTranslation('join');
    const navigator = useNavigator();
    const enterGroup = useEnterGroup();
    const group = useRequiredSelector(state => selectGroups(state)?.find(({id}) => id === groupId));
    const [leaveGroup, isLeaving] = useApiMutation(api.endpoints.leaveGroup);
    const status = group.status === 'declined' ? 'declined' : 'pending';
    useTopBar({title: group.name, subtitle: t('memberCount', {count: group.memberCount})});
    useJoinApproval(({id}) => enterGroup(id));

    async function deleteRequest(): Promise<void> {
        if (await leaveGroup({groupId})) {
            navigator.close();
        }
    }

    const footer = (
        <>
            <SecondaryButton title={t(`request.${status}.delete`)} busy={isLeaving} onPress={deleteRequest} />
            <PrimaryButton title={t('request.findAnother')} disabled={isLeaving} onPress={navigator.close} />
        </>
    );
    return (
        <Screen footer={footer}>
            <ConnectionBanner />
            <EmptyState
                illustration={status === 'pending' ? 'pendingApproval' : 'noLunch'}
                title={t(`request.${status}.title`)}
                message={t(`request.${status}.message`, {name: group.name})}
            />
        </Screen>
    );
}

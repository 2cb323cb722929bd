import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {SecondaryButton} from '../../components/buttons/SecondaryButton';
import {ConnectionBanner} from '../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../components/feedback/SkeletonCards';
import {Screen} from '../../components/layout/Screen';
import type {GroupSummary} from '../../definitions/api';
import type {ScreenParams} from '../../definitions/screenParams';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useEnterGroup} from '../../hooks/useEnterGroup';
import {useJoinApproval} from '../../hooks/useJoinApproval';
import {useLastDefined} from '../../hooks/useLastDefined';
import {useNavigator} from '../../hooks/useNavigator';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {selectGroups} from '../../store/selectors';

export function JoinRequestScreen({groupId}: ScreenParams['JoinRequest']): ReactElement {
    const {error, refetch} = api.endpoints.listGroups.useQuery();
    // A deleted request stays on screen while the screen closes.
    const currentData = useLastDefined(useAppSelector(selectGroups)?.find(({id}) => id === groupId));
    return (
        <QueryScreen query={{currentData, error, refetch}} skeleton={<SkeletonCards count={1} />}>
            {group => <JoinRequestStatus group={group} />}
        </QueryScreen>
    );
}

function JoinRequestStatus({group}: {group: GroupSummary}): ReactElement {
    const {t} = useTranslation('join');
    const navigator = useNavigator();
    const enterGroup = useEnterGroup();
    const [leaveGroup, isLeaving] = useApiMutation(api.endpoints.leaveGroup);
    const status = group.status === 'declined' ? 'declined' : 'pending';
    useTopBar({title: group.name, subtitle: t('memberCount', {count: group.memberCount})});
    useJoinApproval(({id}) => enterGroup(id));

    async function deleteRequest(): Promise<void> {
        if (await leaveGroup({groupId: group.id})) {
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

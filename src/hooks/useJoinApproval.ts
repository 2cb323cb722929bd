import {useEffect, useRef} from 'react';

import type {GroupSummary} from '../definitions/api';
import {findApprovedGroup} from '../entities/membership';
import {api} from '../services/api/api';
import {selectGroups} from '../store/selectors';
import {useAppSelector} from './useAppSelector';
import {useIsScreenVisible} from './useIsScreenVisible';
import {usePolling} from './usePolling';

/** Polls while the user has a pending join request. Of the screens that use this hook, the visible one gets `onApprove`. */
export function useJoinApproval(onApprove: (group: GroupSummary) => void): void {
    const groups = useAppSelector(selectGroups);
    const isVisible = useIsScreenVisible();
    const previousGroupsRef = useRef(groups);
    const hasPendingRequest = groups?.some(group => group.status === 'pending') ?? false;
    usePolling(api.endpoints.listGroups.useQuerySubscription(), hasPendingRequest);

    useEffect(() => {
        const approvedGroup = findApprovedGroup(previousGroupsRef.current ?? [], groups ?? []);
        previousGroupsRef.current = groups;
        if (approvedGroup && isVisible) {
            onApprove(approvedGroup);
        }
    }, [groups, isVisible, onApprove]);
}

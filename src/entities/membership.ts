import type {GroupSummary, Member} from '../definitions/api';
import {moveToFront} from './moveToFront';

/** The token of a web or `noonish://` link, also inside a message or a mail scanner's percent-encoded redirect. */
const INVITE_LINK_PATTERN = /(?:\/|%2F)j(?:\/|%2F)([0-9a-f]{24})/i;

export function findInviteToken(text: string): string | undefined {
    return INVITE_LINK_PATTERN.exec(text)?.[1]?.toLowerCase();
}

export function hasJoinRequest({status}: GroupSummary): boolean {
    return status === 'pending' || status === 'declined';
}

/**
 * The discoverable groups that the user is not in, with the status from `ownGroups`, then the other groups with a
 * request: those made by invite link, or before discovery was switched off.
 */
export function listJoinableGroups(discoverableGroups: GroupSummary[], ownGroups: GroupSummary[]): GroupSummary[] {
    const updatedGroups = discoverableGroups.map(
        group => ownGroups.find(({id}) => id === group.id) ?? {...group, status: null},
    );
    const otherGroups = ownGroups.filter(group => hasJoinRequest(group) && !updatedGroups.includes(group));
    return [...updatedGroups.filter(group => group.status !== 'active'), ...otherGroups];
}

export function findApprovedGroup(previousGroups: GroupSummary[], groups: GroupSummary[]): GroupSummary | undefined {
    const pendingIds = previousGroups.filter(group => group.status === 'pending').map(group => group.id);
    return groups.find(group => group.status === 'active' && pendingIds.includes(group.id));
}

/** The member with `userId` comes first; the others keep their order. */
export function listActiveMembers(members: Member[], userId: string): Member[] {
    const activeMembers = members.filter(member => member.status === 'active');
    return moveToFront(activeMembers, ({id}) => id === userId);
}

import type {GroupSummary, InviteInput} from '../src/definitions/api';
import {buildGroup, buildGroupSummary, buildToday} from './factories';
import {InMemoryServer} from './server/InMemoryServer';
import {ProblemError, requireFound, type RouteRequest} from './server/routing';

export const {inviteToken, inviteUrl} = buildGroup();
export const CLUB_ID = 'friday-club';

type Status = GroupSummary['status'];

/**
 * Serves two groups with the user's status in each: Studio Nord, and Friday club, which is discoverable and has
 * `inviteToken`. `setClubStatus` stands for an admin's decision.
 */
export function createJoinServer({
    studioStatus = null,
    clubStatus = null,
}: {studioStatus?: Status; clubStatus?: Status} = {}) {
    const studio = buildGroupSummary({status: studioStatus});
    const club = buildGroupSummary({id: CLUB_ID, name: 'Friday club', status: clubStatus});
    const setClubStatus = (status: Status) => Object.assign(club, {status});
    const server = new InMemoryServer();

    server.setRoute('GET /groups', () => [club, studio].filter(group => group.status !== null));
    server.setRoute('GET /groups/discoverable', () => [club].filter(group => group.status !== 'active'));
    server.setRoute('GET /groups/:groupId/today', ({params}) => {
        const group = requireFound([studio, club].find(({id, status}) => id === params.groupId && status === 'active'));
        return buildToday({groupId: group.id, groupName: group.name});
    });
    server.setRoute('POST /groups/invite-preview', ({body}: RouteRequest<InviteInput>) => {
        if (body.inviteToken !== inviteToken) {
            throw new ProblemError(404, 'invite_invalid');
        }
        return club;
    });
    server.setRoute('POST /groups', () => setClubStatus('active'));
    server.setRoute('POST /groups/join', () => setClubStatus('active'));
    server.setRoute(`POST /groups/${CLUB_ID}/join-requests`, () => setClubStatus('pending'));
    server.setRoute(`DELETE /groups/${CLUB_ID}/membership`, () => {
        setClubStatus(null);
    });
    return {server, setClubStatus};
}

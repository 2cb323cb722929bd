import type {Route} from '../../src/definitions/Route';
import type {SceneContext} from './support/fixtures';

const JOIN: Route = {name: 'Join'};
const INVITE: Route = {name: 'InviteConfirmation'};

export async function showJoinScenes(context: SceneContext): Promise<void> {
    await showDiscovery(context);
    await showInvite(context);
}

async function showDiscovery({office, timezone, createUser, openPage}: SceneContext): Promise<void> {
    const nora = await createUser('Nora Lind');
    const nonMemberPage = await openPage(nora);
    await nonMemberPage.showScene(JOIN, 'empty', {expected: 'join:discovery.empty'});
    await nonMemberPage.showScene({name: 'CreateGroup'}, 'empty');
    await nonMemberPage.showScene({name: 'CreateGroup'}, 'invalid', {
        press: ['join:create.action'],
        expected: 'common:validation.required',
    });
    await nonMemberPage.showRequestStates(JOIN, '/groups/discoverable');

    await office.anna.patch(office.path, {domainDiscovery: true});
    await office.cara.post('/groups', {name: 'Friday breakfast club', timezone, domainDiscovery: true});
    await nonMemberPage.showScene(JOIN, 'groups-found', {reload: true, expected: 'join:discovery.found'});
    await nonMemberPage.showScene(JOIN, 'valid-link', {
        fill: {'join:link.label': office.group.inviteUrl},
        expected: 'join:link.valid',
    });
    const member = await openPage(office.ben);
    await member.showScene({name: 'AddGroup'}, 'groups-found', {expected: 'join:discovery.found'});

    const joinRequest: Route = {name: 'JoinRequest', params: {groupId: office.group.id}};
    await nora.post(`${office.path}/join-requests`);
    await nonMemberPage.showScene(JOIN, 'pending', {reload: true, expected: 'join:request.pending.badge'});
    await nonMemberPage.showScene(joinRequest, 'pending', {expected: 'join:request.pending.title'});
    await office.anna.patch(`${office.path}/members/${nora.id}`, {status: 'declined'});
    await nonMemberPage.showScene(joinRequest, 'declined', {reload: true, expected: 'join:request.declined.title'});
}

async function showInvite({office, createUser, openPage}: SceneContext): Promise<void> {
    const path = `/j/${office.group.inviteToken}`;
    const visitor = await openPage(null, {path});
    await visitor.showScene({name: 'SignIn'}, 'invited', {expected: 'auth:signIn.invited'});

    const invitee = await openPage(await createUser('Omar Haddad'), {path});
    await invitee.showScene(INVITE, 'valid', {expected: 'join:invite.heading'});
    await invitee.showRequestStates(INVITE, '/groups/invite-preview');
    await office.anna.post(`${office.path}/invite-token`);
    await invitee.showScene(INVITE, 'expired', {reload: true, expected: 'join:invite.invalid.title'});
    await invitee.showScene(JOIN, 'expired-link', {
        interact: () => invitee.pressButton('common:actions.continue'),
        fill: {'join:link.label': office.group.inviteUrl},
        expected: 'errors:invite_invalid',
    });
}

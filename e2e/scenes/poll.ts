import type {Route} from '../../src/definitions/Route';
import type {Poll} from '../../src/definitions/api';
import type {SceneContext} from './support/fixtures';
import {addRestaurants, addVotes} from './support/sampleData';
import type {ScenePage} from './support/ScenePage';

const POLL: Route = {name: 'Poll'};
const TODAY: Route = {name: 'Today'};

export async function showPollScenes(context: SceneContext): Promise<void> {
    const {office, createMember, openPage} = context;
    const {anna, ben, cara} = office;
    const admin = await openPage(anna);
    await showEmptyPoll(admin, context);

    const [priya, tom, omar] = await Promise.all([
        createMember('Priya Nair'),
        createMember('Tom Becker'),
        createMember('Omar Haddad'),
    ]);
    const {sushiBar} = await addRestaurants(office);
    const poll = await office.startPoll();
    await admin.showScene(POLL, 'no-votes', {reload: true, expected: 'poll:option.noVotes.open'});

    await addVotes(office, poll, office.restaurant, {voters: [ben, cara, priya], volunteer: cara});
    await addVotes(office, poll, sushiBar, {voters: [tom]});
    await office.submitOperation(omar, {
        type: 'set_opt_out',
        groupId: office.group.id,
        date: poll.date,
        optedOut: true,
    });
    await showAdminViews(admin, poll);

    const member = await openPage(ben);
    await member.showScene(TODAY, 'poll-voted', {expected: 'today:poll.title'});
    await member.showScene(POLL, 'voted-member', {expected: 'poll:volunteer.warning'});
    await member.showScene(POLL, 'unsent-vote', {
        offline: true,
        interact: () => member.getControl('checkbox', 'poll:option.label').click(),
        expected: 'outbox:unsent.offline',
    });

    await addVotes(office, poll, sushiBar, {voters: [anna], volunteer: anna});
    await admin.showScene(POLL, 'volunteer', {reload: true, expected: 'poll:volunteer.ownHint'});
    await anna.post(`/polls/${poll.id}/close`);
    await admin.showScene(POLL, 'closed', {reload: true, expected: 'poll:result.orders'});
    await admin.showScene(TODAY, 'two-orders');
    await admin.showRequestStates(POLL, '/groups/*/today*');
}

async function showEmptyPoll(admin: ScenePage, {office}: SceneContext): Promise<void> {
    await admin.showScene(POLL, 'none', {expected: 'poll:none.title'});
    await admin.showScene({name: 'StartPoll'}, 'content');

    await office.anna.patch(`/restaurants/${office.restaurant.id}`, {favourite: false});
    const poll = await office.startPoll();
    await admin.showScene(POLL, 'empty', {reload: true, expected: 'poll:empty.title'});
    await admin.showScene(TODAY, 'poll-empty', {expected: 'poll:empty.title'});
    await office.anna.post(`/polls/${poll.id}/close`);
    await admin.showScene(POLL, 'closed-without-order', {reload: true, expected: 'poll:result.noOrder'});
    await admin.showScene(TODAY, 'no-order', {expected: 'today:empty.noOrder.title'});
    await office.anna.patch(`/restaurants/${office.restaurant.id}`, {favourite: true});
}

async function showAdminViews(admin: ScenePage, {id: pollId, deadline}: Poll): Promise<void> {
    await admin.showScene(TODAY, 'poll-not-voted', {reload: true, expected: 'today:poll.title'});
    await admin.showScene(POLL, 'not-voted-admin');
    await admin.showScene({name: 'AddPollOption', params: {pollId}}, 'content', {below: POLL});
    await admin.showScene({name: 'ExtendPoll', params: {pollId, currentDeadline: deadline}}, 'content', {below: POLL});
    await admin.showScene(POLL, 'actions', {press: ['poll:manage'], expected: 'poll:close.action'});
    await admin.showScene(POLL, 'close-dialog', {
        press: ['poll:manage', 'poll:close.action'],
        expected: 'poll:close.title',
    });
}
